from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.images import create_image
from tests.support.records import create_photo


@pytest.fixture
def photo(device):
    photo = create_photo()
    device.push(photo)
    return photo


def upload_and_open(device, photo, image_bytes):
    assert device.upload(photo, image_bytes).status_code == 204
    return Image.open(BytesIO(device.download(photo).data))


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "L"), ("PNG", "RGBA"), ("WEBP", "RGB")]
)
def test_stores_a_jpeg(device, photo, image_format, mode):
    image_bytes = create_image(image_format=image_format, mode=mode)

    assert upload_and_open(device, photo, image_bytes).format == "JPEG"


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2048, 1024), (512, 256)), ((64, 48), (64, 48)), ((1, 4000), (1, 512))],
)
def test_bounds_the_long_side_to_512_pixels(device, photo, size, expected_size):
    assert upload_and_open(device, photo, create_image(size)).size == expected_size


def test_applies_the_exif_orientation(device, photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_open(device, photo, create_image((64, 48), exif=exif)).size == (48, 64)


def test_strips_metadata(device, photo):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"private"}
    image_bytes = create_image(exif=exif, comment="private", xmp=b"private")
    assert image_bytes.count(b"private") == 3

    assert device.upload(photo, image_bytes).status_code == 204

    assert b"private" not in device.download(photo).data


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"<svg/>",
        create_image(image_format="GIF"),
        create_image((512, 512))[:-1000],
        create_image((4097, 4096), "PNG", mode="1", color=0),
        create_image((14_000, 14_000), "PNG", mode="1", color=0),
    ],
    ids=["empty", "svg", "gif", "truncated", "over the pixel cap", "over Pillow's pixel cap"],
)
def test_rejects_an_invalid_image(device, photo, body):
    response = device.upload(photo, body)

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")


def test_rejected_upload_keeps_the_stored_thumbnail(device, photo):
    device.upload(photo, create_image())

    device.upload(photo, b"invalid")

    assert device.download(photo).status_code == 200


def test_rejects_a_body_over_2_mebibytes(device, photo):
    assert device.upload(photo, bytes(2 * 1024 * 1024 + 1)).status_code == 413


def test_rejects_an_upload_before_its_photo_record(device):
    assert device.upload(create_photo(), create_image()).json["code"] == "photo_record_missing"


def test_responds_404_before_the_upload(device, photo):
    assert device.download(photo).status_code == 404


def test_responds_503_when_the_disk_write_fails(device, photo, settings):
    settings.media_directory.write_text("a file in place of the directory")

    assert device.upload(photo, create_image()).status_code == 503
