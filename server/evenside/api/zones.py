from apiflask import APIBlueprint

blueprint = APIBlueprint("zones", __name__)
