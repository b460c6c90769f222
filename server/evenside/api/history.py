from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.history import HistoryQuery, HistoryResponse
from evenside.services import history

blueprint = APIBlueprint("history", __name__)


@blueprint.get("/history")
@blueprint.auth_required(token_auth)
@blueprint.input(HistoryQuery, location="query", arg_name="query")
@blueprint.output(HistoryResponse)
def get_history(query: HistoryQuery) -> HistoryResponse:
    return history.get_history(get_context(), get_current_profile(), query)
