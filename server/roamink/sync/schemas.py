from typing import Annotated, Literal

from pydantic import ConfigDict, Field, SkipValidation
from typing_extensions import TypeAliasType

from roamink.schemas import ApiModel, CalendarDate, Text, Timestamp, Uuid

MAX_PUSH_RECORDS = 500
MAX_PULL_RECORDS = 2000

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class RecordModel(ApiModel):
    model_config = ConfigDict(strict=True, validate_by_name=False)


class PlaceRecord(RecordModel):
    entity: Literal["place"]
    id: Uuid
    title: Text = Field(min_length=1, max_length=120)
    latitude: Latitude
    longitude: Longitude
    address: Annotated[Text, Field(max_length=500)] | None
    city: Annotated[Text, Field(max_length=200)] | None
    country_code: Annotated[str, Field(pattern=r"^[A-Z]{2}$")] | None
    notes: Text = Field(max_length=5000)
    visited_at: CalendarDate
    list_ids: list[Uuid] = Field(max_length=1000)
    photo_id: Uuid | None
    source: Literal["manual", "photo", "legacy"]
    geocode_state: Literal["pending", "done", "failed"]
    created_at: Timestamp
    updated_at: Timestamp
    deleted_at: None


class ListRecord(RecordModel):
    entity: Literal["list"]
    id: Uuid
    name: Text = Field(min_length=1, max_length=40)
    color: str = Field(pattern=r"^#[0-9A-Fa-f]{6}$")
    built_in: bool
    sort_order: int = Field(ge=-(2**31), lt=2**31)
    updated_at: Timestamp
    deleted_at: None


class PhotoRecord(RecordModel):
    """Immutable: the first version pushed is kept."""

    entity: Literal["photo"]
    id: Uuid
    taken_at: Timestamp | None
    latitude: Latitude | None
    longitude: Longitude | None


class Tombstone(RecordModel):
    """A deleted place or list. Any other field that is pushed with it is discarded."""

    entity: Literal["place", "list"]
    id: Uuid
    updated_at: Timestamp
    deleted_at: Timestamp


JournalRecord = TypeAliasType("JournalRecord", PlaceRecord | ListRecord | PhotoRecord | Tombstone)


class PushRequest(ApiModel):
    # Validated one at a time, so that an invalid record does not reject the others.
    records: list[SkipValidation[JournalRecord]] = Field(max_length=MAX_PUSH_RECORDS)


class AcceptedResult(ApiModel):
    """The record was stored."""

    status: Literal["accepted"] = "accepted"


class StaleResult(ApiModel):
    """The server keeps its own record, whose updatedAt is equal or later."""

    status: Literal["stale"] = "stale"
    record: JournalRecord


class InvalidResult(ApiModel):
    """The record violates its schema and was not stored."""

    status: Literal["invalid"] = "invalid"
    reason: str


PushResult = TypeAliasType("PushResult", AcceptedResult | StaleResult | InvalidResult)


class PushResponse(ApiModel):
    results: list[PushResult] = Field(description="results[i] belongs to records[i].")


class PullQuery(ApiModel):
    since: str = Field(
        default="", max_length=128, description="The previous page's changeTag. Omit it to start."
    )
    limit: int = Field(default=500, ge=1, le=MAX_PULL_RECORDS)


class PullResponse(ApiModel):
    records: list[JournalRecord]
    change_tag: str = Field(description="Opaque. Send it as since in the next pull.")
    has_more: bool
