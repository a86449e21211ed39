from typing import Any
from uuid import uuid4

Record = dict[str, Any]

EPOCH = "1970-01-01T00:00:00.000Z"
EARLIER = "2026-05-01T10:00:00.000Z"
LATER = "2026-05-01T10:00:00.001Z"


def create_place(**fields: Any) -> Record:
    return {
        "entity": "place",
        "id": str(uuid4()),
        "title": "Café de Flore",
        "latitude": 48.854123,
        "longitude": 2.332611,
        "address": "Paris, Île-de-France, France",
        "city": "Paris",
        "countryCode": "FR",
        "notes": "Hot chocolate on the terrace.",
        "visitedAt": "2025-12-03",
        "listIds": ["e049949d-5950-41da-956a-99fa53834417"],
        "photoId": None,
        "source": "manual",
        "geocodeState": "done",
        "createdAt": EARLIER,
        "updatedAt": EARLIER,
        "deletedAt": None,
    } | fields


def create_list(**fields: Any) -> Record:
    return {
        "entity": "list",
        "id": str(uuid4()),
        "name": "Travel",
        "color": "#2470CC",
        "builtIn": False,
        "sortOrder": 2,
        "updatedAt": EARLIER,
        "deletedAt": None,
    } | fields


def create_photo(**fields: Any) -> Record:
    return {
        "entity": "photo",
        "id": str(uuid4()),
        "takenAt": EARLIER,
        "latitude": 48.854123,
        "longitude": 2.332611,
    } | fields


def create_tombstone(record: Record, deleted_at: str = LATER) -> Record:
    return {
        "entity": record["entity"],
        "id": record["id"],
        "updatedAt": deleted_at,
        "deletedAt": deleted_at,
    }
