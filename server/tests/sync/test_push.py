import pytest

from aplomb.sync.tables import SYNCED_TABLES
from tests.rows import create_change, sync_changes


@pytest.mark.parametrize("table", SYNCED_TABLES)
async def test_pull_returns_row_as_pushed(paid_trainee, table):
    change = create_change(table)
    await sync_changes(paid_trainee, [change])

    body = await sync_changes(paid_trainee)

    assert body["changes"] == [change]
