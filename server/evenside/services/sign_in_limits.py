"""Keyed hashes and rate limits, shared by email and social sign-in."""

import hmac
import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from ipaddress import IPv6Address, ip_address, ip_network

from sqlalchemy import Select, bindparam, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from evenside.context import Context
from evenside.database import acquire_advisory_lock
from evenside.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    max_count: int
    window: timedelta


def compute_keyed_hash(context: Context, purpose: str, value: str) -> str:
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(errors="replace"), "sha256").hexdigest()


def hash_client_address(context: Context, client_address: str) -> str:
    return compute_keyed_hash(context, "client", get_client_network(client_address))


def get_client_network(client_address: str) -> str:
    """An IPv6 client controls a whole /64, which therefore counts as one client."""
    try:
        address = ip_address(client_address)
    except ValueError:
        return client_address
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((int(address), 64), strict=False))
    return str(address)


def enforce_rate_limits(
    session: Session,
    key_column: InstrumentedAttribute[str],
    key: str,
    limits: Sequence[RateLimit],
    now: datetime,
) -> None:
    """Raise RateLimitError if one more row with `key` would exceed a limit.

    The lock on `key` lasts until the transaction ends, so the caller must insert its row in it.
    """
    acquire_advisory_lock(session, key)
    parameters = {"key": key, "row_count": max(limit.max_count for limit in limits)}
    times = session.scalars(build_times_query(key_column), parameters).all()
    retry_times = [
        times[limit.max_count - 1] + limit.window
        for limit in limits
        if len(times) >= limit.max_count
    ]
    retry_seconds = math.ceil((max(retry_times, default=now) - now).total_seconds())
    if retry_seconds > 0:
        raise RateLimitError(
            f"Too many sign-in requests. Try again in {format_delay(retry_seconds)}.",
            retry_seconds=retry_seconds,
        )


@cache
def build_times_query(key_column: InstrumentedAttribute[str]) -> Select[datetime]:
    created_at = key_column.class_.created_at
    statement = select(created_at).where(key_column == bindparam("key"))
    return statement.order_by(created_at.desc()).limit(bindparam("row_count"))


def format_delay(seconds: int) -> str:
    if seconds < 60:
        return f"{seconds} sec"
    if seconds <= 3600:
        return f"{math.ceil(seconds / 60)} min"
    return f"{math.ceil(seconds / 3600)} hr"
