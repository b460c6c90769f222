from datetime import timedelta

from apiflask import APIBlueprint
from flask import Response

from evenside.api.authentication import get_current_profile, token_auth
from evenside.api.cached_responses import serve_cached_json
from evenside.context import get_context
from evenside.schemas.reports import PublicReport, PublicReportList, ReportCreate, ZoneReportList
from evenside.services import reports

blueprint = APIBlueprint("reports", __name__)


@blueprint.post("/reports")
@blueprint.auth_required(token_auth)
@blueprint.input(ReportCreate, arg_name="body")
@blueprint.output(PublicReport, status_code=201)
def create_report(body: ReportCreate) -> PublicReport:
    return reports.create_report(get_context(), get_current_profile().id, body)


@blueprint.get("/reports")
@blueprint.output(PublicReportList)
def list_recent_reports() -> Response:
    """List the city's 200 newest reports of the last 60 minutes."""
    return serve_cached_json(
        "reports",
        lambda: reports.list_recent_reports(get_context()).model_dump_json(),
        max_age=timedelta(minutes=1),
    )


@blueprint.get("/zones/<zone_id>/reports")
@blueprint.auth_required(token_auth, optional=True)  # type: ignore[arg-type]  # Annotated as str.
@blueprint.output(ZoneReportList)
def list_zone_reports(zone_id: str) -> ZoneReportList:
    """List a zone's reports of the last 60 minutes, newest first."""
    user_id = get_current_profile().id if token_auth.current_user else None
    return reports.list_zone_reports(get_context(), zone_id, user_id)
