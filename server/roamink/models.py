from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index, Text, func, text
from sqlalchemy.orm import Mapped, mapped_column

from roamink.database import Base


class Journal(Base):
    __tablename__ = "journals"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    identity_hash: Mapped[str] = mapped_column(unique=True)
    epoch: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    change_counter: Mapped[int] = mapped_column(BigInteger, server_default="0")


class Install(Base):
    """An install token that is bound to a journal."""

    __tablename__ = "installs"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    journal_id: Mapped[UUID] = mapped_column(ForeignKey(Journal.id, ondelete="CASCADE"), index=True)


class SignIn(Base):
    """An unfinished sign-in. The issuer's callback replaces state with code_hash."""

    __tablename__ = "sign_ins"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    token_hash: Mapped[str] = mapped_column(index=True)
    redirect_uri: Mapped[str]
    state: Mapped[str | None] = mapped_column(unique=True)
    nonce: Mapped[str]
    code_verifier: Mapped[str]
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    identity_hash: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))


class SupportMessage(Base):
    """A support message that SMTP has not accepted yet."""

    __tablename__ = "support_messages"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    body: Mapped[str] = mapped_column(Text)
    next_attempt_at: Mapped[datetime] = mapped_column(
        DateTime(timezone=True), server_default=func.now()
    )


class SyncRecord(Base):
    """The latest version of a record.

    Place, PlaceList and Photo share this table (single-table inheritance) and keep their fields as
    JSON text in payload, so a push is one upsert and a pull is one index scan in change order.
    roamink.sync.schemas defines and validates those fields.
    """

    __tablename__ = "sync_records"
    __table_args__ = (Index(None, "journal_id", "change_number"),)
    __mapper_args__ = {"polymorphic_on": "entity"}

    # A foreign key's check of each row would be a quarter of the upsert's time. A push and
    # delete_journal both lock the journal's row instead, so no record outlives its journal.
    journal_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    entity: Mapped[str] = mapped_column(primary_key=True)
    change_number: Mapped[int] = mapped_column(BigInteger)
    # NULL for a photo, which is immutable.
    updated_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    payload: Mapped[str] = mapped_column(Text)


class Place(SyncRecord):
    __mapper_args__ = {"polymorphic_identity": "place"}

    # NULL for a deleted place, so any value is a live reference.
    photo_id: Mapped[UUID | None]


Index(None, Place.journal_id, Place.photo_id, postgresql_where=text("photo_id IS NOT NULL"))


class PlaceList(SyncRecord):
    __mapper_args__ = {"polymorphic_identity": "list"}


class Photo(SyncRecord):
    __mapper_args__ = {"polymorphic_identity": "photo"}

    unreferenced_since: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
