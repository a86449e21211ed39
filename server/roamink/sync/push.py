from collections.abc import Iterable, Sequence
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_json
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
ACCEPTED = AcceptedResult()

# Each column arrives as one text of a value per line, in which an empty line is NULL. PostgreSQL
# splits that several times faster than it extracts the columns from a JSON array.
# A photo has no updated_at, so the comparison is never true and a stored photo never changes.
UPSERT_BATCH = text("""
    INSERT INTO sync_records AS stored
        (journal_id, id, entity, change_number, updated_at, photo_id, payload)
    SELECT :journal_id, CAST(id AS uuid), entity, :previous_change_number + position,
        CAST(updated_at AS timestamptz), CAST(photo_id AS uuid), payload
    FROM unnest(
        string_to_array(:ids, chr(10)), string_to_array(:entities, chr(10)),
        string_to_array(:versions, chr(10), ''), string_to_array(:photo_ids, chr(10), ''),
        string_to_array(:payloads, chr(10))
    ) WITH ORDINALITY AS batch (id, entity, updated_at, photo_id, payload, position)
    ON CONFLICT (journal_id, id, entity) DO UPDATE
    SET change_number = excluded.change_number, updated_at = excluded.updated_at,
        photo_id = excluded.photo_id, payload = excluded.payload
    WHERE excluded.updated_at > stored.updated_at
    RETURNING change_number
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


def get_photo_id(record: JournalRecord) -> str:
    return (record.photo_id or "") if isinstance(record, PlaceRecord) else ""


def select_latest(records: Iterable[JournalRecord]) -> dict[RecordKey, JournalRecord]:
    """Keep one record per key, because an upsert cannot change a row twice."""
    latest: dict[RecordKey, JournalRecord] = {}
    for record in records:
        key = get_key(record)
        if key not in latest or get_version(record) > get_version(latest[key]):
            latest[key] = record
    return latest


def upsert_records(journal_id: UUID, records: list[JournalRecord]) -> set[RecordKey]:
    """Return the keys of the records that were stale, and so not written."""
    previous_change_number = reserve_change_numbers(journal_id, len(records))
    parameters = {
        "journal_id": journal_id,
        "previous_change_number": previous_change_number,
        "ids": "\n".join(record.id for record in records),
        "entities": "\n".join(record.entity for record in records),
        "versions": "\n".join(map(get_version, records)),
        "photo_ids": "\n".join(map(get_photo_id, records)),
        "payloads": b"\n".join(map(to_json, records)).decode(),
    }
    written_numbers = set(db.session.scalars(UPSERT_BATCH, parameters).all())
    numbered_records = enumerate(records, start=previous_change_number + 1)
    return {get_key(record) for number, record in numbered_records if number not in written_numbers}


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
    stale_keys = upsert_records(journal_id, list(latest.values()))
    restart_photo_retention(journal_id, stale_keys)
    stored = latest | load_records(journal_id, stale_keys)

    def get_result(item: JournalRecord | InvalidResult) -> PushResult:
        if isinstance(item, InvalidResult):
            return item
        stored_record = stored[get_key(item)]
        return ACCEPTED if stored_record is item else StaleResult(record=stored_record)

    return [get_result(item) for item in parsed]
