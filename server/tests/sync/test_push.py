import pytest

from aplomb.sync.tables import SYNCED_TABLES
from tests.rows import create_change, edit_change, sync_changes

EARLIER = "2027-01-06T10:00:00.000Z"
LATER = "2027-01-06T10:00:00.001Z"


@pytest.mark.parametrize("table", SYNCED_TABLES)
async def test_pull_returns_row_as_pushed(paid_trainee, table):
    change = create_change(table)
    await sync_changes(paid_trainee, [change])

    body = await sync_changes(paid_trainee)

    assert body["changes"] == [change]


async def test_later_edit_replaces_stored_row(paid_trainee):
    original = create_change("checkIns", updatedAt=EARLIER)
    edit = edit_change(original, updatedAt=LATER, weightKg=70)
    await sync_changes(paid_trainee, [original])

    body = await sync_changes(paid_trainee, [edit])

    assert body["changes"] == [edit]


@pytest.mark.parametrize("updated_at", [EARLIER, LATER], ids=["earlier", "tie"])
async def test_losing_push_gets_stored_row_back(paid_trainee, updated_at):
    stored = create_change("checkIns", updatedAt=LATER)
    cursor = (await sync_changes(paid_trainee, [stored]))["cursor"]

    body = await sync_changes(paid_trainee, [edit_change(stored, updatedAt=updated_at, weightKg=70)], cursor)

    assert body["changes"] == [stored]


async def test_replay_after_lost_response_changes_nothing(paid_trainee):
    changes = [
        create_change("sessionLogs"),
        *(create_change("setLogs", setIndex=index) for index in range(12)),
    ]
    first_body = await sync_changes(paid_trainee, changes)

    replay_body = await sync_changes(paid_trainee, changes)

    assert replay_body == first_body


async def test_tombstone_is_not_undone_by_earlier_edit(paid_trainee):
    original = create_change("foodEntries", updatedAt=EARLIER)
    tombstone = edit_change(original, updatedAt=LATER, deletedAt=LATER)
    await sync_changes(paid_trainee, [tombstone])

    body = await sync_changes(paid_trainee, [original])

    assert body["changes"] == [tombstone]


async def test_push_that_repeats_row_keeps_latest_version(paid_trainee):
    latest = create_change("checkIns", updatedAt=LATER)

    body = await sync_changes(paid_trainee, [latest, edit_change(latest, updatedAt=EARLIER, weightKg=70)])

    assert body["changes"] == [latest]


async def test_generated_row_may_count_from_epoch(paid_trainee):
    change = create_change("mealPlanItems", updatedAt="1970-01-01T00:00:00.000Z")

    body = await sync_changes(paid_trainee, [change])

    assert body["changes"] == [change]


async def test_users_with_same_row_id_keep_their_own_rows(paid_trainee, free_trainee):
    own_change = create_change("profiles", updatedAt=EARLIER)
    other_change = edit_change(own_change, updatedAt=LATER, heightCm=190)
    await sync_changes(paid_trainee, [own_change])

    await sync_changes(free_trainee, [other_change])

    assert (await sync_changes(paid_trainee))["changes"] == [own_change]
    assert (await sync_changes(free_trainee))["changes"] == [other_change]
