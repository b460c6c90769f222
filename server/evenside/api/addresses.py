from apiflask import APIBlueprint

blueprint = APIBlueprint("addresses", __name__)
