from collections.abc import Iterable, Sequence
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select, text, update

from roamink.database import db
from roamink.errors import describe_validation_error
from roamink.models import Photo, SyncRecord
from roamink.sync.journals import reserve_change_numbers
from roamink.sync.schemas import (
    AcceptedResult,
    InvalidResult,
    JournalRecord,
    ListRecord,
    PhotoRecord,
    PlaceRecord,
    PushResult,
    StaleResult,
    Tombstone,
)

RecordKey = tuple[str, str]

RECORD_ADAPTER: TypeAdapter[JournalRecord] = TypeAdapter(JournalRecord)
BATCH_ADAPTER = TypeAdapter(list[JournalRecord])
ACCEPTED = AcceptedResult()

# A photo has no updated_at, so the comparison is never true and a stored photo never changes.
UPSERT_BATCH = text("""
    INSERT INTO sync_records AS stored
        (journal_id, id, entity, change_number, updated_at, photo_id, payload)
    SELECT :journal_id, fields.id, fields.entity, :previous_change_number + batch.position,
        fields."updatedAt", fields."photoId", batch.payload
    FROM json_array_elements(CAST(:batch AS json)) WITH ORDINALITY AS batch (payload, position),
        json_to_record(batch.payload)
            AS fields (id uuid, entity text, "updatedAt" timestamptz, "photoId" uuid)
    ON CONFLICT (journal_id, id, entity) DO UPDATE
    SET change_number = excluded.change_number, updated_at = excluded.updated_at,
        photo_id = excluded.photo_id, payload = excluded.payload
    WHERE excluded.updated_at > stored.updated_at
    RETURNING entity, CAST(id AS text)
""")


def parse_record(value: object) -> JournalRecord | InvalidResult:
    try:
        match value:
            case {"entity": "place" | "list", "deletedAt": str()}:
                return Tombstone.model_validate(value)
            case {"entity": "place"}:
                return PlaceRecord.model_validate(value)
            case {"entity": "list"}:
                return ListRecord.model_validate(value)
            case {"entity": "photo"}:
                return PhotoRecord.model_validate(value)
            case _:
                return InvalidResult(reason="entity: Input should be 'place', 'list' or 'photo'")
    except ValidationError as error:
        return InvalidResult(reason=describe_validation_error(error))


def get_key(record: JournalRecord) -> RecordKey:
    return record.entity, record.id


def get_version(record: JournalRecord) -> str:
    """Timestamps have a fixed width, so they sort as strings."""
    return "" if isinstance(record, PhotoRecord) else record.updated_at


def select_latest(records: Iterable[JournalRecord]) -> dict[RecordKey, JournalRecord]:
    """Keep one record per key, because an upsert cannot change a row twice."""
    latest: dict[RecordKey, JournalRecord] = {}
    for record in records:
        key = get_key(record)
        if key not in latest or get_version(record) > get_version(latest[key]):
            latest[key] = record
    return latest


def upsert_records(journal_id: UUID, records: list[JournalRecord]) -> set[RecordKey]:
    """Return the keys of the records that were written."""
    parameters = {
        "journal_id": journal_id,
        "previous_change_number": reserve_change_numbers(journal_id, len(records)),
        "batch": BATCH_ADAPTER.dump_json(records).decode(),
    }
    return {(entity, id_) for entity, id_ in db.session.execute(UPSERT_BATCH, parameters).all()}


def load_records(journal_id: UUID, keys: set[RecordKey]) -> dict[RecordKey, JournalRecord]:
    if not keys:
        return {}
    payloads = db.session.scalars(
        select(SyncRecord.payload).where(
            SyncRecord.journal_id == journal_id, SyncRecord.id.in_([UUID(id_) for _, id_ in keys])
        )
    )
    records = map(RECORD_ADAPTER.validate_json, payloads)
    return {get_key(record): record for record in records if get_key(record) in keys}


def restart_photo_retention(journal_id: UUID, keys: Iterable[RecordKey]) -> None:
    """A photo that is pushed again is in use, even if its place is in a later batch."""
    photo_ids = [UUID(id_) for entity, id_ in keys if entity == "photo"]
    if photo_ids:
        db.session.execute(
            update(Photo)
            .where(Photo.journal_id == journal_id, Photo.id.in_(photo_ids))
            .where(Photo.unreferenced_since.is_not(None))
            .values(unreferenced_since=None)
        )


def push_records(journal_id: UUID, values: Sequence[object]) -> list[PushResult]:
    """Write the batch and return a result for each value, in order. The caller commits."""
    parsed = [parse_record(value) for value in values]
    latest = select_latest(item for item in parsed if not isinstance(item, InvalidResult))
    written_keys = upsert_records(journal_id, list(latest.values()))
    stale_keys = latest.keys() - written_keys
    restart_photo_retention(journal_id, stale_keys)
    stored = latest | load_records(journal_id, stale_keys)

    def get_result(item: JournalRecord | InvalidResult) -> PushResult:
        if isinstance(item, InvalidResult):
            return item
        stored_record = stored[get_key(item)]
        return ACCEPTED if stored_record is item else StaleResult(record=stored_record)

    return [get_result(item) for item in parsed]
