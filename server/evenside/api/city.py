from apiflask import APIBlueprint

blueprint = APIBlueprint("city", __name__)
