"""Builds alerts in the wire formats of the National Weather Service and the city's news page."""

import re
from datetime import datetime
from html import escape
from typing import Any


def build_weather_feature(
    message_id: str,
    sent: datetime,
    ends: datetime,
    geometry: dict[str, Any] | None = None,
    **properties: object,
) -> dict[str, Any]:
    return {
        "type": "Feature",
        "geometry": geometry,
        "properties": {
            "id": message_id,
            "references": [],
            "sent": sent.isoformat(),
            "effective": sent.isoformat(),
            "onset": sent.isoformat(),
            "expires": ends.isoformat(),
            "ends": ends.isoformat(),
            "status": "Actual",
            "messageType": "Alert",
            "severity": "Moderate",
            "urgency": "Expected",
            "event": "Wind Advisory",
            "description": "* WHAT...West winds 20 to 30 mph with gusts up to\n45 mph.",
            "instruction": None,
            **properties,
        },
    }


def build_weather_document(features: list[dict[str, Any]]) -> dict[str, Any]:
    return {"type": "FeatureCollection", "features": features}


def build_news_article(title: str, excerpt: str, posted_at: datetime) -> str:
    slug = re.sub(r"\W+", "-", title.lower())
    return f"""
        <div class="article-summary">
          <h2 class="article-title"><a href="/news/{slug}">{escape(title)}</a></h2>
          <time datetime="{posted_at.isoformat()}">{posted_at:%B %d, %Y}</time>
          <div class="article-content"><p>{escape(excerpt)}</p></div>
        </div>"""
