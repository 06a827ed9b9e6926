from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import SQLColumnExpression, select

from plenum.extensions import db
from plenum.models import Photo
from plenum.photos.files import PHOTO_DIRECTORY_KEY, build_photo_key
from plenum.photos.images import THUMBNAIL_SIZE, downscale_photo
from plenum.photos.schemas import PhotoSize
from plenum.storage import delete_file, get_file_path, list_file_keys, write_file

# A newer file may be the temporary file of a write in progress.
MIN_ORPHAN_AGE = timedelta(days=1)
PHOTO_BATCH_SIZE = 1000


@shared_task
def create_thumbnail(photo_id: str) -> None:
    photo = db.session.get_one(Photo, UUID(photo_id))
    path = get_file_path(build_photo_key(photo, PhotoSize.FULL))
    write_file(build_photo_key(photo, PhotoSize.THUMBNAIL), downscale_photo(path, THUMBNAIL_SIZE))


@shared_task
def queue_missing_thumbnails() -> None:
    """Catches up on the photos that were uploaded while Redis was down."""
    for photo in stream_photos(Photo.uploaded):
        if not get_file_path(build_photo_key(photo, PhotoSize.THUMBNAIL)).exists():
            create_thumbnail.delay(str(photo.id))


@shared_task
def delete_orphaned_files() -> None:
    """Delete temporary files of interrupted writes, and files that have no Photo row.

    The file of a photo that is not marked uploaded stays: a retry may replace it at any moment.
    """
    orphaned_keys = set(list_file_keys(PHOTO_DIRECTORY_KEY, datetime.now(UTC) - MIN_ORPHAN_AGE))
    for photo in stream_photos():
        orphaned_keys -= {build_photo_key(photo, size) for size in PhotoSize}
    for key in orphaned_keys:
        delete_file(key)


def stream_photos(*conditions: SQLColumnExpression[bool]) -> Iterable[Photo]:
    query = select(Photo).where(*conditions).execution_options(yield_per=PHOTO_BATCH_SIZE)
    return db.session.scalars(query)
