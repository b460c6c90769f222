"""Validation and re-encoding of uploaded images."""

import warnings
from io import BytesIO

from PIL import ExifTags, Image, ImageOps

from evenside.errors import InvalidInputError, PayloadTooLargeError
from evenside.schemas.tickets import PhotoSize

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 320
# Every other Pillow decoder stays unreachable from an upload.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

UPLOAD_TOO_LARGE_MESSAGE = "That photo is over 10 MB. Choose a smaller one."
TOO_MANY_PIXELS_MESSAGE = "That photo is over 50 megapixels. Choose a smaller one."
NOT_AN_IMAGE_MESSAGE = "That file isn’t a photo we can read. Use a JPEG, PNG or WebP image."

# MAX_PIXEL_COUNT is lower than the threshold of this warning.
warnings.filterwarnings("ignore", category=Image.DecompressionBombWarning)


def encode_photo(upload: bytes) -> dict[PhotoSize, bytes]:
    """Return an upright JPEG without metadata for each size."""
    if len(upload) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(UPLOAD_TOO_LARGE_MESSAGE)
    try:
        image = decode_image(upload)
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(TOO_MANY_PIXELS_MESSAGE, code="too_many_pixels") from error
    # Pillow's parsers also raise SyntaxError and IndexError on a corrupt file.
    except (OSError, ValueError, SyntaxError, IndexError) as error:
        raise InvalidInputError(NOT_AN_IMAGE_MESSAGE, code="not_an_image") from error
    full_jpeg = encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return {"full": full_jpeg, "thumbnail": encode_jpeg(image)}


def decode_image(upload: bytes) -> Image.Image:
    with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(f"size={source.size} exceeds MAX_PIXEL_COUNT")
        # reducing_gap=1 lets the JPEG decoder scale down, which bounds time and memory.
        source.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS), reducing_gap=1)
        pixels = source.convert("RGBA" if source.has_transparency_data else "RGB")
        orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
    # A new image inherits no metadata, and turns transparent pixels white.
    image = Image.new("RGB", pixels.size, "white")
    image.paste(pixels, mask=pixels if pixels.mode == "RGBA" else None)
    # exif_transpose fails on a malformed tag, so it receives only the one that it needs.
    image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
