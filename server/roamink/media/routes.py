from uuid import UUID

from flask import Response, request
from flask_openapi3 import APIBlueprint
from sqlalchemy import select

from roamink.auth.installs import (
    INSTALL_TOKEN_SECURITY,
    UnauthorizedError,
    get_rate_limit_key,
    require_install,
)
from roamink.database import db
from roamink.errors import ApiError, ErrorCode, declare_errors
from roamink.media.images import create_thumbnail
from roamink.media.storage import get_storage
from roamink.models import Photo
from roamink.rate_limits import limiter
from roamink.schemas import ApiModel
from roamink.settings import get_settings
from roamink.sync.events import emit_change, find_peer_rooms
from roamink.sync.journals import lock_journal

MAX_IMAGE_BYTES = 2 * 1024 * 1024
JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}

blueprint = APIBlueprint("media", __name__, abp_security=INSTALL_TOKEN_SECURITY)
limiter.limit(lambda: get_settings().media_rate_limit, key_func=get_rate_limit_key)(blueprint)


class MediaPath(ApiModel):
    photo_id: UUID


@blueprint.put(
    "/media/<photoId>",
    operation_id="uploadThumbnail",
    openapi_extensions={"requestBody": {"required": True, "content": JPEG_CONTENT}},
    responses={204: None, **declare_errors(401, 404, 409, 413)},
)
def upload_thumbnail(path: MediaPath) -> Response:
    """Store the thumbnail of a photo record that was pushed before."""
    install = require_install()
    request.max_content_length = MAX_IMAGE_BYTES
    thumbnail = create_thumbnail(request.get_data())
    # The lock keeps a concurrent purge or deletion from leaving this file without a record.
    if not lock_journal(install.journal_id, shared=True):
        raise UnauthorizedError
    photo = select(Photo.id).where(
        Photo.journal_id == install.journal_id, Photo.id == path.photo_id
    )
    if db.session.scalar(photo) is None:
        raise ApiError(ErrorCode.PHOTO_RECORD_MISSING, "photoId: push the photo record first")
    get_storage().write(install.journal_id, path.photo_id, thumbnail)
    emit_change(find_peer_rooms(install))
    return Response(status=204)


@blueprint.get(
    "/media/<photoId>",
    operation_id="downloadThumbnail",
    responses={200: {"content": JPEG_CONTENT}, **declare_errors(401, 404)},
)
def download_thumbnail(path: MediaPath) -> Response:
    """Return a thumbnail as a JPEG."""
    thumbnail = get_storage().read(require_install().journal_id, path.photo_id)
    if thumbnail is None:
        raise ApiError(ErrorCode.NOT_FOUND, "photoId: no thumbnail was uploaded")
    return Response(thumbnail, mimetype="image/jpeg", headers={"Cache-Control": "no-store"})
