from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, text

from roamink.database import db
from roamink.models import Journal
from roamink.sync.pull import read_page
from roamink.sync.schemas import PullResponse
from tests.support.database import execute_sql
from tests.support.device import Device
from tests.support.records import LATER, create_list, create_photo, create_place

READ_ROW_COUNT = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables"
    " WHERE relname = 'sync_records'"
)


def request_pull(device, since):
    return device.request("GET", "/sync/pull", query_string={"since": since})


def test_page_matches_the_response_schema(device):
    device.push(create_place(), create_list(), create_photo())

    page = device.pull_page()

    assert PullResponse.model_validate(page).model_dump() == page


def test_pages_return_every_record_once_in_change_order(device):
    places = [create_place() for _ in range(5)]
    device.push(*places)

    assert device.pull_changes(limit=2)[0] == places


@pytest.mark.parametrize(("limit", "expected_has_more"), [(1, True), (2, False)])
def test_reports_whether_more_records_follow(device, limit, expected_has_more):
    device.push(create_place(), create_place())

    assert device.pull_page(limit=limit)["hasMore"] is expected_has_more


def test_returns_only_records_that_changed_after_the_tag(device):
    place = create_place()
    device.push(place, create_place())
    change_tag = device.pull_page()["changeTag"]
    edited = place | {"updatedAt": LATER}

    device.push(edited)

    assert device.pull_page(change_tag)["records"] == [edited]


def test_tag_of_an_empty_journal_finds_its_first_record(device):
    change_tag, place = device.pull_page()["changeTag"], create_place()

    device.push(place)

    assert device.pull_page(change_tag)["records"] == [place]


def test_page_of_a_new_journal_reads_only_its_own_rows(app, device):
    for _ in range(4):
        device.push(*[create_place() for _ in range(500)])

    with app.app_context():
        previous_row_count = db.session.scalar(READ_ROW_COUNT)
        read_page(db.session.scalar(select(Journal.id)), since="", limit=500)

        assert db.session.scalar(READ_ROW_COUNT) - previous_row_count == 501


def test_responds_410_to_a_tag_ahead_of_the_counter(device, database_url):
    device.push(create_place())
    change_tag = device.pull_page()["changeTag"]
    execute_sql(database_url, "UPDATE journals SET change_counter = 0")

    assert request_pull(device, change_tag).status_code == 410


def test_responds_410_to_a_tag_of_a_deleted_journal(device, create_device):
    change_tag = device.pull_page()["changeTag"]
    device.request("DELETE", "/sync/journal")

    assert request_pull(create_device(), change_tag).status_code == 410


def test_responds_410_to_a_malformed_tag(device):
    assert request_pull(device, "42").json["code"] == "change_tag_expired"


def test_epoch_rotation_invalidates_earlier_tags(app, device):
    change_tag = device.pull_page()["changeTag"]

    result = app.test_cli_runner().invoke(args=["sync", "rotate-epochs"])

    assert result.exit_code == 0
    assert request_pull(device, change_tag).status_code == 410


def test_skips_nothing_during_concurrent_pushes(app, device):
    # Mixed sizes make a small batch finish before a large one that started earlier.
    batches = [[create_place() for _ in range(size)] for size in [200, 1, 1, 1] * 15]
    pulled, change_tag = [], ""

    with ThreadPoolExecutor(6) as pool:
        pushes = [
            pool.submit(Device(app.test_client(), device.token).push, *batch) for batch in batches
        ]
        is_finished = False
        while not is_finished:
            is_finished = all(push.done() for push in pushes)
            records, change_tag = device.pull_changes(change_tag)
            pulled += records

    expected_ids = [place["id"] for batch in batches for place in batch]
    assert sorted(record["id"] for record in pulled) == sorted(expected_ids)
