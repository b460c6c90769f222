from apiflask import APIBlueprint

blueprint = APIBlueprint("oauth", __name__)
