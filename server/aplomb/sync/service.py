"""Pushes and pulls in one transaction. The later `updatedAt` wins; on a tie, the stored row."""

from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.accounts.service import lock_user
from aplomb.entitlements.service import load_entitlement
from aplomb.events.publishing import publish_event
from aplomb.sync.schemas import CHANGE_SCHEMAS, Change, RejectedRow, SyncRequest, SyncResponse
from aplomb.sync.statements import PAGE_SIZE, PULL, UPSERTS, select_changes
from aplomb.sync.tables import SYNCED_TABLES
from aplomb.sync.validation import RowsByTable, validate_changes


async def synchronize(session: AsyncSession, user: User, request: SyncRequest) -> SyncResponse:
    # A cursor ahead of the server predates a restore from backup: the client must pull everything again.
    cursor = request.cursor if request.cursor <= user.sync_version else 0

    losing_ids: dict[str, set[UUID]] = {}
    rejected_rows: list[RejectedRow] = []
    if request.changes:
        accepted_rows, rejected_rows = validate_changes(
            request.changes, await load_entitlement(session, user.id)
        )
        losing_ids = await store_rows(session, user.id, accepted_rows)

    records = (await session.execute(PULL, {"user_id": user.id, "cursor": cursor})).all()
    page = records[:PAGE_SIZE]
    changes = [CHANGE_SCHEMAS[record.table].model_validate(record) for record in page]
    for table_name, row_ids in losing_ids.items():
        pulled_ids = {change.row.id for change in changes if change.table == table_name}
        changes.extend(await load_changes(session, user.id, table_name, row_ids - pulled_ids))

    next_cursor = page[-1].version if page else cursor
    has_more = len(records) > PAGE_SIZE
    return SyncResponse(
        cursor=next_cursor,
        has_more=has_more,
        remaining_count=max(user.sync_version - next_cursor, 1) if has_more else 0,
        changes=changes,
        rejected_rows=rejected_rows,
    )


async def store_rows(
    session: AsyncSession, user_id: UUID, rows_by_table: RowsByTable
) -> dict[str, set[UUID]]:
    """Return, by table, the ids of the rows that lost to a stored row."""
    # The lock makes versions commit in order, so a pull cannot pass a row that is still uncommitted.
    version = await lock_user(session, user_id)
    losing_ids = {}
    has_stored_rows = False
    for table_name, rows in rows_by_table.items():
        records = [
            {**row.model_dump(), "user_id": user_id, "version": version + offset}
            for offset, row in enumerate(rows.values(), start=1)
        ]
        version += len(records)
        stored_ids = set(await session.scalars(UPSERTS[table_name], {"rows": to_json(records).decode()}))
        losing_ids[table_name] = rows.keys() - stored_ids
        has_stored_rows = has_stored_rows or bool(stored_ids)

    if has_stored_rows:
        await session.execute(update(User).where(User.id == user_id).values(sync_version=version))
        await publish_event(session, user_id, "rowsChanged")
    return losing_ids


async def load_changes(
    session: AsyncSession, user_id: UUID, table_name: str, row_ids: Collection[UUID]
) -> Sequence[Change]:
    if not row_ids:
        return []
    statement = select_changes(table_name).where(SYNCED_TABLES[table_name].model.id.in_(row_ids))
    records = await session.execute(statement, {"user_id": user_id})
    return [CHANGE_SCHEMAS[table_name].model_validate(record) for record in records]
