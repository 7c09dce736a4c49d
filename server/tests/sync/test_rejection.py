import pytest

from tests.helpers import create_pass_receipt, create_receipt, get_error, post_receipt
from tests.rows import create_change, sync_changes


def get_codes(body):
    return [row["code"] for row in body["rejectedRows"]]


@pytest.mark.parametrize(
    ("table", "fields"),
    [
        ("foodEntries", {"grams": 0}),
        ("foodEntries", {"grams": 2001}),
        ("checkIns", {"weightKg": 29.9}),
        ("checkIns", {"energy": 6}),
        ("checkIns", {"date": "2027-02-30"}),
        ("checkIns", {"id": "not-a-uuid"}),
        ("checkIns", {"updatedAt": "2027-01-06T10:00:00"}),
        ("profiles", {"birthYear": 2012, "updatedAt": "2027-06-01T00:00:00.000Z"}),
        ("profiles", {"birthYear": 1946, "updatedAt": "2027-06-01T00:00:00.000Z"}),
        ("preferences", {"timeZone": "Mars/Olympus"}),
        ("preferences", {"reminderTime": "24:00"}),
        ("customFoods", {"name": "a\x00b"}),
    ],
)
async def test_invalid_row_is_rejected_alone(paid_trainee, table, fields):
    invalid_change = create_change(table, **fields)
    valid_change = create_change(table)

    body = await sync_changes(paid_trainee, [invalid_change, valid_change])

    assert body["rejectedRows"] == [
        {"table": table, "id": invalid_change["row"]["id"], "code": "invalid_row"}
    ]
    assert body["changes"] == [valid_change]


@pytest.mark.parametrize(
    ("weight_kg", "expected_codes"),
    [(-5, ["invalid_row"]), (29.9, ["invalid_row"]), (30, []), (250, []), (250.1, ["invalid_row"])],
)
async def test_start_weight_has_same_bounds_as_form(free_trainee, weight_kg, expected_codes):
    body = await sync_changes(free_trainee, [create_change("profiles", startWeightKg=weight_kg)])

    assert get_codes(body) == expected_codes


async def test_row_of_unknown_table_is_rejected(paid_trainee):
    body = await sync_changes(paid_trainee, [{"table": "users", "row": {"id": "1"}}])

    assert body["rejectedRows"] == [{"table": "users", "id": "1", "code": "unknown_table"}]


async def test_free_user_syncs_profile_and_preferences_only(free_trainee):
    changes = [create_change("profiles"), create_change("preferences"), create_change("setLogs")]

    body = await sync_changes(free_trainee, changes)

    assert body["changes"] == changes[:2]
    assert get_codes(body) == ["entitlement_required"]


@pytest.mark.parametrize(
    ("receipt", "updated_at", "expected_codes"),
    [
        (create_pass_receipt(), "2027-06-02T12:00:00.000Z", []),
        (create_pass_receipt(), "2027-06-02T12:00:00.001Z", ["entitlement_expired"]),
        (create_receipt(), "2027-03-12T12:00:00.000Z", []),
        (create_receipt(), "2027-03-12T12:00:00.001Z", ["entitlement_expired"]),
    ],
)
async def test_rows_are_accepted_up_to_24_hours_after_access_ends(
    create_trainee, time_machine, receipt, updated_at, expected_codes
):
    time_machine.move_to("2027-09-01T00:00:00Z")
    trainee = await create_trainee()
    await post_receipt(trainee, receipt)

    body = await sync_changes(trainee, [create_change("setLogs", updatedAt=updated_at)])

    assert get_codes(body) == expected_codes


async def test_rejected_row_uploads_after_renewal(create_trainee, time_machine):
    time_machine.move_to("2027-09-01T00:00:00Z")
    trainee = await create_trainee()
    await post_receipt(trainee, create_pass_receipt())
    change = create_change("setLogs")
    assert get_codes(await sync_changes(trainee, [change])) == ["entitlement_expired"]

    await post_receipt(trainee, create_pass_receipt(expiresAt="2027-12-01T00:00:00.000Z"))

    assert (await sync_changes(trainee, [change]))["changes"] == [change]


async def test_rows_stay_readable_after_expiry(create_trainee, time_machine):
    time_machine.move_to("2027-05-30T00:00:00Z")
    trainee = await create_trainee()
    await post_receipt(trainee, create_pass_receipt())
    change = create_change("setLogs")
    await sync_changes(trainee, [change])

    time_machine.move_to("2027-07-01T00:00:00Z")

    assert (await sync_changes(trainee))["changes"] == [change]


async def test_push_of_501_changes_is_refused(paid_trainee):
    changes = [create_change("checkIns") for _ in range(501)]

    response = await paid_trainee.client.post("/sync", json={"cursor": 0, "changes": changes})

    assert get_error(response) == (413, "too_many_changes")


async def test_body_over_1_mb_is_refused(paid_trainee):
    response = await paid_trainee.client.post(
        "/sync", json={"cursor": 0, "changes": [], "padding": "x" * 1_000_000}
    )

    assert get_error(response) == (413, "request_too_large")


async def test_endless_chunked_body_is_refused(paid_trainee):
    async def generate_chunks():
        while True:
            yield b" " * 100_000

    response = await paid_trainee.client.post("/sync", content=generate_chunks())

    assert get_error(response) == (413, "request_too_large")
