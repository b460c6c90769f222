from apiflask import APIBlueprint

blueprint = APIBlueprint("account", __name__)
