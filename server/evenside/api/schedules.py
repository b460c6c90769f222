from apiflask import APIBlueprint

blueprint = APIBlueprint("schedules", __name__)
