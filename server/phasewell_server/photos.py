"""The /photos routes."""

import os
from http import HTTPStatus

from flask import Blueprint, request, send_file
from flask.typing import ResponseReturnValue
from flask_login import login_required

from phasewell_server import photo_store
from phasewell_server.auth import get_token_hash
from phasewell_server.errors import ApiError, validate_input
from phasewell_server.multipart import parse_multipart_form
from phasewell_server.schemas import PhotoList, PhotoPath, PhotoUpload

blueprint = Blueprint("photos", __name__)


@blueprint.put("/photos/<id>")
@login_required
def upload_photo(id: str) -> ResponseReturnValue:
    path = validate_input(PhotoPath, {"id": id})
    upload = validate_input(PhotoUpload, parse_multipart_form(request))
    metadata = upload.build_metadata(path.id)
    is_replacement = photo_store.save_photo(get_token_hash(), metadata, upload.file.stream)
    return metadata.model_dump(mode="json"), HTTPStatus.OK if is_replacement else HTTPStatus.CREATED


@blueprint.get("/photos")
@login_required
def list_photos() -> ResponseReturnValue:
    photos = photo_store.list_photos(get_token_hash())
    return PhotoList.model_validate({"photos": photos}).model_dump(mode="json")


@blueprint.get("/photos/<id>")
@login_required
def download_photo(id: str) -> ResponseReturnValue:
    path = validate_input(PhotoPath, {"id": id})
    file = photo_store.open_photo(get_token_hash(), path.id)
    if file is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "The device has no such photo.", field="id", value=id)
    response = send_file(file, mimetype="application/octet-stream", conditional=False)
    response.content_length = os.fstat(file.fileno()).st_size
    return response


@blueprint.delete("/photos/<id>")
@login_required
def delete_photo(id: str) -> ResponseReturnValue:
    path = validate_input(PhotoPath, {"id": id})
    photo_store.delete_photo(get_token_hash(), path.id)
    return "", HTTPStatus.NO_CONTENT


@blueprint.delete("/photos")
@login_required
def delete_all_photos() -> ResponseReturnValue:
    photo_store.delete_device(get_token_hash())
    return "", HTTPStatus.NO_CONTENT
