from apiflask import APIBlueprint

blueprint = APIBlueprint("reports", __name__)
