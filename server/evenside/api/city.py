from collections.abc import Callable
from datetime import date, timedelta

from apiflask import APIBlueprint
from flask import Response

from evenside.api.cached_responses import DEFAULT_MAX_AGE, serve_cached_json
from evenside.context import Context, get_context
from evenside.ingest.data_sources import list_data_sources
from evenside.schemas.base import ResponseModel
from evenside.schemas.city import CityResponse
from evenside.schemas.rules import RuleList
from evenside.services.city import describe_city
from evenside.services.parking_rules import list_rules

blueprint = APIBlueprint("city", __name__)


@blueprint.get("/city")
@blueprint.output(CityResponse)
def get_city() -> Response:
    return serve_daily_document(
        lambda context, today: describe_city(context, today, list_data_sources(context))
    )


@blueprint.get("/rules")
@blueprint.output(RuleList)
def get_rules() -> Response:
    return serve_daily_document(list_rules)


def serve_daily_document(build: Callable[[Context, date], ResponseModel]) -> Response:
    """The document starts at the city's current date, so it is not cached past midnight."""
    context = get_context()
    today = context.get_city_date()
    midnight = context.city.convert_to_utc(today + timedelta(days=1))
    max_age = min(DEFAULT_MAX_AGE, midnight - context.get_time())
    return serve_cached_json("cityData", lambda: build(context, today).model_dump_json(), max_age)
