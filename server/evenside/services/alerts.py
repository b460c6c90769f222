"""The public alert feed."""

from datetime import timedelta

import shapely
from geoalchemy2.shape import to_shape
from sqlalchemy import delete, func, select

from evenside import feed_names
from evenside.context import Context
from evenside.models.alert import Alert
from evenside.schemas.alerts import AlertCheckTimes, AlertList, AlertResponse
from evenside.services.feed_statuses import load_success_times

RETENTION = timedelta(days=7)


def list_active_alerts(context: Context) -> AlertList:
    statement = (
        select(Alert)
        .where(Alert.is_active_at(context.get_time()))
        .order_by(Alert.issued_at.desc(), Alert.id)
    )
    with context.begin() as session:
        success_times = load_success_times(session)
        return AlertList(
            items=[build_alert_response(alert) for alert in session.scalars(statement)],
            checked_at=AlertCheckTimes(
                weather=success_times.get(feed_names.WEATHER_ALERTS),
                city=success_times.get(feed_names.CITY_NOTICES),
            ),
        )


def build_alert_response(alert: Alert) -> AlertResponse:
    area_rings = None
    if alert.area is not None:
        polygons = shapely.get_parts(to_shape(alert.area))
        area_rings = [list(polygon.exterior.coords) for polygon in polygons]
    return AlertResponse.model_validate({**vars(alert), "area_rings": area_rings})


def delete_old_alerts(context: Context) -> None:
    """Delete the alerts that ended more than RETENTION ago, and with them their deliveries."""
    cutoff = context.get_time() - RETENTION
    with context.begin() as session:
        session.execute(delete(Alert).where(func.least(Alert.ended_at, Alert.expires) < cutoff))
