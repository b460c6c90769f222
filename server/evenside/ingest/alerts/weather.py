"""Parses and publishes the National Weather Service's list of active alerts."""

from typing import Annotated, Any

import shapely
from pydantic import AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from shapely.errors import ShapelyError
from shapely.geometry import shape

from evenside.context import Context
from evenside.ingest.alerts.bulletins import reflow_bulletin, summarize_body
from evenside.ingest.feed import FeedSummary
from evenside.ingest.rows import parse_rows, read_rows
from evenside.ingest.text import collapse_whitespace
from evenside.models.alert import Severity
from evenside.services.alert_publishing import AlertMessage, publish_alerts

PUBLISHER = "National Weather Service"
SEVERITIES: dict[str, Severity] = {"Moderate": "moderate", "Severe": "severe", "Extreme": "extreme"}


class Reference(BaseModel):
    identifier: str


class Parameters(BaseModel):
    # Space-separated "sender,identifier,sent" triples of replaced messages that have expired.
    expired_references: list[str] = Field(default=[], alias="expiredReferences")


class Properties(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    id: str
    status: str
    message_type: str
    references: list[Reference] = []
    parameters: Parameters = Parameters()
    severity: str
    urgency: str
    event: Annotated[str, Field(min_length=1)]
    headline: str | None = None
    description: str | None = None
    instruction: str | None = None
    sent: AwareDatetime
    effective: AwareDatetime
    onset: AwareDatetime | None = None
    expires: AwareDatetime
    ends: AwareDatetime | None = None

    def get_replaced_ids(self) -> frozenset[str]:
        triples = " ".join(self.parameters.expired_references).split()
        expired_ids = [triple.split(",")[1] for triple in triples if "," in triple]
        return frozenset([*(reference.identifier for reference in self.references), *expired_ids])


class Feature(BaseModel):
    geometry: dict[str, Any] | None = None
    properties: Properties


def publish_weather_alerts(context: Context, feed_name: str, document: object) -> FeedSummary:
    messages, summary = parse_weather_alerts(document)
    with context.begin() as session:
        publish_alerts(context, session, feed_name, messages, ends_absent_alerts=True)
    return summary


def parse_weather_alerts(document: object) -> tuple[list[AlertMessage], FeedSummary]:
    """Return the messages in force: actual, and neither replaced nor cancelled by another."""
    rows = read_rows(document, "features")
    parsed_features = parse_rows(rows, Feature.model_validate)
    features = [feature for feature in parsed_features if feature.properties.status == "Actual"]
    replaced_ids = {
        replaced_id for feature in features for replaced_id in feature.properties.get_replaced_ids()
    }
    messages = {
        feature.properties.id: build_message(feature)
        for feature in features
        if feature.properties.message_type in ("Alert", "Update")
        and feature.properties.id not in replaced_ids
    }
    return list(messages.values()), FeedSummary(len(rows), len(rows) - len(parsed_features))


def build_message(feature: Feature) -> AlertMessage:
    properties = feature.properties
    severity = SEVERITIES.get(properties.severity, "minor")
    body = reflow_bulletin(properties.description or properties.headline or properties.event)
    return AlertMessage(
        id=properties.id,
        replaced_ids=properties.get_replaced_ids(),
        source="weather",
        severity=severity,
        is_life_threatening=severity == "extreme"
        or (severity == "severe" and properties.urgency == "Immediate"),
        title=collapse_whitespace(properties.event),
        summary=summarize_body(body),
        body=body,
        instruction=reflow_bulletin(properties.instruction or "") or None,
        publisher=PUBLISHER,
        area=parse_area(feature.geometry),
        issued_at=properties.sent,
        effective=properties.onset or properties.effective,
        # `expires` is only the deadline for the next message.
        expires=properties.ends or properties.expires,
    )


def parse_area(geometry: dict[str, Any] | None) -> shapely.MultiPolygon | None:
    """An unreadable geometry counts as the whole city, so that no warning is lost over it."""
    if geometry is None:
        return None
    try:
        area = shapely.make_valid(shape(geometry))
    except (AttributeError, LookupError, ShapelyError, TypeError, ValueError):
        return None
    parts = shapely.get_parts(shapely.get_parts(area))
    polygons = [part for part in parts if isinstance(part, shapely.Polygon) and not part.is_empty]
    return shapely.MultiPolygon(polygons) if polygons else None
