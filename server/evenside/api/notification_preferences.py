from apiflask import APIBlueprint

blueprint = APIBlueprint("notification_preferences", __name__)
