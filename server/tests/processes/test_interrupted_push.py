from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psycopg
import pytest
import requests

from tests.support.database import execute_sql
from tests.support.device import Device
from tests.support.processes import HttpClient, wait_until
from tests.support.records import LATER, create_place

BLOCKED_SESSIONS = (
    "FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def batch(device):
    """Ten new places, then an edit of the one stored place."""
    stored_place = create_place()
    device.push(stored_place)
    return [create_place() for _ in range(10)] + [stored_place | {"updatedAt": LATER}]


@contextmanager
def pause_push(device, batch, database_url):
    """Yield the future of a push that has written its new places and waits for the stored row."""
    with ThreadPoolExecutor() as pool, psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM sync_records FOR UPDATE")
        push = pool.submit(device.request, "POST", "/sync/push", json={"records": batch})
        wait_until(lambda: execute_sql(database_url, f"SELECT pid {BLOCKED_SESSIONS}"))
        yield push


def test_push_can_be_repeated_after_the_server_is_killed(start_server, device, batch, database_url):
    server = start_server()
    remote_device = Device(HttpClient(server.http_url), device.token)

    with pause_push(remote_device, batch, database_url) as push:
        server.kill()
        assert isinstance(push.exception(), requests.ConnectionError)

    assert device.push(*batch) == [{"status": "accepted"}] * len(batch)
    assert device.pull_all() == batch


def test_push_can_be_repeated_after_the_database_connection_is_killed(device, batch, database_url):
    with pause_push(device, batch, database_url) as push:
        execute_sql(database_url, f"SELECT pg_terminate_backend(pid) {BLOCKED_SESSIONS}")
        assert push.result().status_code == 503

    assert device.push(*batch) == [{"status": "accepted"}] * len(batch)
    assert device.pull_all() == batch
