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
    shrink_image(image, THUMBNAIL_EDGE_PIXELS)
    return {"full": full_jpeg, "thumbnail": encode_jpeg(image)}


def decode_image(upload: bytes) -> Image.Image:
    """An RGB JPEG, as the app sends, is decoded without a copy of its pixels."""
    image: Image.Image = Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError(f"size={image.size} exceeds MAX_PIXEL_COUNT")
    shrink_image(image, MAX_EDGE_PIXELS)
    image.load()
    orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    if (image.format, image.mode) != ("JPEG", "RGB"):
        image = flatten_on_white(image)
    # The JPEG encoder copies some of `info`, such as the comment, into its output.
    image.info.clear()
    # exif_transpose fails on a malformed tag, so it receives only the one that it needs.
    exif = image.getexif()
    exif.clear()
    exif[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(image, in_place=True)
    return image


def shrink_image(image: Image.Image, max_edge_pixels: int) -> None:
    # reducing_gap=1 scales down by whole factors first, in the decoder for a JPEG.
    image.thumbnail((max_edge_pixels, max_edge_pixels), reducing_gap=1)


def flatten_on_white(image: Image.Image) -> Image.Image:
    pixels = image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(pixels, mask=pixels)
    return background


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()
