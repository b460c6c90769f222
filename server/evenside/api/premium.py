from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.premium import ReceiptCreate
from evenside.schemas.profile import ProfileResponse
from evenside.services import premium

blueprint = APIBlueprint("premium", __name__)


@blueprint.post("/premium/receipts")
@blueprint.auth_required(token_auth)
@blueprint.input(ReceiptCreate, arg_name="body")
@blueprint.output(ProfileResponse)
def redeem_receipt(body: ReceiptCreate) -> ProfileResponse:
    return premium.redeem_receipt(get_context(), get_current_profile().id, body.receipt)
