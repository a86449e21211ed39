from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class MailSink:
    def __init__(self):
        self.port = find_free_port()
        self.settings = {"mail_server": "127.0.0.1", "mail_port": self.port}
        self.messages = []
        self.recipients = []
        self.remaining_failure_count = 0

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  (aiosmtpd's hook)
        if self.remaining_failure_count:
            self.remaining_failure_count -= 1
            return "451 Temporary failure"
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_mail_sink():
    sink = MailSink()
    controller = Controller(sink, hostname="127.0.0.1", port=sink.port, ready_timeout=60)
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()
