from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from plenum.auth.access import get_current_user, token_auth
from plenum.photos.images import MAX_PHOTO_BYTES
from plenum.photos.schemas import PhotoQuery, PhotoReceipt, PhotoUpload
from plenum.photos.service import get_download_path, store_photo
from plenum.uploads import accept_upload

blueprint = APIBlueprint("photos", __name__)


@blueprint.post("/photos")
@blueprint.auth_required(token_auth)
@accept_upload(MAX_PHOTO_BYTES)
@blueprint.input(PhotoUpload, location="files")
@blueprint.output(PhotoReceipt)
def upload_photo(files_data: PhotoUpload) -> PhotoReceipt:
    """Upload the file of a photo that a response refers to."""
    store_photo(get_current_user(), files_data)
    return PhotoReceipt(id=files_data.id)


@blueprint.get("/photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(PhotoQuery, location="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def download_photo(photo_id: UUID, query_data: PhotoQuery) -> Response:
    """Download a photo or its thumbnail."""
    path = get_download_path(get_current_user(), photo_id, query_data.size)
    return send_file(path, mimetype="image/jpeg")
