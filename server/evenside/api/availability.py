from apiflask import APIBlueprint

blueprint = APIBlueprint("availability", __name__)
