from io import BytesIO

import boto3
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from moto import mock_aws
from PIL import ExifTags, Image

from finegram.photos.stores import DiskPhotoStore, create_photo_store
from finegram.settings import PhotoSettings
from tests.support import api
from tests.support.api import generate_id, get_error
from tests.support.builders import encode_image, upload_photo
from tests.support.servers import create_server

BUCKET = "test-photos"
ROTATE_90_CLOCKWISE = 6


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "Test camera"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (19.0, 4.0, 0.0),
    }
    return exif


def download_photo(user, photo_id, size="full"):
    response = user.send_request("GET", f"/photos/{photo_id}", params={"size": size})
    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")
    return Image.open(BytesIO(response.content))


@pytest.fixture
def s3_owner(server, tmp_path, monkeypatch):
    # Explicit credentials keep boto3 from looking for real ones.
    for name in ("AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"):
        monkeypatch.setenv(name, "testing")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    monkeypatch.setenv("AWS_IGNORE_CONFIGURED_ENDPOINT_URLS", "true")
    with mock_aws():
        store = create_photo_store(PhotoSettings(photo_directory=None, photo_s3_bucket=BUCKET))
        with create_server(server.database_url, tmp_path, photo_store=store) as s3_server:
            yield api.create_business(s3_server)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_stored_downsized_with_a_thumbnail(owner, image_format):
    photo_id = upload_photo(owner, encode_image((2000, 500), image_format)).json()["id"]

    sizes = [download_photo(owner, photo_id, size).size for size in ("full", "thumbnail")]

    assert sizes == [(1600, 400), (240, 60)]


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_photo_is_turned_upright_and_loses_its_location(owner, size):
    content = encode_image((40, 20), exif=build_exif())
    assert Image.open(BytesIO(content)).getexif().get_ifd(ExifTags.IFD.GPSInfo)

    image = download_photo(owner, upload_photo(owner, content).json()["id"], size)

    assert (image.size, dict(image.getexif())) == ((20, 40), {})


def test_transparency_becomes_white(owner):
    photo_id = upload_photo(owner, encode_image(image_format="PNG", mode="RGBA")).json()["id"]

    assert download_photo(owner, photo_id).getpixel((0, 0)) == (255, 255, 255)


def test_repeated_upload_returns_the_same_key_and_keeps_the_first_bytes(owner):
    first = upload_photo(owner, encode_image((40, 20))).json()

    second = upload_photo(owner, encode_image((10, 10)), first["id"]).json()

    assert second == first
    assert download_photo(owner, first["id"]).size == (40, 20)


def test_another_business_cannot_overwrite_a_photo(server, owner):
    photo_id = upload_photo(owner, encode_image((40, 20))).json()["id"]

    upload_photo(api.create_business(server), encode_image((10, 10)), photo_id)

    assert download_photo(owner, photo_id).size == (40, 20)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image(image_format="GIF"), encode_image((400, 400))[:1000]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_file_that_is_not_a_supported_image_is_refused(owner, content):
    photo_id = generate_id()

    assert get_error(upload_photo(owner, content, photo_id)) == (422, "invalid_image")
    assert owner.send_request("GET", f"/photos/{photo_id}").status_code == 404


@pytest.mark.filterwarnings("ignore::UserWarning:PIL", "ignore::RuntimeWarning:PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_corrupt_image_never_gets_a_500(owner, image_format):
    original = encode_image(image_format=image_format, exif=build_exif())

    @settings(max_examples=settings().max_examples * 4)
    @given(
        st.dictionaries(
            st.integers(0, min(len(original) - 1, 200)), st.integers(0, 255), max_size=3
        )
    )
    def check_upload(byte_by_offset):
        content = bytes(byte_by_offset.get(offset, byte) for offset, byte in enumerate(original))
        assert upload_photo(owner, content).status_code in (200, 413, 422)

    check_upload()


def test_disk_failure_is_a_503_and_a_retry_stores_the_photo(server, tmp_path):
    blocked_path, photo_id = tmp_path / "photos", generate_id()
    blocked_path.write_text("a file where the directory belongs")
    store = DiskPhotoStore(blocked_path)

    with create_server(server.database_url, tmp_path, photo_store=store) as disk_server:
        owner = api.create_business(disk_server)
        assert get_error(upload_photo(owner, encode_image(), photo_id)) == (503, "unavailable")
        blocked_path.unlink()
        upload_photo(owner, encode_image(), photo_id)

        assert download_photo(owner, photo_id).size == (40, 20)


def test_s3_store_holds_both_sizes_under_the_remote_key(s3_owner):
    client = boto3.client("s3")
    client.create_bucket(Bucket=BUCKET)

    photo = upload_photo(s3_owner, encode_image()).json()

    keys = [entry["Key"] for entry in client.list_objects_v2(Bucket=BUCKET)["Contents"]]
    assert keys == [f"{photo['remoteKey']}/full.jpg", f"{photo['remoteKey']}/thumbnail.jpg"]
    assert download_photo(s3_owner, photo["id"]).size == (40, 20)


def test_missing_s3_bucket_is_a_503(s3_owner):
    assert get_error(upload_photo(s3_owner, encode_image())) == (503, "unavailable")
