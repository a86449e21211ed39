from uuid import UUID

from sqlalchemy import delete, func, select, update

from roamink.auth.installs import UnauthorizedError
from roamink.database import db
from roamink.media.storage import get_storage
from roamink.models import Journal, SyncRecord


def lock_journal(journal_id: UUID, *, shared: bool = False) -> bool:
    """Lock the journal until the transaction ends. Return False if it was deleted."""
    query = select(Journal.id).where(Journal.id == journal_id).with_for_update(read=shared)
    return db.session.scalar(query) is not None


def reserve_change_numbers(journal_id: UUID, count: int) -> int:
    """Return the number that precedes count unused change numbers.

    The update locks the journal until commit, so change numbers become visible in order. With a
    sequence they could commit out of order, and a pull would skip records.
    """
    change_counter = db.session.scalar(
        update(Journal)
        .where(Journal.id == journal_id)
        .values(change_counter=Journal.change_counter + count)
        .returning(Journal.change_counter)
    )
    if change_counter is None:
        raise UnauthorizedError
    return change_counter - count


def delete_journal(journal_id: UUID) -> None:
    """Delete the thumbnails first: if that fails, the install can still repeat the request."""
    lock_journal(journal_id)
    get_storage().delete_journal(journal_id)
    db.session.execute(delete(SyncRecord).where(SyncRecord.journal_id == journal_id))
    db.session.execute(delete(Journal).where(Journal.id == journal_id))
    db.session.commit()


def rotate_epochs() -> int:
    """Invalidate every change tag and return the journal count."""
    journal_ids = db.session.scalars(
        update(Journal).values(epoch=func.gen_random_uuid()).returning(Journal.id)
    ).all()
    db.session.commit()
    return len(journal_ids)
