from apiflask import APIBlueprint
from flask import Response

from evenside.api.cached_responses import serve_cached_json
from evenside.context import get_context
from evenside.schemas.city import CityResponse
from evenside.schemas.rules import RuleList
from evenside.services.city import describe_city
from evenside.services.parking_rules import get_city_date, list_rules

blueprint = APIBlueprint("city", __name__)


@blueprint.get("/city")
@blueprint.output(CityResponse)
def get_city() -> Response:
    context = get_context()
    today = get_city_date(context)
    return serve_cached_json(
        "cityData", f"city:{today}", lambda: describe_city(context, today).model_dump_json()
    )


@blueprint.get("/rules")
@blueprint.output(RuleList)
def get_rules() -> Response:
    context = get_context()
    today = get_city_date(context)
    return serve_cached_json(
        "cityData", f"rules:{today}", lambda: list_rules(context, today).model_dump_json()
    )
