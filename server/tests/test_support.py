import pytest

from roamink.support.outbox import send_due_messages
from tests.support.database import execute_sql
from tests.support.outbox import SUPPORT_REQUEST, expire_retry_delays


@pytest.fixture
def settings_overrides(mail_sink):
    return mail_sink.settings


def test_mails_the_message_and_reply_address_without_a_sign_in(client, mail_sink):
    assert client.post("/support", json=SUPPORT_REQUEST).status_code == 202

    body = mail_sink.messages[0].get_content()
    assert SUPPORT_REQUEST["message"] in body
    assert SUPPORT_REQUEST["email"] in body


def test_delivers_the_longest_message_on_one_line(client, mail_sink):
    client.post("/support", json={"message": "🌍" * 5000, "email": None})

    assert "🌍" * 5000 in mail_sink.messages[0].get_content()


def test_user_text_does_not_become_a_header(client, mail_sink):
    text = "x\r\nBcc: other@roamink.test\r\n.\r\nRCPT TO:<other@roamink.test>"

    client.post("/support", json={"message": text, "email": None, "appVersion": text})

    assert "other@" not in str(mail_sink.messages[0].items())
    assert mail_sink.recipients == ["support@roamink.test"]


@pytest.mark.parametrize(
    "fields", [{"message": ""}, {"message": "a" * 5001}, {"email": "ada"}, {"email": "a@b\r\nc"}]
)
def test_rejects_an_invalid_field(client, fields):
    assert client.post("/support", json=SUPPORT_REQUEST | fields).status_code == 422


def test_retries_a_message_after_an_smtp_failure(client, mail_sink, database_url):
    mail_sink.remaining_failure_count = 1
    assert client.post("/support", json=SUPPORT_REQUEST).status_code == 202

    expire_retry_delays(database_url)
    send_due_messages.delay()

    assert len(mail_sink.messages) == 1


def test_failed_message_waits_and_does_not_block_the_next(client, mail_sink):
    mail_sink.remaining_failure_count = 1
    client.post("/support", json=SUPPORT_REQUEST)

    client.post("/support", json={"message": "Second", "email": None})

    assert ["Second" in message.get_content() for message in mail_sink.messages] == [True]


def test_keeps_no_copy_of_a_delivered_message(client, database_url):
    client.post("/support", json=SUPPORT_REQUEST)

    assert execute_sql(database_url, "SELECT body FROM support_messages") == []
