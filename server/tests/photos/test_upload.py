import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from io import BytesIO
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from fastapi import Request
from PIL import ExifTags, Image

from aplomb.photos import service
from tests.photos.images import encode_image, open_render
from tests.photos.uploads import post_photo, upload_photo

BLANK_JPEG = encode_image(Image.new("RGB", (60, 80)))


async def download_image(trainee, photo):
    response = await trainee.client.get(f"/photos/{photo['id']}")
    return Image.open(BytesIO(response.content))


async def test_upload_returns_the_analyzed_photo_without_its_storage_key(free_trainee):
    photo_id = str(uuid4())

    photo = await upload_photo(free_trainee, id=photo_id, takenAt="2027-01-06T08:00:00.000Z")

    assert photo == {
        "id": photo_id,
        "userId": str(free_trainee.id),
        "kind": "dayOne",
        "takenAt": "2027-01-06T08:00:00.000Z",
        "status": "analyzed",
    }


async def test_unreadable_photo_is_stored_with_the_reason(free_trainee):
    photo = await upload_photo(free_trainee, encode_image(open_render().crop((0, 0, 720, 800))))

    assert (await free_trainee.client.get("/photos")).json() == [photo | {"status": "cropped"}]


async def test_check_in_photo_is_not_analyzed(paid_trainee):
    assert (await upload_photo(paid_trainee, kind="checkin"))["status"] == "none"


async def test_concurrent_retries_store_one_file(free_trainee, context):
    photo_id = str(uuid4())

    photos = await asyncio.gather(*(upload_photo(free_trainee, BLANK_JPEG, id=photo_id) for _ in range(3)))

    assert photos[0] == photos[1] == photos[2]
    assert len(await context.services.photo_storage.list_keys(free_trainee.id)) == 1


async def test_exif_orientation_is_applied_before_the_analysis(free_trainee):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    photo = await upload_photo(free_trainee, encode_image(open_render().rotate(90, expand=True), exif=exif))

    assert photo["status"] == "analyzed"
    assert (await download_image(free_trainee, photo)).size == (720, 1280)


async def test_stored_photo_has_no_metadata(free_trainee):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = "private"
    content = encode_image(Image.new("RGB", (60, 80)), exif=exif, comment="private", xmp=b"private")

    photo = await upload_photo(free_trainee, content)

    assert content.count(b"private") == 3
    assert b"private" not in (await free_trainee.client.get(f"/photos/{photo['id']}")).content


@pytest.mark.parametrize(("image_format", "mode"), [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "RGBA")])
async def test_large_image_is_stored_as_a_1600_pixel_jpeg(paid_trainee, image_format, mode):
    content = encode_image(Image.new(mode, (3000, 4000)), image_format)

    image = await download_image(paid_trainee, await upload_photo(paid_trainee, content, kind="checkin"))

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (1200, 1600))


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(encode_image(open_render())[:5000], id="truncated"),
        pytest.param(encode_image(Image.new("RGB", (60, 80)), "TIFF"), id="unsupported format"),
    ],
)
async def test_file_that_is_not_a_readable_image_is_refused(free_trainee, content):
    response = await post_photo(free_trainee, content)

    assert (response.status_code, response.json()["code"]) == (415, "invalid_image")


async def test_file_over_15_megabytes_is_refused(free_trainee):
    response = await post_photo(free_trainee, BLANK_JPEG.ljust(15 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


@pytest.mark.parametrize("side_px", [7100, 10_000, 14_000])
async def test_image_over_50_megapixels_is_refused_from_its_header(free_trainee, side_px):
    header = encode_image(Image.new("1", (side_px, side_px)), "PNG", compress_level=1)[:100]

    response = await post_photo(free_trainee, header)

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


async def test_refused_files_count_towards_the_rate_limit(free_trainee, monkeypatch):
    monkeypatch.setattr(service, "UPLOAD_RATE_LIMIT", replace(service.UPLOAD_RATE_LIMIT, max_request_count=1))
    await post_photo(free_trainee, b"not an image")

    response = await post_photo(free_trainee, BLANK_JPEG)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_check_in_photo_needs_an_entitlement(free_trainee):
    response = await post_photo(free_trainee, BLANK_JPEG, kind="checkin")

    assert (response.status_code, response.json()["code"]) == (402, "entitlement_required")


@pytest.mark.parametrize(("age_days", "expected_status"), [(11, 200), (8, 402)])
async def test_check_in_photo_must_predate_the_expiry(create_trainee, age_days, expected_status):
    now = datetime.now(UTC)
    trainee = await create_trainee(entitled_until=now - timedelta(days=10))
    taken_at = (now - timedelta(days=age_days)).isoformat()

    response = await post_photo(trainee, BLANK_JPEG, kind="checkin", takenAt=taken_at)

    assert response.status_code == expected_status


async def test_photo_is_not_cacheable(free_trainee):
    photo = await upload_photo(free_trainee, BLANK_JPEG)

    response = await free_trainee.client.get(f"/photos/{photo['id']}")

    assert response.headers["cache-control"] == "private, no-store"
    assert response.headers["content-type"] == "image/jpeg"


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_photo_of_another_user_is_not_found(free_trainee, paid_trainee, method):
    photo = await upload_photo(free_trainee, BLANK_JPEG)

    response = await paid_trainee.client.request(method, f"/photos/{photo['id']}")

    assert response.status_code == 404


async def test_photo_needs_a_token(free_trainee, client):
    photo = await upload_photo(free_trainee, BLANK_JPEG)

    assert (await client.get(f"/photos/{photo['id']}")).status_code == 401


async def test_upload_cancelled_during_the_analysis_stores_nothing(free_trainee, context, monkeypatch):
    monkeypatch.setattr(Request, "is_disconnected", AsyncMock(return_value=True))

    await post_photo(free_trainee, BLANK_JPEG)

    assert await context.services.photo_storage.list_keys(free_trainee.id) == []
