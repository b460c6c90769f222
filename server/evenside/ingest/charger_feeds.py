from evenside.cities.city import City
from evenside.ingest.feed import Feed


def list_feeds(city: City) -> list[Feed]:
    return []
