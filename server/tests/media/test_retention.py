from datetime import timedelta

import pytest

from roamink.media.retention import purge_unreferenced_photos
from tests.support.database import execute_sql
from tests.support.images import create_image
from tests.support.records import create_place, create_tombstone


@pytest.fixture
def advance_days(database_url):
    """Return a function that runs the job, moves the clock forward and runs it again."""

    def advance_days(day_count):
        purge_unreferenced_photos.delay()
        execute_sql(
            database_url,
            "UPDATE sync_records SET unreferenced_since = unreferenced_since - %s",
            timedelta(days=day_count),
        )
        purge_unreferenced_photos.delay()

    return advance_days


def is_stored(device, uploaded_photo):
    has_record = uploaded_photo in device.pull_all()
    assert (device.download(uploaded_photo).status_code == 200) == has_record
    return has_record


def test_keeps_a_photo_of_a_live_place(device, uploaded_photo, advance_days):
    device.push(create_place(photoId=uploaded_photo["id"]))

    advance_days(365)

    assert is_stored(device, uploaded_photo)


@pytest.mark.parametrize(("day_count", "expected_is_stored"), [(29, True), (31, False)])
def test_keeps_a_photo_of_a_deleted_place_for_30_days(
    device, uploaded_photo, advance_days, day_count, expected_is_stored
):
    place = create_place(photoId=uploaded_photo["id"])
    device.push(place)
    device.push(create_tombstone(place))

    advance_days(day_count)

    assert is_stored(device, uploaded_photo) is expected_is_stored


def test_new_reference_cancels_the_purge(device, uploaded_photo, advance_days):
    advance_days(29)
    device.push(create_place(photoId=uploaded_photo["id"]))

    advance_days(2)

    assert is_stored(device, uploaded_photo)


def test_pushing_the_photo_again_restarts_the_period(device, uploaded_photo, advance_days):
    advance_days(29)
    device.push(uploaded_photo)

    advance_days(2)

    assert is_stored(device, uploaded_photo)


def test_counts_references_per_journal(device, create_device, uploaded_photo, advance_days):
    foreign_device = create_device("ben")
    foreign_device.push(uploaded_photo, create_place(photoId=uploaded_photo["id"]))
    foreign_device.upload(uploaded_photo, create_image())

    advance_days(31)

    assert (is_stored(device, uploaded_photo), is_stored(foreign_device, uploaded_photo)) == (
        False,
        True,
    )
