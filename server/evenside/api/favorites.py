from apiflask import APIBlueprint

blueprint = APIBlueprint("favorites", __name__)
