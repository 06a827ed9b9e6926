"""Where the files of a photo are kept."""

from pathlib import Path

from plenum.models import Photo
from plenum.photos.schemas import PhotoSize
from plenum.storage import get_file_path

PHOTO_DIRECTORY_KEY = "photos"


def build_photo_key(photo: Photo, size: PhotoSize) -> str:
    return f"{PHOTO_DIRECTORY_KEY}/{photo.project_id}/{photo.id}.{size}.jpg"


def get_photo_path(photo: Photo, size: PhotoSize) -> Path:
    """photo must be uploaded. Until its thumbnail exists, the full image stands in."""
    path = get_file_path(build_photo_key(photo, size))
    return path if path.exists() else get_file_path(build_photo_key(photo, PhotoSize.FULL))
