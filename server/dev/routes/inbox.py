from flask import Blueprint, request

from dev.inbox import get_inbox_path, read_messages
from evenside.context import get_context

blueprint = Blueprint("dev_inbox", __name__)


@blueprint.get("/dev/inbox")
def list_messages() -> list[dict[str, str]]:
    path = get_inbox_path(get_context().settings.smtp_port)
    messages = read_messages(path, request.args["to"].strip().lower())
    return [{"subject": message["subject"], "text": message["text"]} for message in messages]
