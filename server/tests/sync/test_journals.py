from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.database import execute_sql
from tests.support.device import Device
from tests.support.images import create_image
from tests.support.records import EPOCH, LATER, create_place


@pytest.fixture
def foreign_device(create_device):
    return create_device("ben")


def test_cannot_pull_records_of_another_journal(device, foreign_device):
    device.push(create_place())

    assert foreign_device.pull_all() == []


def test_cannot_overwrite_a_record_of_another_journal(device, foreign_device):
    place = create_place()
    device.push(place)

    foreign_device.push(place | {"title": "Foreign", "updatedAt": LATER})

    assert device.pull_all() == [place]


def test_stale_result_holds_the_callers_own_record(device, foreign_device):
    place = create_place()
    device.push(place)
    foreign_device.push(place | {"title": "Foreign"})
    older = place | {"updatedAt": EPOCH}

    assert device.push(older)[0]["record"] == place
    assert foreign_device.push(older)[0]["record"]["title"] == "Foreign"


def test_cannot_use_a_change_tag_of_another_journal(device, foreign_device):
    change_tag = device.pull_page()["changeTag"]

    assert foreign_device.request("GET", f"/sync/pull?since={change_tag}").status_code == 410


def test_cannot_download_a_thumbnail_of_another_journal(uploaded_photo, foreign_device):
    foreign_device.push(uploaded_photo)

    assert foreign_device.download(uploaded_photo).status_code == 404


def test_cannot_overwrite_a_thumbnail_of_another_journal(device, uploaded_photo, foreign_device):
    thumbnail = device.download(uploaded_photo).data
    foreign_device.push(uploaded_photo)

    assert foreign_device.upload(uploaded_photo, create_image(color="red")).status_code == 204
    assert device.download(uploaded_photo).data == thumbnail


def test_deletion_removes_rows_installs_and_thumbnails(
    device, create_device, uploaded_photo, settings, database_url
):
    create_device()

    assert device.request("DELETE", "/sync/journal").status_code == 204

    for table_name in ("journals", "installs", "sync_records"):
        assert execute_sql(database_url, f"TABLE {table_name}") == []
    assert list(settings.media_directory.iterdir()) == []


def test_deletion_during_pushes_leaves_no_record(app, device, database_url):
    def push_batch(_index):
        body = {"records": [create_place() for _ in range(100)]}
        Device(app.test_client(), device.token).request("POST", "/sync/push", json=body)

    with ThreadPoolExecutor(4) as pool:
        pushes = pool.map(push_batch, range(20))
        next(pushes)
        device.request("DELETE", "/sync/journal")
        list(pushes)

    assert execute_sql(database_url, "TABLE sync_records") == []


def test_deletion_leaves_other_journals_intact(device, uploaded_photo, foreign_device):
    foreign_device.push(uploaded_photo)

    foreign_device.request("DELETE", "/sync/journal")

    assert (device.pull_all(), device.download(uploaded_photo).status_code) == (
        [uploaded_photo],
        200,
    )
