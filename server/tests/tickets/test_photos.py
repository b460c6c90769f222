from io import BytesIO
from uuid import uuid4

import pytest
from PIL import ExifTags, Image

from evenside.services.photo_storage import remove_user_photos
from tests.concurrency import run_concurrently


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def list_stored_files(settings):
    return [path for path in settings.photo_directory.rglob("*") if path.is_file()]


@pytest.fixture
def ticket(post_record):
    return post_record("tickets").json


@pytest.fixture
def post_photo(app, user, ticket):
    def post(content=None, photo_id=None, owner=user):
        file = BytesIO(encode_image() if content is None else content)
        data = {"id": photo_id or str(uuid4()), "file": (file, "photo.jpg")}
        url = f"/tickets/{ticket['id']}/photos"
        return app.test_client().post(url, data=data, headers=owner.headers)

    return post


@pytest.fixture
def download_image(client, user):
    return lambda url: Image.open(BytesIO(client.get(url, headers=user.headers).data))


def test_upload_is_stored_upright_and_resized_without_metadata(post_photo, download_image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (43.0, 4.0, 29.0)}

    photo = post_photo(encode_image((4000, 3000), exif=exif, comment="private")).json

    image = download_image(photo["url"])
    assert image.size == (1200, 1600)
    assert dict(image.getexif()) == {}
    assert "comment" not in image.info


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGB"), ("WEBP", "RGB")]
)
def test_upload_that_needs_no_resize_loses_its_metadata(post_photo, settings, image_format, mode):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    metadata = {"exif": exif, "comment": "private", "xmp": b"private", "icc_profile": b"private"}

    post_photo(encode_image(image_format=image_format, mode=mode, **metadata))

    contents = [path.read_bytes() for path in list_stored_files(settings)]
    assert [b"private" in content for content in contents] == [False]


def test_thumbnail_is_320_pixels_on_longest_edge(post_photo, download_image):
    photo = post_photo(encode_image((1600, 1200))).json

    assert download_image(f"{photo['url']}?size=thumbnail").size == (320, 240)


def test_transparent_png_becomes_white_jpeg(post_photo, download_image):
    photo = post_photo(encode_image(image_format="PNG", mode="RGBA")).json

    image = download_image(photo["url"])
    assert (image.format, image.getpixel((0, 0))) == ("JPEG", (255, 255, 255))


def test_ticket_lists_photos_in_upload_order(post_photo, list_records):
    photos = [post_photo().json for _ in range(5)]

    assert list_records("tickets")[0]["photos"] == photos


def test_replayed_fifth_upload_is_acknowledged_once(post_photo, list_records):
    photos = [post_photo().json for _ in range(5)]

    response = post_photo(photo_id=photos[4]["id"])

    assert (response.status_code, response.json) == (201, photos[4])
    assert len(list_records("tickets")[0]["photos"]) == 5


def test_concurrent_uploads_stop_at_five_photos(post_photo, settings):
    responses = run_concurrently(lambda index: post_photo())

    assert sorted(response.status_code for response in responses) == [201] * 5 + [409] * 15
    assert len(list_stored_files(settings)) == 5


@pytest.mark.parametrize(
    ("content", "status_code", "message"),
    [
        (b"%PDF-1.7", 422, "isn’t a photo"),
        (b"", 422, "isn’t a photo"),
        (encode_image((800, 600))[:2000], 422, "isn’t a photo"),
        (bytes(10 * 1024 * 1024 + 1), 413, "over 10 MB"),
        (bytes(11 * 1024 * 1024), 413, "over 10 MB"),
        (encode_image((10_001, 5000), "PNG", "1"), 413, "over 50 megapixels"),
        (encode_image((14_000, 14_000), "PNG", "1"), 413, "over 50 megapixels"),
    ],
    ids=["pdf", "empty", "truncated", "10-mb-plus-1", "11-mb", "50-megapixels", "196-megapixels"],
)
def test_invalid_upload_is_rejected_and_ticket_is_unchanged(
    post_photo, list_records, ticket, content, status_code, message
):
    response = post_photo(content)

    assert response.status_code == status_code
    assert message in response.json["message"]
    assert list_records("tickets") == [ticket]


def test_upload_without_file_returns_422(client, user, ticket):
    url = f"/tickets/{ticket['id']}/photos"

    response = client.post(url, data={"id": str(uuid4()), "file": "text"}, headers=user.headers)

    assert response.status_code == 422


def test_unwritable_storage_returns_503_and_stores_no_row(post_photo, list_records, settings):
    settings.photo_directory.touch()

    assert post_photo().status_code == 503
    assert list_records("tickets")[0]["photos"] == []


def test_retry_succeeds_after_storage_recovers(post_photo, download_image, settings):
    photo_id = str(uuid4())
    settings.photo_directory.touch()
    post_photo(photo_id=photo_id)
    settings.photo_directory.unlink()

    photo = post_photo(photo_id=photo_id).json

    assert download_image(photo["url"]).size == (40, 30)


def test_upload_returns_404_for_ticket_of_other_user(post_photo, create_user):
    assert post_photo(owner=create_user()).status_code == 404


def test_download_requires_authentication(client, post_photo):
    assert client.get(post_photo().json["url"]).status_code == 401


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_photo_url_returns_404_for_other_user(client, post_photo, create_user, method):
    response = client.open(post_photo().json["url"], method=method, headers=create_user().headers)

    assert response.status_code == 404


def test_delete_photo_removes_row_and_files(client, user, post_photo, list_records, settings):
    client.delete(post_photo().json["url"], headers=user.headers)

    assert list_records("tickets")[0]["photos"] == []
    assert list_stored_files(settings) == []


def test_delete_photo_removes_thumbnail_of_earlier_release(client, user, post_photo, settings):
    photo = post_photo().json
    [path] = list_stored_files(settings)
    path.with_name(f"{photo['id']}.thumbnail.jpg").touch()

    client.delete(photo["url"], headers=user.headers)

    assert list_stored_files(settings) == []


def test_update_ticket_keeps_photos(post_photo, put_record, ticket):
    photo = post_photo().json

    assert put_record("tickets", ticket, notes="Edited").json["photos"] == [photo]


def test_delete_ticket_removes_files(client, user, post_photo, ticket, settings):
    post_photo()

    client.delete(f"/tickets/{ticket['id']}", headers=user.headers)

    assert list_stored_files(settings) == []


def test_remove_user_photos_removes_files(context, user, post_photo, settings):
    post_photo()

    remove_user_photos(context, user.id)

    assert list_stored_files(settings) == []
