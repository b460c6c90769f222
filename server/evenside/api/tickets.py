from apiflask import APIBlueprint

blueprint = APIBlueprint("tickets", __name__)
