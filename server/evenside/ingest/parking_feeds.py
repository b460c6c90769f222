from datetime import timedelta

from evenside.cities.city import City
from evenside.clients.arcgis import ArcGisLayer
from evenside.ingest.feed import Feed
from evenside.ingest.parking import loaders, snapshots
from evenside.ingest.parking.config import get_parking_config
from evenside.ingest.parking.curb_zones import rebuild_curb_zones
from evenside.ingest.resident.interpolation import interpolate_addresses

INTERVAL = timedelta(days=1)


def list_layers(city: City) -> list[ArcGisLayer]:
    return [source for _, source in get_parking_config(city) if isinstance(source, ArcGisLayer)]


def list_feeds(city: City) -> list[Feed]:
    config = get_parking_config(city)
    sources = (
        (snapshots.CENTERLINES, config.centerlines, loaders.load_centerlines),
        (snapshots.RESTRICTIONS, config.restrictions, loaders.load_restrictions),
        (snapshots.SWEEPING, config.sweeping, loaders.load_sweeping),
        (snapshots.METERS, config.meters, loaders.load_meters),
        (snapshots.ACCESSIBLE_SPACES, config.accessible_spaces, loaders.load_accessible_spaces),
        (
            snapshots.SNOW_EMERGENCY_ZONE,
            config.snow_emergency_zone,
            loaders.load_snow_emergency_zone,
        ),
    )
    return [
        Feed(
            name=store.name,
            title=source.title,
            publisher=config.publisher,
            url=source.url,
            interval=INTERVAL,
            load=load,
            rebuild_steps=(rebuild_curb_zones, interpolate_addresses)
            if store is snapshots.CENTERLINES
            else (rebuild_curb_zones,),
        )
        for store, source, load in sources
    ]
