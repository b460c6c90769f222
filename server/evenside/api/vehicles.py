from apiflask import APIBlueprint

blueprint = APIBlueprint("vehicles", __name__)
