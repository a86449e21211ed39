from uuid import uuid4

import pytest
from moto import mock_aws

from roamink.media.storage import DirectoryStorage, S3Storage

JOURNAL_ID, OTHER_JOURNAL_ID, PHOTO_ID, OTHER_PHOTO_ID = (uuid4() for _ in range(4))


@pytest.fixture(params=["directory", "s3"])
def storage(request, tmp_path, monkeypatch):
    if request.param == "directory":
        yield DirectoryStorage(tmp_path)
        return
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_IGNORE_CONFIGURED_ENDPOINT_URLS", "true")
    with mock_aws():
        storage = S3Storage("thumbnails")
        storage.client.create_bucket(Bucket="thumbnails")
        yield storage


def test_reads_the_last_write(storage):
    storage.write(JOURNAL_ID, PHOTO_ID, b"first")
    storage.write(JOURNAL_ID, PHOTO_ID, b"second")

    assert storage.read(JOURNAL_ID, PHOTO_ID) == b"second"


def test_reads_none_from_another_journal(storage):
    storage.write(JOURNAL_ID, PHOTO_ID, b"jpeg")

    assert storage.read(OTHER_JOURNAL_ID, PHOTO_ID) is None


def test_deletes_one_photo(storage):
    storage.write(JOURNAL_ID, PHOTO_ID, b"deleted")
    storage.write(JOURNAL_ID, OTHER_PHOTO_ID, b"kept")

    storage.delete(JOURNAL_ID, PHOTO_ID)

    assert storage.read(JOURNAL_ID, PHOTO_ID) is None
    assert storage.read(JOURNAL_ID, OTHER_PHOTO_ID) == b"kept"


def test_deletes_one_journal(storage):
    storage.write(JOURNAL_ID, PHOTO_ID, b"deleted")
    storage.write(OTHER_JOURNAL_ID, PHOTO_ID, b"kept")

    storage.delete_journal(JOURNAL_ID)

    assert storage.read(JOURNAL_ID, PHOTO_ID) is None
    assert storage.read(OTHER_JOURNAL_ID, PHOTO_ID) == b"kept"


def test_deleting_what_is_absent_succeeds(storage):
    storage.delete(JOURNAL_ID, PHOTO_ID)
    storage.delete_journal(JOURNAL_ID)

    assert storage.read(JOURNAL_ID, PHOTO_ID) is None
