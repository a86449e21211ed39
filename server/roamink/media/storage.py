import os
import shutil
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Protocol
from uuid import UUID

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from flask import Flask, current_app

from roamink.errors import ApiError, ErrorCode
from roamink.settings import Settings


class ThumbnailStorage(Protocol):
    def write(self, journal_id: UUID, photo_id: UUID, jpeg: bytes) -> None: ...
    def read(self, journal_id: UUID, photo_id: UUID) -> bytes | None: ...
    def delete(self, journal_id: UUID, photo_id: UUID) -> None: ...
    def delete_journal(self, journal_id: UUID) -> None: ...


def get_object_key(journal_id: UUID, photo_id: UUID) -> str:
    return f"{journal_id}/{photo_id}.jpg"


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "Media storage is unavailable.") from error


class DirectoryStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    @translate_storage_errors()
    def write(self, journal_id: UUID, photo_id: UUID, jpeg: bytes) -> None:
        path = self.root_directory / get_object_key(journal_id, photo_id)
        path.parent.mkdir(parents=True, exist_ok=True)
        # The rename is atomic, so a reader never gets a partial file.
        with tempfile.TemporaryDirectory(dir=path.parent) as temporary_directory:
            temporary_path = Path(temporary_directory) / path.name
            with temporary_path.open("wb") as file:
                file.write(jpeg)
                file.flush()
                os.fsync(file.fileno())
            temporary_path.replace(path)

    @translate_storage_errors()
    def read(self, journal_id: UUID, photo_id: UUID) -> bytes | None:
        try:
            return (self.root_directory / get_object_key(journal_id, photo_id)).read_bytes()
        except FileNotFoundError:
            return None

    @translate_storage_errors()
    def delete(self, journal_id: UUID, photo_id: UUID) -> None:
        (self.root_directory / get_object_key(journal_id, photo_id)).unlink(missing_ok=True)

    @translate_storage_errors()
    def delete_journal(self, journal_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.root_directory / str(journal_id))


class S3Storage:
    def __init__(self, bucket_name: str, endpoint_url: str | None = None) -> None:
        config = Config(connect_timeout=5, read_timeout=15, retries={"mode": "standard"})
        self.bucket_name = bucket_name
        self.client = boto3.client("s3", endpoint_url=endpoint_url, config=config)

    @translate_storage_errors()
    def write(self, journal_id: UUID, photo_id: UUID, jpeg: bytes) -> None:
        key = get_object_key(journal_id, photo_id)
        self.client.put_object(
            Bucket=self.bucket_name, Key=key, Body=jpeg, ContentType="image/jpeg"
        )

    @translate_storage_errors()
    def read(self, journal_id: UUID, photo_id: UUID) -> bytes | None:
        key = get_object_key(journal_id, photo_id)
        try:
            return self.client.get_object(Bucket=self.bucket_name, Key=key)["Body"].read()
        except self.client.exceptions.NoSuchKey:
            return None

    @translate_storage_errors()
    def delete(self, journal_id: UUID, photo_id: UUID) -> None:
        self.client.delete_object(Bucket=self.bucket_name, Key=get_object_key(journal_id, photo_id))

    @translate_storage_errors()
    def delete_journal(self, journal_id: UUID) -> None:
        paginator = self.client.get_paginator("list_objects_v2")
        for page in paginator.paginate(Bucket=self.bucket_name, Prefix=f"{journal_id}/"):
            if "Contents" not in page:
                continue
            result = self.client.delete_objects(
                Bucket=self.bucket_name,
                Delete={"Objects": [{"Key": item["Key"]} for item in page["Contents"]]},
            )
            if result.get("Errors"):
                raise OSError(f"S3 did not delete {len(result['Errors'])} objects")


def init_storage(app: Flask, settings: Settings) -> None:
    app.extensions["thumbnail_storage"] = (
        S3Storage(settings.s3_bucket, settings.s3_endpoint_url)
        if settings.s3_bucket
        else DirectoryStorage(settings.media_directory)
    )


def get_storage() -> ThumbnailStorage:
    storage: ThumbnailStorage = current_app.extensions["thumbnail_storage"]
    return storage
