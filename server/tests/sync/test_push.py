import json

import pytest

from tests.support.records import (
    EARLIER,
    EPOCH,
    LATER,
    create_list,
    create_photo,
    create_place,
    create_tombstone,
)

ACCEPTED = {"status": "accepted"}


def create_stale_result(record):
    return {"status": "stale", "record": record}


@pytest.mark.parametrize(
    "record",
    [
        create_place(),
        create_place(title="🌍" * 120, notes="🌍" * 5000),
        create_place(notes="'); --\\u0000 \\ \"\r\n\x0b\u2028 %s :batch"),
        create_place(latitude=-90, longitude=180),
        create_place(latitude=0.0000001, address=None, city=None, countryCode=None, listIds=[]),
        create_place(updatedAt=EPOCH),
        create_place(updatedAt="0001-01-01T00:00:00.000Z"),
        create_place(updatedAt="9999-12-31T23:59:59.999Z"),
        create_list(),
        create_photo(takenAt=None, latitude=None, longitude=None),
        create_tombstone(create_place()),
    ],
)
def test_returns_an_accepted_record_unchanged(device, record):
    assert device.push(record) == [ACCEPTED]
    assert device.pull_all() == [record]


def test_replaces_a_record_that_is_one_millisecond_older(device):
    place = create_place()
    renamed = place | {"title": "Renamed", "updatedAt": LATER}
    device.push(place)

    assert device.push(renamed) == [ACCEPTED]
    assert device.pull_all() == [renamed]


@pytest.mark.parametrize("updated_at", [EARLIER, LATER])
def test_keeps_the_stored_record_unless_the_pushed_one_is_later(device, updated_at):
    place = create_place(updatedAt=LATER)
    device.push(place)

    results = device.push(place | {"title": "Renamed", "updatedAt": updated_at})

    assert results == [create_stale_result(place)]


def test_repeated_push_changes_nothing(device):
    records = [create_place(), create_list(), create_photo()]
    device.push(*records)
    change_tag = device.pull_page()["changeTag"]

    device.push(*records)

    assert device.pull_changes(change_tag) == ([], change_tag)


def test_photo_record_is_immutable(device):
    photo = create_photo()
    device.push(photo)

    assert device.push(photo | {"takenAt": LATER}) == [create_stale_result(photo)]


def test_deleted_record_keeps_only_its_id_and_timestamps(device):
    place = create_place()
    device.push(place)

    device.push(place | create_tombstone(place))

    assert device.pull_all() == [create_tombstone(place)]


def test_older_copy_does_not_revive_a_deleted_list(device):
    place_list = create_list()
    device.push(create_tombstone(place_list))

    assert device.push(place_list) == [create_stale_result(create_tombstone(place_list))]


def test_later_edit_revives_a_deleted_place(device):
    place = create_place(updatedAt=LATER)
    device.push(create_tombstone(place, EARLIER))

    assert device.push(place) == [ACCEPTED]


def test_seeded_list_does_not_undo_a_rename(device, create_device):
    seeded = create_list(builtIn=True, updatedAt=EPOCH)
    renamed = seeded | {"name": "Trips", "updatedAt": LATER}
    device.push(renamed)

    assert create_device().push(seeded) == [create_stale_result(renamed)]


def test_offline_rename_wins_over_a_geocode_that_was_pushed_first(device, create_device):
    place = create_place(address=None, geocodeState="pending")
    renamed = place | {"title": "Renamed", "updatedAt": "2026-05-01T10:00:01.000Z"}
    device.push(place | {"address": "Paris", "geocodeState": "done", "updatedAt": LATER})

    create_device().push(renamed)

    assert device.pull_all() == [renamed]


def test_discards_device_only_fields(device):
    photo = create_photo()

    device.push(photo | {"libraryAssetId": "42", "thumbnailPath": "thumbnails/42.jpg"})

    assert device.pull_all() == [photo]


def test_accepts_an_empty_batch(device):
    assert device.push() == []


def test_repeated_id_keeps_the_latest_copy(device):
    older = create_place()
    newer = older | {"updatedAt": LATER}

    results = device.push(older, newer, newer)

    assert results == [create_stale_result(newer), ACCEPTED, create_stale_result(newer)]


def test_one_id_can_belong_to_two_entities(device):
    photo = create_photo()
    place = create_place(id=photo["id"])
    device.push(photo)

    assert device.push(photo, place) == [create_stale_result(photo), ACCEPTED]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("entity", "trip"),
        ("id", "42"),
        ("id", "6038fd99-1129-4d4a-b276-08e7c17d6985\n"),
        ("title", ""),
        ("title", "a" * 121),
        ("title", "a\x00"),
        ("notes", "\ud83c"),
        ("address", "\x00"),
        ("latitude", 90.1),
        ("latitude", "48.8"),
        ("longitude", float("nan")),
        ("visitedAt", "2025-02-30"),
        ("updatedAt", "2026-05-01T10:00:00Z"),
        ("updatedAt", "0000-01-01T00:00:00.000Z"),
        ("deletedAt", "yesterday"),
    ],
    ids=lambda value: ascii(value)[:16],
)
def test_invalid_record_names_its_field_and_does_not_block_the_others(device, field, value):
    body = json.dumps({"records": [create_place(**{field: value}), create_place()]})

    response = device.request("POST", "/sync/push", data=body, content_type="application/json")

    invalid_result, valid_result = response.json["results"]
    assert invalid_result["reason"].startswith(f"{field}: ")
    assert valid_result == ACCEPTED


@pytest.mark.parametrize("value", [None, 1, "place", []])
def test_value_that_is_not_an_object_is_invalid(device, value):
    assert device.push(value)[0]["status"] == "invalid"


@pytest.mark.parametrize(("record_count", "expected_status"), [(500, 200), (501, 422)])
def test_limits_the_record_count(device, record_count, expected_status):
    records = [create_place(notes="🌍" * 5000) for _ in range(record_count)]

    response = device.request("POST", "/sync/push", json={"records": records})

    assert response.status_code == expected_status


def test_rejects_a_body_over_16_mebibytes(device):
    response = device.request("POST", "/sync/push", json={"records": ["a" * 16 * 1024 * 1024]})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b"\xff", b"[" * 100_000], ids=lambda body: repr(body[:2])
)
def test_rejects_a_malformed_body(device, body):
    response = device.request("POST", "/sync/push", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")
