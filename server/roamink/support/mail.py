import smtplib
import ssl
from email import charset

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from roamink.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        host = smtplib.SMTP(settings.mail_server, settings.mail_port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.mail_use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config["MAIL_DEFAULT_SENDER"] = settings.mail_sender
    Mail(app)
    # Flask-Mail disables body encoding, but SMTP rejects a line of more than 998 bytes.
    charset.add_charset("utf-8", charset.SHORTEST, charset.BASE64, "utf-8")


def send_support_mail(body: str) -> None:
    """Send body to the support address. No header is derived from a request."""
    message = Message(
        subject="Roamink support request", recipients=[get_settings().support_email], body=body
    )
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
