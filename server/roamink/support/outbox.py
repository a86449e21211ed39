"""Support messages stay in PostgreSQL until SMTP accepts them, so no restart loses one."""

from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, func, select, update

from roamink.database import db
from roamink.errors import log_exception
from roamink.models import SupportMessage
from roamink.support.mail import send_support_mail

RETRY_DELAY = timedelta(minutes=5)


def store_message(body: str) -> None:
    db.session.add(SupportMessage(body=body))
    db.session.commit()


def claim_due_message() -> SupportMessage | None:
    """Postpone the next due message by RETRY_DELAY, so that no other process sends it too."""
    due_message_id = (
        select(SupportMessage.id)
        .where(SupportMessage.next_attempt_at <= func.now())
        .order_by(SupportMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    message = db.session.scalar(
        update(SupportMessage)
        .where(SupportMessage.id == due_message_id)
        .values(next_attempt_at=func.now() + RETRY_DELAY)
        .returning(SupportMessage)
    )
    db.session.commit()
    return message


@shared_task
def send_due_messages() -> None:
    """Send the due messages, oldest first, and stop at the first SMTP failure."""
    while message := claim_due_message():
        try:
            send_support_mail(message.body)
        except OSError as error:
            log_exception(error)
            return
        db.session.execute(delete(SupportMessage).where(SupportMessage.id == message.id))
        db.session.commit()
