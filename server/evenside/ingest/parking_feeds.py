from datetime import timedelta

from evenside.cities.city import City
from evenside.ingest.feed import Feed
from evenside.ingest.parking import loaders, snapshots
from evenside.ingest.parking.config import get_parking_config
from evenside.ingest.parking.curb_zones import rebuild_curb_zones

INTERVAL = timedelta(days=1)


def list_feeds(city: City) -> list[Feed]:
    config = get_parking_config(city)
    return [
        Feed(name, source.title, config.publisher, source.url, INTERVAL, load, (rebuild_curb_zones,))
        for name, source, load in (
            (snapshots.CENTERLINES.name, config.centerlines, loaders.load_centerlines),
            (snapshots.RESTRICTIONS.name, config.restrictions, loaders.load_restrictions),
            (snapshots.SWEEPING.name, config.sweeping, loaders.load_sweeping),
            (snapshots.METERS.name, config.meters, loaders.load_meters),
            (
                snapshots.ACCESSIBLE_SPACES.name,
                config.accessible_spaces,
                loaders.load_accessible_spaces,
            ),
            (
                snapshots.SNOW_EMERGENCY_ZONE.name,
                config.snow_emergency_zone,
                loaders.load_snow_emergency_zone,
            ),
        )
    ]
