from apiflask import APIBlueprint

blueprint = APIBlueprint("chargers", __name__)
