from apiflask import APIBlueprint

blueprint = APIBlueprint("moderation", __name__)
