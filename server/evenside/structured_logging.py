"""JSON logs on standard error, without tokens, codes, emails or coordinates."""

import logging
import sys
import traceback
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any

from flask import g, has_request_context
from pydantic_core import to_json
from pythonjsonlogger.core import BaseJsonFormatter


class RedactingJsonFormatter(BaseJsonFormatter):
    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        super().add_fields(log_data, record, message_dict)
        if has_request_context() and "request_id" in g:
            log_data["request_id"] = g.request_id

    def jsonify_log_record(self, log_data: dict[str, Any]) -> str:
        return to_json(log_data, fallback=str).decode()

    def formatException(self, ei: Any) -> str:  # noqa: N802
        """Keep the stack and the exception type. The message can quote a user's input."""
        exception_type, _, stack = ei
        return f"{''.join(traceback.format_tb(stack))}{exception_type.__qualname__}"


def write_info_record(logger: logging.Logger, message: str, fields: Mapping[str, object]) -> None:
    """Write the line of `logger.info(message, extra=fields)`, without building a LogRecord."""
    if logger.isEnabledFor(logging.INFO):
        record = {"levelname": "INFO", "name": logger.name, "message": message, **fields}
        record["timestamp"] = datetime.now(UTC)
        sys.stderr.write(f"{to_json(record).decode()}\n")


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(
        RedactingJsonFormatter("{levelname}{name}{message}", style="{", timestamp=True)
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    # APScheduler logs two INFO lines for every run of every job.
    logging.getLogger("apscheduler").setLevel(logging.WARNING)
