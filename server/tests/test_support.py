import pytest

from roamink.support.mail import send_support_mail

REQUEST = {"message": "Où est mon café ? 🌍", "email": "ada@roamink.test"}


@pytest.fixture
def settings_overrides(mail_sink):
    return mail_sink.settings


def test_mails_the_message_and_reply_address_without_a_sign_in(client, mail_sink):
    assert client.post("/support", json=REQUEST).status_code == 202

    body = mail_sink.messages[0].get_content()
    assert REQUEST["message"] in body
    assert REQUEST["email"] in body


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
    assert client.post("/support", json=REQUEST | fields).status_code == 422


def test_responds_503_when_smtp_fails_and_there_is_no_queue(client, mail_sink):
    mail_sink.remaining_failure_count = 1

    assert client.post("/support", json=REQUEST).status_code == 503


def test_task_retries_after_a_temporary_failure(app, mail_sink):
    mail_sink.remaining_failure_count = 2
    app.extensions["celery"].conf.task_eager_propagates = False

    send_support_mail.delay("Hello")

    assert len(mail_sink.messages) == 1
