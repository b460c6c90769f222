from apiflask import APIBlueprint

blueprint = APIBlueprint("alerts", __name__)
