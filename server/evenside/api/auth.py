from apiflask import APIBlueprint

blueprint = APIBlueprint("auth", __name__)
