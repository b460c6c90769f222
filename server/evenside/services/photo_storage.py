"""Photo files, at <photo_directory>/v1/<user_id>/<ticket_id>/<photo_id>.full.jpg.

Callers hold the user's row lock while they write or remove files.
"""

import logging
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import UUID

from evenside.context import Context
from evenside.errors import UnavailableError
from evenside.models.ticket import TicketPhoto

logger = logging.getLogger(__name__)

LAYOUT_VERSION = "v1"


@contextmanager
def convert_storage_errors() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("Photo storage unavailable", exc_info=error)
        raise UnavailableError("Photos are unavailable right now. Try again soon.") from error


def get_user_directory(context: Context, user_id: UUID) -> Path:
    return context.settings.photo_directory / LAYOUT_VERSION / str(user_id)


def get_photo_path(context: Context, photo: TicketPhoto) -> Path:
    ticket_directory = get_user_directory(context, photo.user_id) / str(photo.ticket_id)
    return ticket_directory / f"{photo.id}.full.jpg"


@convert_storage_errors()
def write_photo_file(context: Context, photo: TicketPhoto, content: bytes) -> None:
    """Call it before the photo's row is committed, so that no request reads a partial file."""
    path = get_photo_path(context, photo)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        # The phone deletes its copy once the upload is acknowledged.
        os.fsync(file.fileno())


@convert_storage_errors()
def read_photo_file(context: Context, photo: TicketPhoto) -> bytes:
    return get_photo_path(context, photo).read_bytes()


@convert_storage_errors()
def remove_photo_files(context: Context, photo: TicketPhoto) -> None:
    path = get_photo_path(context, photo)
    path.unlink(missing_ok=True)
    # A photo that was stored before version 1.2 also has a thumbnail file.
    path.with_name(f"{photo.id}.thumbnail.jpg").unlink(missing_ok=True)


def remove_ticket_photos(context: Context, user_id: UUID, ticket_id: UUID) -> None:
    remove_directory(get_user_directory(context, user_id) / str(ticket_id))


def remove_user_photos(context: Context, user_id: UUID) -> None:
    remove_directory(get_user_directory(context, user_id))


@convert_storage_errors()
def remove_directory(directory: Path) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(directory)
