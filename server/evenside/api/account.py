from apiflask import APIBlueprint
from flask import Response

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.account import AccountExport, ExportQuery
from evenside.services import account_deletion, account_export

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/me/export")
@blueprint.auth_required(token_auth)
@blueprint.input(ExportQuery, location="query", arg_name="query")
@blueprint.output(AccountExport)
def export_account(query: ExportQuery) -> Response:
    export_json = account_export.build_export_json(get_context(), get_current_profile(), query)
    return Response(export_json, mimetype="application/json")


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> None:
    account_deletion.delete_account(get_context(), get_current_profile())
