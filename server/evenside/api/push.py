from apiflask import APIBlueprint

blueprint = APIBlueprint("push", __name__)
