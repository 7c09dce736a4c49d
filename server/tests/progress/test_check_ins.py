import pytest

from tests.rows import create_change, sync_changes


@pytest.mark.parametrize(
    "fields", [{"weightKg": 29.9}, {"weightKg": 250.1}, {"waistCm": 39.9}, {"waistCm": 250.1}, {"energy": 0}]
)
async def test_sync_rejects_check_in_outside_range(paid_trainee, fields):
    body = await sync_changes(paid_trainee, [create_change("checkIns", **fields)])

    assert [row["code"] for row in body["rejectedRows"]] == ["invalid_row"]


@pytest.mark.parametrize(
    "fields", [{"weightKg": 30}, {"weightKg": 250}, {"waistCm": 40}, {"waistCm": 250}, {"waistCm": None}]
)
async def test_sync_stores_check_in_within_range(paid_trainee, fields):
    body = await sync_changes(paid_trainee, [create_change("checkIns", **fields)])

    assert fields.items() <= body["changes"][0]["row"].items()
