from uuid import UUID

from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.moderation import FlaggedReport, FlaggedReportPage, ModerationQuery
from evenside.services import moderation

blueprint = APIBlueprint("moderation", __name__)


@blueprint.post("/reports/<uuid:report_id>/flag")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def flag_report(report_id: UUID) -> None:
    moderation.flag_report(get_context(), get_current_profile().id, report_id)


@blueprint.get("/moderation/reports")
@blueprint.auth_required(token_auth, roles=["moderator"])
@blueprint.input(ModerationQuery, location="query", arg_name="query")
@blueprint.output(FlaggedReportPage)
def list_flagged_reports(query: ModerationQuery) -> FlaggedReportPage:
    return moderation.list_flagged_reports(get_context(), query)


@blueprint.post("/reports/<uuid:report_id>/hide")
@blueprint.auth_required(token_auth, roles=["moderator"])
@blueprint.output(FlaggedReport)
def hide_report(report_id: UUID) -> FlaggedReport:
    return moderation.moderate_report(get_context(), get_current_profile().id, report_id, "hidden")


@blueprint.post("/reports/<uuid:report_id>/restore")
@blueprint.auth_required(token_auth, roles=["moderator"])
@blueprint.output(FlaggedReport)
def restore_report(report_id: UUID) -> FlaggedReport:
    moderator_id = get_current_profile().id
    return moderation.moderate_report(get_context(), moderator_id, report_id, "restored")
