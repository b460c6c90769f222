from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.account import AccountExport
from evenside.services import account_deletion, account_export

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/me/export")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountExport)
def export_account() -> AccountExport:
    return account_export.export_account(get_context(), get_current_profile())


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> None:
    account_deletion.delete_account(get_context(), get_current_profile())
