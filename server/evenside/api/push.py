from apiflask import APIBlueprint

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.schemas.push import PushAcknowledgement, PushNotificationList, PushTokenCreate
from evenside.services import push_tokens

blueprint = APIBlueprint("push", __name__)


@blueprint.post("/push-tokens")
@blueprint.auth_required(token_auth)
@blueprint.input(PushTokenCreate, arg_name="body")
@blueprint.output({}, status_code=204)
def register_push_token(body: PushTokenCreate) -> None:
    push_tokens.register_token(get_context(), get_current_profile().id, body)


@blueprint.delete("/push-tokens/<token>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def unregister_push_token(token: str) -> None:
    push_tokens.unregister_token(get_context(), get_current_profile().id, token)


@blueprint.get("/push-tokens/<token>/notifications")
@blueprint.auth_required(token_auth)
@blueprint.output(PushNotificationList)
def list_due_notifications(token: str) -> PushNotificationList:
    items = push_tokens.list_due_notifications(get_context(), get_current_profile().id, token)
    return PushNotificationList(items=items)


@blueprint.post("/push-tokens/<token>/acknowledgements")
@blueprint.auth_required(token_auth)
@blueprint.input(PushAcknowledgement, arg_name="body")
@blueprint.output({}, status_code=204)
def acknowledge_deliveries(token: str, body: PushAcknowledgement) -> None:
    user_id = get_current_profile().id
    push_tokens.acknowledge_deliveries(get_context(), user_id, token, body.delivery_ids)
