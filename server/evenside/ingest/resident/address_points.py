"""The city's address points."""

from shapely import Point
from sqlalchemy import func, select

from evenside.cities.city import City
from evenside.clients.arcgis import ArcGisFeature, ArcGisLayer, fetch_features
from evenside.context import Context
from evenside.geometry import list_positions
from evenside.ingest.feed import FeedSummary, check_row_count
from evenside.ingest.resident.address_table import AddressPoint, AddressTable
from evenside.models.address import Address
from evenside.realtime.events import publish_event


def get_address_layer(city: City) -> ArcGisLayer:
    return city.parse_section("address_points", ArcGisLayer)


def load_address_points(context: Context) -> FeedSummary:
    table = AddressTable()
    features = fetch_features(context.dependencies.feed_session, get_address_layer(context.city))
    outcomes = [add_feature(table, feature) for feature in features]
    with context.begin() as session:
        previous_count = session.scalar(select(func.count()).where(~Address.is_interpolated))
        check_row_count(table.count_addresses(), previous_count)
        table.publish(session, is_interpolated=False)
        publish_event(session, "cityData")
    return FeedSummary(read_count=len(outcomes), skipped_count=outcomes.count(False))


def add_feature(table: AddressTable, feature: ArcGisFeature) -> bool:
    attributes, position = feature.attributes, feature.geometry
    house_number = attributes["house_number"]
    if not (isinstance(position, Point) and isinstance(house_number, int) and attributes["name"]):
        return False
    parts = (str(attributes[name] or "").strip() for name in ("direction", "name", "suffix"))
    parcel_id = str(attributes["parcel_id"] or "").strip() or None
    [(lng, lat)] = list_positions(position)
    street_text = " ".join(filter(None, parts))
    return table.add_address(street_text, house_number, AddressPoint(lat, lng, parcel_id))
