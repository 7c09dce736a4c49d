from dataclasses import replace

import pytest

from aplomb.projections import service
from tests.photos.images import encode_image, open_render
from tests.photos.uploads import upload_photo
from tests.projections.requests import create_projection, post_projection
from tests.rows import create_change, sync_changes

NUMERIC_START_BODY_FAT_LOW = 20.9


async def test_projection_without_a_photo_uses_numbers_only(free_trainee):
    projection = await create_projection(free_trainee)

    assert projection["photoStatus"] == "none"
    assert (projection["startBodyFatLow"], projection["startBodyFatHigh"]) == (20.9, 26.9)
    assert (projection["weightKgLow"], projection["weightKgHigh"]) == (75.3, 77.1)


async def test_projection_includes_all_four_horizons(free_trainee):
    projection = await create_projection(free_trainee, months=9)

    assert [horizon["months"] for horizon in projection["horizons"]] == [3, 6, 9, 12]
    assert projection["horizons"][2].items() <= projection.items()


async def test_wider_waist_in_the_photo_raises_starting_body_fat(free_trainee):
    narrow_photo = await upload_photo(free_trainee, encode_image(open_render("male-25")))
    wide_photo = await upload_photo(free_trainee, encode_image(open_render("male-32")))

    narrow = await create_projection(free_trainee, weightKg=90, photoId=narrow_photo["id"])
    wide = await create_projection(free_trainee, weightKg=90, photoId=wide_photo["id"])

    assert (wide["photoStatus"], wide["basedOnPhotoId"]) == ("analyzed", wide_photo["id"])
    assert wide["startBodyFatLow"] - narrow["startBodyFatLow"] == pytest.approx(2.4, abs=0.5)


async def test_unreadable_photo_gives_its_reason_and_the_numeric_result(free_trainee):
    photo = await upload_photo(free_trainee, encode_image(open_render().crop((0, 0, 720, 800))))

    projection = await create_projection(free_trainee, photoId=photo["id"])

    assert projection["photoStatus"] == "cropped"
    assert projection["startBodyFatLow"] == NUMERIC_START_BODY_FAT_LOW


async def test_photo_that_contradicts_the_numbers_is_implausible(free_trainee):
    photo = await upload_photo(free_trainee, encode_image(open_render("male-32")))

    with_photo = await create_projection(free_trainee, weightKg=60, photoId=photo["id"])
    without_photo = await create_projection(free_trainee, weightKg=60)

    assert with_photo["photoStatus"] == "implausible"
    assert with_photo["horizons"] == without_photo["horizons"]


async def test_photo_of_another_user_is_not_found(free_trainee, paid_trainee):
    photo = await upload_photo(paid_trainee)

    assert (await post_projection(free_trainee, photoId=photo["id"])).status_code == 404


async def test_summary_is_in_english_and_kilograms_by_default(free_trainee):
    assert (await create_projection(free_trainee))["summaryText"] == (
        "In 3 months on this plan, you could weigh 75.3 to 77.1 kg with 18 to 24% body fat. "
        "Your target will take longer, and that is fine. This is an estimate, not a promise."
    )


async def test_summary_follows_the_synced_language_and_units(free_trainee):
    await sync_changes(free_trainee, [create_change("preferences", locale="fr", units="lb")])

    projection = await create_projection(free_trainee, months=12)

    assert "tu pourrais peser entre 158,7 et 162,3\N{NO-BREAK SPACE}lb" in projection["summaryText"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("age", 15), ("heightCm", 231), ("weightKg", 29), ("months", 4), ("sessionsPerWeek", 7), ("waistCm", 0)],
)
async def test_value_out_of_range_is_refused_by_name(free_trainee, field, value):
    response = await post_projection(free_trainee, **{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


async def test_list_holds_only_own_projections_newest_first(free_trainee, paid_trainee):
    first_projection = await create_projection(free_trainee)
    second_projection = await create_projection(free_trainee, focus="mass")
    await create_projection(paid_trainee)

    assert (await free_trainee.client.get("/projections")).json() == [second_projection, first_projection]


async def test_projections_are_rate_limited_per_user(free_trainee, paid_trainee, monkeypatch):
    limit = replace(service.PROJECTION_RATE_LIMIT, max_request_count=1)
    monkeypatch.setattr(service, "PROJECTION_RATE_LIMIT", limit)
    await create_projection(free_trainee)

    assert (await post_projection(free_trainee)).status_code == 429
    assert (await post_projection(paid_trainee)).status_code == 200
