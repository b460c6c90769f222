from io import BytesIO

import pytest
from hypothesis import given, settings, strategies
from PIL import ExifTags, Image

from evenside.errors import ApiError, InvalidInputError
from evenside.services.images import MAX_LOSSLESS_BYTES, encode_photo, encode_thumbnail

SMALL_SIZE = (64, 48)


def encode_jpeg(size=SMALL_SIZE, **options):
    output = BytesIO()
    image = Image.effect_mandelbrot(size, (-2, -1, 1, 1), 50)
    Image.merge("RGB", (image, image.rotate(90), image.rotate(180))).save(output, "JPEG", **options)
    return output.getvalue()


def open_image(content):
    return Image.open(BytesIO(content))


def insert_before_scan(jpeg, marker, payload):
    segment = marker + (len(payload) + 2).to_bytes(2) + payload
    return jpeg.replace(b"\xff\xda", segment + b"\xff\xda", 1)


@pytest.mark.parametrize(
    "options",
    [{}, {"optimize": True}, {"subsampling": 0}, {"restart_marker_blocks": 1}],
    ids=["default", "optimized", "no-subsampling", "restart-markers"],
)
def test_upright_jpeg_that_fits_keeps_its_pixels(options):
    upload = encode_jpeg((1600, 1200), **options)

    assert open_image(encode_photo(upload)).tobytes() == open_image(upload).tobytes()


@pytest.mark.parametrize("marker_code", [*range(0xE0, 0xF0), 0xFE], ids=hex)
def test_metadata_segment_is_removed(marker_code):
    upload = insert_before_scan(encode_jpeg(), bytes([0xFF, marker_code]), b"private")

    assert encode_photo(upload) == encode_jpeg()


def test_data_after_end_of_image_is_removed():
    assert encode_photo(encode_jpeg() + encode_jpeg(comment="private")) == encode_jpeg()


@pytest.mark.parametrize("is_progressive", [False, True])
def test_comment_after_scan_is_removed(is_progressive):
    image_bytes = encode_jpeg(progressive=is_progressive).removesuffix(b"\xff\xd9")

    assert b"private" not in encode_photo(image_bytes + b"\xff\xfe\x00\x09private\xff\xd9")


def test_rotated_jpeg_that_fits_is_stored_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert open_image(encode_photo(encode_jpeg(exif=exif))).size == SMALL_SIZE[::-1]


def test_jpeg_in_rgb_color_space_keeps_its_colors():
    output = BytesIO()
    Image.new("RGB", SMALL_SIZE, "red").save(output, "JPEG", keep_rgb=True)

    pixel = open_image(encode_photo(output.getvalue())).getpixel((0, 0))

    assert pixel == pytest.approx((255, 0, 0), abs=3)


def test_jpeg_over_lossless_limit_is_compressed():
    output = BytesIO()
    Image.effect_noise((1600, 1600), 40).convert("RGB").save(output, "JPEG", quality=100)

    assert len(encode_photo(output.getvalue())) < MAX_LOSSLESS_BYTES < output.tell()


def test_jpeg_with_corrupt_huffman_table_is_rejected():
    upload = insert_before_scan(encode_jpeg(), b"\xff\xc4", b"\x00" + b"\xff" * 16)

    with pytest.raises(InvalidInputError):
        encode_photo(upload)


@pytest.mark.parametrize("size", [(1600, 1), (1, 4000), (1601, 1067)])
def test_thumbnail_exists_for_any_aspect_ratio(size):
    assert max(open_image(encode_thumbnail(encode_photo(encode_jpeg(size)))).size) == 320


@settings(max_examples=300, derandomize=True)
@given(strategies.dictionaries(strategies.integers(0, 900), strategies.integers(0, 255)))
def test_corrupt_jpeg_is_rejected_or_has_thumbnail(bytes_by_offset):
    upload = bytearray(encode_jpeg())
    for offset, byte in bytes_by_offset.items():
        upload[offset] = byte
    try:
        photo = encode_photo(bytes(upload))
    except ApiError as error:
        assert error.code in ("not_an_image", "too_many_pixels")
    else:
        assert open_image(encode_thumbnail(photo)).format == "JPEG"
