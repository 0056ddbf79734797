"""Where photo bytes live. Keys are built by the server from UUIDs, never from client text."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Protocol
from uuid import uuid4

from finegram.settings import PhotoSettings


class PhotoStoreError(Exception):
    pass


class PhotoStore(Protocol):
    """Both methods raise `PhotoStoreError` when the storage fails."""

    def write_photo(self, key: str, content: bytes) -> None: ...

    def read_photo(self, key: str) -> bytes: ...


@contextmanager
def convert_storage_errors(key: str, *error_types: type[Exception]) -> Iterator[None]:
    try:
        yield
    except error_types as error:
        raise PhotoStoreError(f"access to photo key {key} failed: {error}") from error


class DiskPhotoStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_photo(self, key: str, content: bytes) -> None:
        path = self.directory / key
        temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
        with convert_storage_errors(key, OSError):
            path.parent.mkdir(parents=True, exist_ok=True)
            temporary_path.write_bytes(content)
            temporary_path.replace(path)

    def read_photo(self, key: str) -> bytes:
        with convert_storage_errors(key, OSError):
            return (self.directory / key).read_bytes()


class S3PhotoStore:
    """Credentials, region and endpoint come from the standard AWS environment variables."""

    def __init__(self, bucket: str) -> None:
        # Imported here so that a worker that stores on disk does not pay boto3's memory.
        import boto3
        from botocore.exceptions import BotoCoreError, ClientError

        self.client = boto3.client("s3")
        self.bucket = bucket
        self.error_types = (BotoCoreError, ClientError)

    def write_photo(self, key: str, content: bytes) -> None:
        with convert_storage_errors(key, *self.error_types):
            self.client.put_object(
                Bucket=self.bucket, Key=key, Body=content, ContentType="image/jpeg"
            )

    def read_photo(self, key: str) -> bytes:
        with convert_storage_errors(key, *self.error_types):
            return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()


def create_photo_store(settings: PhotoSettings) -> PhotoStore:
    if settings.photo_directory is not None:
        return DiskPhotoStore(settings.photo_directory)
    return S3PhotoStore(str(settings.photo_s3_bucket))
