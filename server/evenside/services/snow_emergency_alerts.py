"""The alerts of snow emergencies that an operator declares or ends."""

from datetime import datetime

from sqlalchemy import update
from sqlalchemy.orm import Session

from evenside.context import Context
from evenside.models.alert import Alert
from evenside.realtime.events import publish_event
from evenside.services.alert_publishing import AlertMessage, publish_alerts

SNOW_EMERGENCY_TITLE = "Snow emergency"
SNOW_EMERGENCY_SUMMARY = "Alternate-side parking applies overnight on every street, downtown too."


def publish_snow_emergency_alert(
    context: Context, session: Session, starts_at: datetime, ends_at: datetime
) -> None:
    message = AlertMessage(
        id=starts_at.isoformat(),
        source="city",
        severity="severe",
        is_snow_emergency=True,
        title=SNOW_EMERGENCY_TITLE,
        summary=SNOW_EMERGENCY_SUMMARY,
        body=f"{context.city.name} has declared a snow emergency. {SNOW_EMERGENCY_SUMMARY}",
        # No official text backs this alert, so it is not attributed to the city.
        publisher="Evenside",
        issued_at=context.get_time(),
        effective=starts_at,
        expires=ends_at,
    )
    publish_alerts(context, session, "operator", [message])


def end_snow_emergency_alerts(context: Context, session: Session) -> None:
    now = context.get_time()
    session.execute(
        update(Alert).where(Alert.is_snow_emergency, Alert.is_active_at(now)).values(ended_at=now)
    )
    publish_event(session, "alerts")
