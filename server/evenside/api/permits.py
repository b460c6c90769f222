from apiflask import APIBlueprint

blueprint = APIBlueprint("permits", __name__)
