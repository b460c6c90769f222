import re

import pytest
from aiosmtpd.controller import Controller

from dev.inbox import InboxHandler, read_messages
from dev.processes import find_free_port


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def settings(settings, smtp_port):
    return settings.model_copy(update={"smtp_host": "127.0.0.1", "smtp_port": smtp_port})


class Inbox(InboxHandler):
    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address.startswith("unknown@"):
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    def list_messages(self, email):
        return read_messages(self.path, email)

    def get_code(self, email):
        return re.search(r"\d{6}", self.list_messages(email)[0]["text"]).group()


@pytest.fixture
def start_inbox(request, tmp_path, smtp_port):
    def start():
        inbox = Inbox(tmp_path / "inbox.jsonl")
        controller = Controller(inbox, "127.0.0.1", smtp_port, ready_timeout=30)
        controller.start()
        request.addfinalizer(controller.stop)
        return inbox

    return start


@pytest.fixture
def inbox(start_inbox):
    return start_inbox()
