from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from evenside.api.authentication import get_current_profile, token_auth
from evenside.context import get_context
from evenside.errors import PayloadTooLargeError
from evenside.models.ticket import TicketPhoto
from evenside.schemas.tickets import (
    PhotoCreate,
    PhotoQuery,
    PhotoResponse,
)
from evenside.services import images, ticket_photos

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = APIBlueprint("ticket_photos", __name__)


@blueprint.before_request
def set_upload_limit() -> None:
    """Runs before the multipart parser, so that an oversized body is never read."""
    if request.endpoint == "ticket_photos.create_photo":
        request.max_content_length = images.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
        if (request.content_length or 0) > request.max_content_length:
            raise PayloadTooLargeError(images.UPLOAD_TOO_LARGE_MESSAGE)


@blueprint.post("/tickets/<uuid:ticket_id>/photos")
@blueprint.auth_required(token_auth)
@blueprint.input(PhotoCreate, location="files", arg_name="body")
@blueprint.output(PhotoResponse, status_code=201)
def create_photo(ticket_id: UUID, body: PhotoCreate) -> TicketPhoto:
    return ticket_photos.create_photo(
        get_context(), get_current_profile().id, ticket_id, body.id, body.file.read()
    )


@blueprint.get("/tickets/<uuid:ticket_id>/photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(PhotoQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo(ticket_id: UUID, photo_id: UUID, query: PhotoQuery) -> Response:
    content = ticket_photos.read_photo(
        get_context(), get_current_profile().id, ticket_id, photo_id, query.size
    )
    # The app's image cache keeps photos and is cleared on sign-out; an HTTP cache is not.
    return Response(content, mimetype="image/jpeg", headers={"Cache-Control": "private, no-store"})


@blueprint.delete("/tickets/<uuid:ticket_id>/photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_photo(ticket_id: UUID, photo_id: UUID) -> None:
    ticket_photos.delete_photo(get_context(), get_current_profile().id, ticket_id, photo_id)
