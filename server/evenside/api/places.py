from apiflask import APIBlueprint

blueprint = APIBlueprint("places", __name__)
