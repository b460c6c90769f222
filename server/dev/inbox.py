"""The development SMTP server: python -m dev.inbox"""

import asyncio
import json
from contextlib import suppress
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.settings import INSTANCE_DIRECTORY, DevelopmentSettings


class InboxHandler:
    """Prints each message's subject, and appends the message to a JSON Lines file."""

    def __init__(self, path: Path) -> None:
        self.path = path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text("")

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        entry = {"to": envelope.rcpt_tos[0], "subject": str(message["Subject"])}
        for key, subtype in (("text", "plain"), ("html", "html")):
            part = message.get_body((subtype,))
            entry[key] = part.get_content() if part else ""
        with self.path.open("a") as file:
            file.write(json.dumps(entry) + "\n")
        print(f"To {entry['to']}: {entry['subject']}", flush=True)
        return "250 OK"


def get_inbox_path(smtp_port: int) -> Path:
    return INSTANCE_DIRECTORY / f"inbox-{smtp_port}.jsonl"


def read_messages(path: Path, recipient: str) -> list[dict[str, str]]:
    """Return the messages to `recipient`, newest first."""
    lines = path.read_text().splitlines() if path.exists() else []
    return [entry for entry in map(json.loads, reversed(lines)) if entry["to"] == recipient]


async def serve_inbox(smtp_port: int) -> None:
    handler = InboxHandler(get_inbox_path(smtp_port))
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(handler, hostname="localhost"), "127.0.0.1", smtp_port
    )
    await server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_inbox(DevelopmentSettings().smtp_port))
