from contextlib import suppress
from typing import Annotated

from flask import Response
from flask_openapi3 import APIBlueprint
from kombu.exceptions import OperationalError
from pydantic import Field

from roamink.errors import declare_errors
from roamink.rate_limits import limiter
from roamink.schemas import ApiModel, Text
from roamink.settings import get_settings
from roamink.support.outbox import send_due_messages, store_message

EmailAddress = Annotated[str, Field(max_length=254, pattern=r"^[^\s@\x00]+@[^\s@\x00]+$")]

blueprint = APIBlueprint("support", __name__)
limiter.limit(lambda: get_settings().support_rate_limit)(blueprint)


class SupportRequest(ApiModel):
    message: Text = Field(min_length=1, max_length=5000)
    email: EmailAddress | None = Field(description="The address to reply to, or null.")
    app_version: Annotated[Text, Field(max_length=100)] | None = None


def format_mail_body(request: SupportRequest) -> str:
    return (
        f"Reply address: {request.email or 'none'}\n"
        f"App version: {request.app_version or 'unknown'}\n\n"
        f"{request.message}\n"
    )


@blueprint.post(
    "/support", operation_id="sendSupportMessage", responses={202: None, **declare_errors(413)}
)
def send_support_message(body: SupportRequest) -> Response:
    """Send a message to the support address. Needs no sign-in."""
    store_message(format_mail_body(body))
    # While Redis is down, the message waits for the task's next scheduled run.
    with suppress(OperationalError):
        send_due_messages.delay()
    return Response(status=202)
