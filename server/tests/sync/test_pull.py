import asyncio

from tests.rows import create_change, sync_changes


def get_ids(changes):
    return [change["row"]["id"] for change in changes]


async def test_pull_returns_only_changes_after_cursor(paid_trainee):
    cursor = (await sync_changes(paid_trainee, [create_change("checkIns")]))["cursor"]
    new_change = create_change("foodEntries")
    await sync_changes(paid_trainee, [new_change])

    body = await sync_changes(paid_trainee, cursor=cursor)

    assert body["changes"] == [new_change]


async def test_push_also_pulls_rows_of_another_device(paid_trainee):
    other_change, own_change = create_change("checkIns"), create_change("foodEntries")
    await sync_changes(paid_trainee, [other_change])

    body = await sync_changes(paid_trainee, [own_change], cursor=0)

    assert body["changes"] == [other_change, own_change]


async def test_cursor_covers_push_in_which_some_rows_lose(paid_trainee):
    replayed_change = create_change("checkIns")
    cursor = (await sync_changes(paid_trainee, [replayed_change]))["cursor"]
    changes = [replayed_change, create_change("checkIns"), create_change("setLogs")]

    body = await sync_changes(paid_trainee, changes, cursor)

    assert sorted(get_ids(body["changes"])) == sorted(get_ids(changes))
    assert (await sync_changes(paid_trainee, cursor=body["cursor"]))["changes"] == []


async def test_pages_cover_every_row_once(paid_trainee):
    set_logs = [create_change("setLogs") for _ in range(400)]
    food_entries = [create_change("foodEntries") for _ in range(300)]
    await sync_changes(paid_trainee, set_logs)
    await sync_changes(paid_trainee, food_entries)

    first_page = await sync_changes(paid_trainee)
    last_page = await sync_changes(paid_trainee, cursor=first_page["cursor"])

    assert (first_page["hasMore"], first_page["remainingCount"]) == (True, 200)
    assert (last_page["hasMore"], last_page["remainingCount"]) == (False, 0)
    assert get_ids(first_page["changes"] + last_page["changes"]) == get_ids(set_logs + food_entries)


async def test_large_page_is_compressed(paid_trainee):
    await sync_changes(paid_trainee, [create_change("setLogs") for _ in range(100)])

    response = await paid_trainee.client.post("/sync", json={"cursor": 0, "changes": []})

    assert response.headers["Content-Encoding"] == "gzip"


async def test_cursor_ahead_of_restored_database_pulls_everything(paid_trainee):
    change = create_change("checkIns")
    await sync_changes(paid_trainee, [change])

    body = await sync_changes(paid_trainee, cursor=1000)

    assert (body["cursor"], body["changes"]) == (1, [change])


async def test_concurrent_pushes_never_make_pull_skip_row(paid_trainee):
    batches = [[create_change(table) for table in ("setLogs", "foodEntries", "checkIns")] for _ in range(40)]
    connection_slots = asyncio.Semaphore(8)

    async def push(batch):
        async with connection_slots:
            await sync_changes(paid_trainee, batch)

    pushes = asyncio.gather(*map(push, batches))
    pulled_ids, cursor, is_last_pull = [], 0, False
    while not is_last_pull:
        is_last_pull = pushes.done()
        body = await sync_changes(paid_trainee, cursor=cursor)
        pulled_ids += get_ids(body["changes"])
        cursor = body["cursor"]
    await pushes

    assert sorted(pulled_ids) == sorted(row_id for batch in batches for row_id in get_ids(batch))
