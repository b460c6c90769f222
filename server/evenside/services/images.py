"""Validation and encoding of uploaded images."""

import warnings
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from evenside.errors import InvalidInputError, PayloadTooLargeError
from evenside.services.jpeg_metadata import END_OF_IMAGE, strip_metadata

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# A larger JPEG is compressed again, even if its dimensions fit.
MAX_LOSSLESS_BYTES = 2 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 320
UPRIGHT_ORIENTATION = 1
# Every other Pillow decoder stays unreachable from an upload.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

UPLOAD_TOO_LARGE_MESSAGE = "That photo is over 10 MB. Choose a smaller one."
TOO_MANY_PIXELS_MESSAGE = "That photo is over 50 megapixels. Choose a smaller one."
NOT_AN_IMAGE_MESSAGE = "That file isn’t a photo we can read. Use a JPEG, PNG or WebP image."

# MAX_PIXEL_COUNT is lower than the threshold of this warning.
warnings.filterwarnings("ignore", category=Image.DecompressionBombWarning)


def encode_photo(upload: bytes) -> bytes:
    """Return an upright JPEG without metadata."""
    if len(upload) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(UPLOAD_TOO_LARGE_MESSAGE)
    try:
        return copy_losslessly(upload) or convert_image(upload, MAX_EDGE_PIXELS)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(TOO_MANY_PIXELS_MESSAGE, code="too_many_pixels") from error
    # Pillow's parsers also raise SyntaxError and IndexError on a corrupt file.
    except (OSError, ValueError, SyntaxError, IndexError) as error:
        raise InvalidInputError(NOT_AN_IMAGE_MESSAGE, code="not_an_image") from error


def encode_thumbnail(photo: bytes) -> bytes:
    return convert_image(photo, THUMBNAIL_EDGE_PIXELS)


def copy_losslessly(upload: bytes) -> bytes | None:
    """The app resizes and rotates its photos, so a second compression would only lose detail."""
    image = open_image(upload)
    can_copy = (
        "jfif" in image.info
        and image.mode == "RGB"
        and max(image.size) <= MAX_EDGE_PIXELS
        and len(upload) <= MAX_LOSSLESS_BYTES
        and get_orientation(image) == UPRIGHT_ORIENTATION
    )
    parts = strip_metadata(upload) if can_copy else None
    if parts is None:
        return None
    # The decoder raises on corrupt headers. Corrupt scan data only yields wrong pixels.
    blank_image = open_image(parts.headers + END_OF_IMAGE)
    blank_image.draft(None, (1, 1))
    blank_image.load()
    return parts.headers + parts.scan + END_OF_IMAGE


def convert_image(content: bytes, max_edge_pixels: int) -> bytes:
    image = open_image(content)
    scale = min(1, max_edge_pixels / max(image.size))
    size = max(1, round(image.width * scale)), max(1, round(image.height * scale))
    # Both steps scale down by whole factors first, a JPEG in its decoder.
    image.draft(None, size)
    orientation, is_rgb_jpeg = get_orientation(image), (image.format, image.mode) == ("JPEG", "RGB")
    image = image.resize(size, reducing_gap=1)
    if not is_rgb_jpeg:
        image = flatten_on_white(image)
    # The JPEG encoder copies some of `info`, such as the comment, into its output.
    image.info.clear()
    # exif_transpose fails on a malformed tag, so it receives only the one that it needs.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


def open_image(content: bytes) -> Image.Image:
    image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size={image.size} exceeds MAX_PIXEL_COUNT")
    return image


def get_orientation(image: Image.Image) -> object:
    return image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)


def flatten_on_white(image: Image.Image) -> Image.Image:
    pixels = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(pixels, mask=pixels)
    return background
