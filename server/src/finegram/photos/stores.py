"""Where photo bytes live. Keys are built by the server from UUIDs, never from client text."""

from pathlib import Path
from typing import Protocol
from uuid import uuid4

from finegram.settings import PhotoSettings


class PhotoStore(Protocol):
    def write_photo(self, key: str, content: bytes) -> None: ...

    def read_photo(self, key: str) -> bytes: ...


class DiskPhotoStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def write_photo(self, key: str, content: bytes) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
        temporary_path.write_bytes(content)
        temporary_path.replace(path)

    def read_photo(self, key: str) -> bytes:
        return (self.directory / key).read_bytes()


class S3PhotoStore:
    """Credentials, region and endpoint come from the standard AWS environment variables."""

    def __init__(self, bucket: str) -> None:
        # Imported here so that a worker that stores on disk does not pay boto3's memory.
        import boto3

        self.client = boto3.client("s3")
        self.bucket = bucket

    def write_photo(self, key: str, content: bytes) -> None:
        self.client.put_object(Bucket=self.bucket, Key=key, Body=content, ContentType="image/jpeg")

    def read_photo(self, key: str) -> bytes:
        return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()


def create_photo_store(settings: PhotoSettings) -> PhotoStore:
    if settings.photo_directory is not None:
        return DiskPhotoStore(settings.photo_directory)
    return S3PhotoStore(str(settings.photo_s3_bucket))
