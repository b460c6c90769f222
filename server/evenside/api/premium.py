from apiflask import APIBlueprint

blueprint = APIBlueprint("premium", __name__)
