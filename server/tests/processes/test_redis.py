import os
import shutil

import pytest
import socketio
from redis import Redis

from tests.support.database import execute_sql
from tests.support.device import Device
from tests.support.outbox import SUPPORT_REQUEST
from tests.support.processes import (
    TIMEOUT_SECONDS,
    HttpClient,
    run_celery,
    run_redis,
    wait_until,
)
from tests.support.records import create_place

pytestmark = [
    pytest.mark.skipif(
        shutil.which("redis-server") is None and not os.environ.get("CI"),
        reason="redis-server is not on PATH. Only the scaled-out deployment needs it.",
    ),
    # The fixture empties the tables after each test.
    pytest.mark.usefixtures("app"),
]


@pytest.fixture
def redis(exit_stack, tmp_path):
    return exit_stack.enter_context(run_redis(tmp_path))


@pytest.fixture
def redis_url(redis):
    return f"redis://127.0.0.1:{redis.port}"


@pytest.fixture
def start_celery(exit_stack, tmp_path, database_url, redis_url, mail_sink):
    settings = {"database_url": database_url, "redis_url": redis_url} | mail_sink.settings
    return lambda subcommand: exit_stack.enter_context(run_celery(tmp_path, subcommand, **settings))


def test_push_to_one_server_reaches_a_socket_on_another(start_server, redis_url, create_device):
    push_server, socket_server = (start_server(redis_url=redis_url) for _ in range(2))
    with socketio.SimpleClient() as socket:
        auth = {"token": create_device().token}
        socket.connect(
            socket_server.http_url, auth=auth, transports="websocket", wait_timeout=TIMEOUT_SECONDS
        )
        wait_until(Redis.from_url(redis_url).pubsub_channels)

        Device(HttpClient(push_server.http_url), create_device().token).push(create_place())

        assert socket.receive(TIMEOUT_SECONDS) == ["changed"]


def test_worker_delivers_a_queued_support_message(start_server, start_celery, redis_url, mail_sink):
    server = start_server(redis_url=redis_url)
    assert HttpClient(server.http_url).post("/support", json=SUPPORT_REQUEST).status_code == 202

    start_celery("worker")

    wait_until(lambda: mail_sink.messages)
    assert SUPPORT_REQUEST["message"] in mail_sink.messages[0].get_content()


def test_beat_schedules_the_retry_of_a_stored_message(start_celery, database_url, mail_sink):
    execute_sql(database_url, "INSERT INTO support_messages (body) VALUES ('Hello')")

    start_celery("beat")
    start_celery("worker")

    wait_until(lambda: mail_sink.messages)
    assert "Hello" in mail_sink.messages[0].get_content()


def test_servers_share_a_rate_limit(start_server, redis_url):
    servers = [start_server(redis_url=redis_url, auth_rate_limit="1/hour") for _ in range(2)]

    responses = [HttpClient(server.http_url).post("/auth/sign-out") for server in servers]

    assert [response.status_code for response in responses] == [401, 429]


def test_push_succeeds_while_redis_is_down(start_server, redis, redis_url, create_device):
    device = Device(HttpClient(start_server(redis_url=redis_url).http_url), create_device().token)
    other_device, places = create_device(), [create_place(), create_place()]
    device.push(places[0])
    redis.kill()

    device.push(places[1])

    assert other_device.pull_all() == places


def test_stores_a_support_message_while_redis_is_down(start_server, redis, redis_url, database_url):
    server = start_server(redis_url=redis_url)
    redis.kill()

    assert HttpClient(server.http_url).post("/support", json=SUPPORT_REQUEST).status_code == 202
    assert execute_sql(database_url, "SELECT count(*) FROM support_messages") == [(1,)]
