import os
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from plenum.models import Photo
from plenum.photos.files import build_photo_key
from plenum.photos.images import MAX_PHOTO_BYTES
from plenum.photos.schemas import PhotoSize
from plenum.photos.tasks import delete_orphaned_files, queue_missing_thumbnails
from plenum.storage import delete_file, get_file_path, write_file
from tests.support.sync import encode_image, get_error_code, push_response


@pytest.fixture
def photo(session, technician, node, step):
    response = push_response(technician, node, step, photo_ids=[uuid4()])
    return session.get(Photo, response.photo_ids[0])


@pytest.fixture
def uploaded_photo(device, photo):
    device.upload_photo(photo.id, encode_image((1600, 1200)))
    return photo


def download_image(device, photo, size="full"):
    with device.http.get(f"/photos/{photo.id}?size={size}") as response:
        return Image.open(BytesIO(response.data))


def build_exif(**tags):
    exif = Image.Exif()
    exif.update({ExifTags.Base[name]: value for name, value in tags.items()})
    return exif


def set_modification_time_to_epoch(key):
    os.utime(get_file_path(key), (0, 0))


def test_uploaded_photo_can_be_downloaded(device, uploaded_photo):
    assert download_image(device, uploaded_photo).size == (1600, 1200)


def test_thumbnail_is_scaled_down(device, uploaded_photo):
    assert download_image(device, uploaded_photo, "thumbnail").size == (480, 360)


def test_full_image_is_served_until_the_thumbnail_exists(device, uploaded_photo):
    delete_file(build_photo_key(uploaded_photo, PhotoSize.THUMBNAIL))

    assert download_image(device, uploaded_photo, "thumbnail").size == (1600, 1200)


def test_missing_thumbnail_is_created_on_schedule(device, uploaded_photo):
    delete_file(build_photo_key(uploaded_photo, PhotoSize.THUMBNAIL))

    queue_missing_thumbnails()

    assert download_image(device, uploaded_photo, "thumbnail").size == (480, 360)


def test_repeated_upload_keeps_the_first_file(device, uploaded_photo):
    response = device.upload_photo(uploaded_photo.id, encode_image((10, 10)))

    assert (response.status_code, download_image(device, uploaded_photo).width) == (200, 1600)


def test_upload_needs_a_revision_that_refers_to_it(device):
    assert device.upload_photo(uuid4()).status_code == 404


def test_photo_of_an_earlier_revision_is_accepted(technician, device, node, step, photo):
    push_response(technician, node, step, note="Photo removed")

    assert device.upload_photo(photo.id).status_code == 200


def test_upload_to_a_complete_project_is_accepted(device, project, photo):
    project.status = "complete"

    assert device.upload_photo(photo.id).status_code == 200


def test_scenario_9_photo_stays_awaited_after_a_failed_upload(device, photo):
    device.upload_photo(photo.id, encode_image()[:-100])

    assert (photo.uploaded, device.http.get(f"/photos/{photo.id}").status_code) == (False, 404)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_scenario_11_orientation_6_is_stored_upright(device, photo, size):
    sideways_image = Image.new("L", (80, 40), "black")
    sideways_image.paste("white", (0, 0, 40, 40))
    content = BytesIO()
    sideways_image.save(content, "JPEG", exif=build_exif(Orientation=6))

    device.upload_photo(photo.id, content.getvalue())

    image = download_image(device, photo, size)
    assert (image.size, image.getpixel((20, 10))) == ((40, 80), (255, 255, 255))


def test_orientation_is_applied_when_another_exif_tag_is_malformed(device, photo):
    exif = build_exif(Orientation=6, Make="ABC")
    # Gives the text of Make (0x010F) the tag number of XResolution (0x011A), a rational.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    device.upload_photo(photo.id, encode_image((64, 48), exif=malformed_exif))

    assert download_image(device, photo).size == (48, 64)


def test_truncated_orientation_tag_is_refused(device, photo):
    # Changes the type of Orientation (0x0112) from SHORT to RATIONAL, which needs more bytes.
    exif = build_exif(Orientation=6).tobytes().replace(b"\x01\x12\x00\x03", b"\x01\x12\x00\x05")

    response = device.upload_photo(photo.id, encode_image(exif=exif))

    assert get_error_code(response.json) == "invalid_photo"


def test_metadata_is_dropped(device, photo):
    device.upload_photo(photo.id, encode_image(exif=build_exif(Artist="Sam"), comment="Sam"))

    assert b"Sam" not in get_file_path(photo.remote_key).read_bytes()


def test_png_is_stored_as_jpeg(device, photo):
    device.upload_photo(photo.id, encode_image(image_format="PNG"))

    assert download_image(device, photo).format == "JPEG"


@pytest.mark.parametrize(
    "content",
    [b"", b"not an image", encode_image()[:-100], encode_image(image_format="TIFF")],
    ids=["empty", "text", "truncated", "tiff"],
)
def test_invalid_image_is_refused(device, photo, content):
    response = device.upload_photo(photo.id, content)

    assert (response.status_code, get_error_code(response.json)) == (422, "invalid_photo")


def test_pixel_limit_is_checked_from_the_header_alone(device, photo):
    header = encode_image((4097, 4096))[:1000]

    response = device.upload_photo(photo.id, header)

    assert (response.status_code, get_error_code(response.json)) == (413, "photo_too_large")


def test_upload_over_the_byte_limit_is_refused(device, photo):
    assert device.upload_photo(photo.id, bytes(MAX_PHOTO_BYTES + 1)).status_code == 413


def test_old_temporary_file_is_deleted(photo):
    key = f"photos/{photo.project_id}/interrupted.tmp"
    write_file(key, encode_image())
    set_modification_time_to_epoch(key)

    delete_orphaned_files()

    assert not get_file_path(key).exists()


def test_new_temporary_file_is_kept(photo):
    key = f"photos/{photo.project_id}/in-progress.tmp"
    write_file(key, encode_image())

    delete_orphaned_files()

    assert get_file_path(key).exists()


def test_photo_that_is_uploaded_again_during_the_cleanup_is_kept(device, photo, monkeypatch):
    key = build_photo_key(photo, PhotoSize.FULL)
    write_file(key, encode_image())
    set_modification_time_to_epoch(key)
    temporary_key = f"photos/{photo.project_id}/interrupted.tmp"
    write_file(temporary_key, b"")
    set_modification_time_to_epoch(temporary_key)

    def upload_and_delete_file(orphaned_key):
        device.upload_photo(photo.id)
        delete_file(orphaned_key)

    monkeypatch.setattr("plenum.photos.tasks.delete_file", upload_and_delete_file)

    delete_orphaned_files()

    assert download_image(device, photo).format == "JPEG"


@pytest.mark.parametrize("size", PhotoSize)
def test_old_file_of_an_uploaded_photo_is_kept(uploaded_photo, size):
    key = build_photo_key(uploaded_photo, size)
    set_modification_time_to_epoch(key)

    delete_orphaned_files()

    assert get_file_path(key).exists()
