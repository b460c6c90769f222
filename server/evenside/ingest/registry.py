"""Every feed of a city, in dependency order."""

from evenside.cities.city import City
from evenside.ingest import alert_feeds, charger_feeds, garage_feeds, parking_feeds, resident_feeds
from evenside.ingest.feed import Feed


def list_feeds(city: City) -> list[Feed]:
    return [
        *parking_feeds.list_feeds(city),
        *garage_feeds.list_feeds(city),
        *resident_feeds.list_feeds(city),
        *alert_feeds.list_feeds(city),
        *charger_feeds.list_feeds(city),
    ]
