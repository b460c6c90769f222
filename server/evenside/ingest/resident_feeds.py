"""The feeds behind address search and the collection schedules."""

from datetime import timedelta

from evenside import feed_names
from evenside.cities.city import City
from evenside.clients.arcgis import ArcGisLayer
from evenside.ingest.feed import Feed
from evenside.ingest.resident.address_points import get_address_layer, load_address_points
from evenside.ingest.resident.parcels import get_parcel_layer, load_parcels


def list_layers(city: City) -> list[ArcGisLayer]:
    return [get_address_layer(city), get_parcel_layer(city)]


def list_feeds(city: City) -> list[Feed]:
    return [
        Feed(name, layer.title, city.government_name, layer.url, timedelta(days=1), load)
        for name, layer, load in (
            (feed_names.ADDRESS_POINTS, get_address_layer(city), load_address_points),
            (feed_names.PARCELS, get_parcel_layer(city), load_parcels),
        )
    ]
