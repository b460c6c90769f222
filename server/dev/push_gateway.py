"""A push gateway that logs each send and refuses on demand."""

import logging
from collections import deque
from collections.abc import Sequence

from sqlalchemy.orm import Session

from evenside.clients.push_gateway import LiveConnectionGateway, PushMessage, PushResult

logger = logging.getLogger(__name__)


class FakePushGateway:
    """Forwards accepted messages over the live connection, so that the running app gets them."""

    def __init__(self) -> None:
        self.attempts: deque[PushMessage] = deque(maxlen=1000)
        self.results_by_token: dict[str, PushResult] = {}

    def send(self, session: Session, messages: Sequence[PushMessage]) -> list[PushResult]:
        self.attempts.extend(messages)
        results = [self.results_by_token.get(message.token, "accepted") for message in messages]
        accepted_messages = []
        for message, result in zip(messages, results, strict=True):
            logger.info("Push to %s %s: %s", message.user_id, result, message.notification.title)
            if result == "accepted":
                accepted_messages.append(message)
        LiveConnectionGateway().send(session, accepted_messages)
        return results
