"""Without Redis, gunicorn is the only process, so it must run the scheduled jobs."""

import pytest

from tests.support.database import execute_sql
from tests.support.outbox import SUPPORT_REQUEST, expire_retry_delays
from tests.support.processes import wait_until


@pytest.fixture
def settings_overrides(mail_sink):
    return mail_sink.settings


def test_server_retries_a_message_that_an_earlier_process_accepted(
    start_server, client, database_url, mail_sink
):
    mail_sink.remaining_failure_count = 1
    client.post("/support", json=SUPPORT_REQUEST)
    expire_retry_delays(database_url)

    start_server(**mail_sink.settings)

    wait_until(lambda: mail_sink.messages)
    assert SUPPORT_REQUEST["message"] in mail_sink.messages[0].get_content()


def test_server_purges_an_unreferenced_photo(start_server, device, uploaded_photo, database_url):
    execute_sql(database_url, "UPDATE sync_records SET unreferenced_since = '2000-01-01'")

    start_server()

    wait_until(lambda: not device.pull_all())
    assert device.download(uploaded_photo).status_code == 404


def test_server_deletes_an_expired_sign_in(start_server, app, database_url):
    execute_sql(
        database_url,
        "INSERT INTO sign_ins (token_hash, redirect_uri, nonce, code_verifier, expires_at)"
        " VALUES ('', '', '', '', '2000-01-01')",
    )

    start_server()

    wait_until(lambda: not execute_sql(database_url, "SELECT id FROM sign_ins"))
