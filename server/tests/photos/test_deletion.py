from PIL import Image

from tests.photos.images import encode_image
from tests.photos.uploads import upload_photo
from tests.projections.requests import create_projection
from tests.rows import create_change, edit_change, sync_changes

BLANK_JPEG = encode_image(Image.new("RGB", (60, 80)))


async def test_deletion_removes_files_and_rows(paid_trainee, context):
    await upload_photo(paid_trainee, BLANK_JPEG)
    await upload_photo(paid_trainee, BLANK_JPEG, kind="checkin")

    response = await paid_trainee.client.delete("/photos")

    assert response.status_code == 204
    assert (await paid_trainee.client.get("/photos")).json() == []
    assert await context.services.photo_storage.list_keys(paid_trainee.id) == []


async def test_deletion_keeps_the_photos_of_other_users(free_trainee, paid_trainee):
    photo = await upload_photo(free_trainee, BLANK_JPEG)

    await paid_trainee.client.delete("/photos")

    assert (await free_trainee.client.get(f"/photos/{photo['id']}")).status_code == 200


async def test_deletion_leaves_a_projection_from_numbers_only(free_trainee):
    photo = await upload_photo(free_trainee)
    await create_projection(free_trainee, photoId=photo["id"])

    await free_trainee.client.delete("/photos")

    [projection] = (await free_trainee.client.get("/projections")).json()
    assert (projection["basedOnPhotoId"], projection["photoStatus"]) == (None, "none")
    assert (projection["startBodyFatLow"], projection["startBodyFatHigh"]) == (20.9, 26.9)


async def test_phone_pulls_the_cleared_check_in_link(paid_trainee):
    photo = await upload_photo(paid_trainee, BLANK_JPEG, kind="checkin")
    change = create_change("checkIns", photoId=photo["id"], updatedAt="2027-01-06T08:00:00.000Z")
    cursor = (await sync_changes(paid_trainee, [change]))["cursor"]

    await paid_trainee.client.delete("/photos")

    pulled_changes = (await sync_changes(paid_trainee, cursor=cursor))["changes"]
    assert pulled_changes == [edit_change(change, photoId=None, updatedAt="2027-01-06T08:00:00.001Z")]


async def test_deleting_one_photo_keeps_the_others(free_trainee, context):
    replaced_photo = await upload_photo(free_trainee, BLANK_JPEG)
    kept_photo = await upload_photo(free_trainee, BLANK_JPEG)

    await free_trainee.client.delete(f"/photos/{replaced_photo['id']}")

    assert (await free_trainee.client.get("/photos")).json() == [kept_photo]
    assert len(await context.services.photo_storage.list_keys(free_trainee.id)) == 1
