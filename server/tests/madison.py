"""The launch city, for tests that need no application."""

from evenside.cities.city import load_city
from evenside.rules.schedule import Season

MADISON = load_city("madison")
FOOTBALL_SEASON = Season(start=(8, 25), end=(11, 30))
