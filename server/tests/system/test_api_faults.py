"""After each fault, nothing that was acknowledged is lost and nothing is duplicated."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from uuid import uuid4

import requests
import websocket
from sqlalchemy import text

from dev.processes import TIMEOUT_SECONDS, wait_until
from tests.route_examples import build_bodies

TICKET = build_bodies(None)["/tickets"]


def post_tickets(api, user, ticket_ids, acknowledged_ids):
    def post_ticket(ticket_id):
        with suppress(requests.RequestException):
            body = {**TICKET, "id": ticket_id}
            if api.send("POST", "/tickets", json=body, headers=user.headers).ok:
                acknowledged_ids.add(ticket_id)

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(post_ticket, ticket_ids))


def write_through_fault(api, user, inject_fault):
    """Post 200 tickets with a fault midway, then replay the unacknowledged ones as a phone does."""
    ticket_ids = {str(uuid4()) for _ in range(200)}
    acknowledged_ids = set()
    with ThreadPoolExecutor(1) as executor:
        executor.submit(post_tickets, api, user, ticket_ids, acknowledged_ids)
        wait_until(lambda: len(acknowledged_ids) >= 20)
        inject_fault()
    post_tickets(api, user, ticket_ids - acknowledged_ids, acknowledged_ids)
    return sorted(ticket_ids)


def list_ticket_ids(api, user):
    items = api.send("GET", "/tickets?limit=500", headers=user.headers).json()["items"]
    return sorted(item["id"] for item in items)


def drop_database_connections(engine):
    with engine.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )


def connect_phone(api):
    """Perform the Engine.IO and Socket.IO handshakes."""
    url = f"ws://{api.address}/socket.io/?EIO=4&transport=websocket"
    connection = websocket.create_connection(url, timeout=TIMEOUT_SECONDS)
    connection.recv()
    connection.send("40{}")
    connection.recv()
    return closing(connection)


def receive_event(connection, name):
    while True:
        packet = connection.recv()
        if packet.startswith(f'42["{name}"'):
            return json.loads(packet[2:])


def post_report(api, user):
    body = {"id": str(uuid4()), "lat": 43.1, "lng": -89.3, "status": "open"}
    api.send("POST", "/reports", json=body, headers=user.headers).raise_for_status()


def test_killed_api_loses_and_duplicates_no_write(api, user):
    def kill_and_restart():
        api.kill()
        api.start()

    expected_ids = write_through_fault(api, user, kill_and_restart)

    assert list_ticket_ids(api, user) == expected_ids


def test_dropped_database_connections_lose_and_duplicate_no_write(api, user, engine):
    expected_ids = write_through_fault(api, user, lambda: drop_database_connections(engine))

    assert list_ticket_ids(api, user) == expected_ids


def test_report_reaches_phone_connected_to_another_process(start_api, user):
    writing_api, listening_api = start_api(), start_api()

    with connect_phone(listening_api) as phone:
        post_report(writing_api, user)

        assert receive_event(phone, "reports")[0] == "reports"


def test_dropped_listen_connection_resyncs_phones_and_resumes_events(api, user, engine):
    with connect_phone(api) as phone:
        drop_database_connections(engine)
        receive_event(phone, "resync")
        post_report(api, user)

        assert receive_event(phone, "reports")[0] == "reports"
