from apiflask import APIBlueprint

blueprint = APIBlueprint("meter_sessions", __name__)
