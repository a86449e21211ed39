from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import aliased

from roamink.database import db
from roamink.media.storage import get_storage
from roamink.models import Photo, Place
from roamink.sync.journals import lock_journal

RETENTION_PERIOD = timedelta(days=30)


def purge_journal_photos(journal_id: UUID) -> None:
    # The lock keeps a push from adding a reference between the check and the deletion.
    lock_journal(journal_id)
    place = aliased(Place)
    is_referenced = (
        select(place.id).where(place.journal_id == journal_id, place.photo_id == Photo.id).exists()
    )
    update_photos = update(Photo).where(Photo.journal_id == journal_id)
    db.session.execute(
        update_photos.where(Photo.unreferenced_since.is_not(None), is_referenced).values(
            unreferenced_since=None
        )
    )
    db.session.execute(
        update_photos.where(Photo.unreferenced_since.is_(None), ~is_referenced).values(
            unreferenced_since=func.now()
        )
    )
    expired_photo_ids = db.session.scalars(
        delete(Photo)
        .where(Photo.journal_id == journal_id)
        .where(Photo.unreferenced_since <= func.now() - RETENTION_PERIOD)
        .returning(Photo.id)
    )
    for photo_id in expired_photo_ids:
        get_storage().delete(journal_id, photo_id)
    db.session.commit()


@shared_task
def purge_unreferenced_photos() -> None:
    """Delete each photo record and thumbnail that no live place referenced for RETENTION_PERIOD."""
    for journal_id in db.session.scalars(select(Photo.journal_id).distinct()).all():
        purge_journal_photos(journal_id)
