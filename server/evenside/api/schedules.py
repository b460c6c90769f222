from typing import Any

from apiflask import APIBlueprint
from flask import Response

from evenside.context import get_context
from evenside.schemas.schedules import ScheduleList, ScheduleQuery
from evenside.services import schedules
from evenside.services.schedule_calendar import format_calendar

blueprint = APIBlueprint("schedules", __name__)

CALENDAR_RESPONSES: dict[int | str, Any] = {
    200: {
        "description": "An iCalendar file",
        "content": {"text/calendar": {"schema": {"type": "string"}}},
    }
}


@blueprint.get("/schedules")
@blueprint.input(ScheduleQuery, location="query", arg_name="query")
@blueprint.output(ScheduleList)
def list_schedules(query: ScheduleQuery) -> ScheduleList:
    """List the areas' schedules for the next 90 days."""
    return schedules.list_schedules(get_context(), query.list_area_codes())


@blueprint.get("/schedules.ics")
@blueprint.input(ScheduleQuery, location="query", arg_name="query")
@blueprint.doc(responses=CALENDAR_RESPONSES)
def export_schedules(query: ScheduleQuery) -> Response:
    """Export the areas' schedules as an iCalendar file."""
    context = get_context()
    schedule_list = schedules.list_schedules(context, query.list_area_codes())
    calendar = format_calendar(schedule_list.items, context.city, context.get_time())
    return Response(calendar, mimetype="text/calendar")
