"""The collection area of each tax parcel."""

from pathlib import PurePosixPath
from typing import Any, NamedTuple

from sqlalchemy import func, select

from evenside.cities.city import City
from evenside.clients.arcgis import ArcGisLayer, fetch_features
from evenside.context import Context
from evenside.ingest.feed import FeedSummary, check_row_count
from evenside.ingest.resident.bulk_load import replace_rows
from evenside.models.address import Parcel
from evenside.realtime.events import publish_event
from evenside.rules.address_text import parse_address
from evenside.rules.collection import (
    CollectionCalendar,
    get_collection_calendar,
    parse_collection_area,
)


class ParcelRow(NamedTuple):
    id: str
    street_key: str
    house_number: int
    collection_area: str


def get_parcel_layer(city: City) -> ArcGisLayer:
    return city.parse_section("parcels", ArcGisLayer)


def load_parcels(context: Context) -> FeedSummary:
    calendar = get_collection_calendar(context.city)
    features = fetch_features(
        context.dependencies.feed_session, get_parcel_layer(context.city), return_geometry=False
    )
    rows_by_id: dict[str, ParcelRow] = {}
    read_count = skipped_count = 0
    for feature in features:
        read_count += 1
        # A parcel without a schedule is valid: businesses and large buildings hire a hauler.
        if not str(feature.attributes["schedule_url"] or "").strip():
            continue
        if row := parse_parcel(feature.attributes, calendar):
            rows_by_id[row.id] = row
        else:
            skipped_count += 1
    with context.begin() as session:
        check_row_count(len(rows_by_id), session.scalar(select(func.count(Parcel.id))))
        replace_rows(session, Parcel, ParcelRow._fields, rows_by_id.values())
        publish_event(session, "cityData")
    return FeedSummary(read_count, skipped_count)


def parse_parcel(attributes: dict[str, Any], calendar: CollectionCalendar) -> ParcelRow | None:
    parcel_id = str(attributes["parcel_id"] or "").strip()
    address = parse_address(str(attributes["address"] or ""))
    schedule_name = PurePosixPath(str(attributes["schedule_url"]).strip()).stem
    area = parse_collection_area(schedule_name, calendar)
    if not parcel_id or address.house_number is None or area is None:
        return None
    return ParcelRow(parcel_id, address.street.key, address.house_number, area.code)
