from apiflask import APIBlueprint

blueprint = APIBlueprint("history", __name__)
