from functools import partial
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from plenum.errors import ApiError, ErrorCode
from plenum.extensions import db
from plenum.live_updates.service import notify_project_changed
from plenum.models import Photo, Project, User
from plenum.photos.files import build_photo_key, get_photo_path
from plenum.photos.images import normalise_photo
from plenum.photos.schemas import PhotoSize, PhotoUpload
from plenum.photos.tasks import create_thumbnail
from plenum.projects.access import get_project
from plenum.storage import write_file
from plenum.sync.downloads import get_write_access
from plenum.transactions import run_after_commit


def store_photo(user: User, upload: PhotoUpload) -> None:
    """Accepted in any project status. The first file that is stored for an id stays."""
    photo = get_photo(user, upload.id)
    get_write_access(user, db.session.get_one(Project, photo.project_id), upload.device_id)
    if photo.uploaded:
        return
    content = normalise_photo(upload.file.stream)
    db.session.refresh(photo, with_for_update=True)
    if photo.uploaded:
        return
    photo.remote_key = build_photo_key(photo, PhotoSize.FULL)
    photo.uploaded = True
    write_file(photo.remote_key, content)
    run_after_commit(partial(create_thumbnail.delay, str(photo.id)))
    notify_project_changed(photo.project_id)


def get_download_path(user: User, photo_id: UUID, size: PhotoSize) -> Path:
    photo = get_photo(user, photo_id)
    get_project(user, photo.project_id)
    if not photo.uploaded:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"photo {photo_id} is not uploaded yet")
    return get_photo_path(photo, size)


def get_photo(user: User, photo_id: UUID) -> Photo:
    photo = db.session.scalar(
        select(Photo).join(Project).where(Photo.id == photo_id, Project.org_id == user.org_id)
    )
    if photo is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"no response refers to photo {photo_id}")
    return photo
