"""Pushes and pulls in one transaction. The later `updatedAt` wins; on a tie, the stored row."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.accounts.service import lock_user
from aplomb.auth.errors import AccountDeletedError
from aplomb.entitlements.rules import calculate_access_end
from aplomb.events.publishing import create_payload
from aplomb.sync.schemas import CHANGE_SCHEMAS, Change, RejectedRow, SyncRequest, SyncResponse
from aplomb.sync.statements import LOCK_USER_WITH_PURCHASES, PAGE_SIZE, PULL, SELECTS_BY_ID, UPSERTS
from aplomb.sync.validation import RowsByTable, validate_changes


@dataclass
class PushResult:
    start_version: int
    end_version: int
    stored_changes: list[Change] = field(default_factory=list)
    losing_ids: defaultdict[str, set[UUID]] = field(default_factory=lambda: defaultdict(set))


async def synchronize(session: AsyncSession, user: User, request: SyncRequest) -> SyncResponse:
    push = PushResult(user.sync_version, user.sync_version)
    rejected_rows: list[RejectedRow] = []
    if request.changes:
        version, access_end = await lock_user_for_push(session, user.id)
        accepted_rows, rejected_rows = validate_changes(request.changes, access_end)
        push = await upsert_rows(session, user.id, version, accepted_rows)

    # A cursor ahead of the server predates a restore from backup: the client must pull everything again.
    cursor = request.cursor if request.cursor <= push.start_version else 0
    if cursor == push.start_version:
        # The client was up to date, so the only rows after its cursor are those that it just pushed.
        changes, cursor, has_more = push.stored_changes, push.end_version, False
    else:
        changes, cursor, has_more = await pull_page(session, user.id, cursor)

    return SyncResponse(
        cursor=cursor,
        has_more=has_more,
        remaining_count=max(push.end_version - cursor, 1) if has_more else 0,
        changes=changes + await load_winners(session, user.id, push, changes),
        rejected_rows=rejected_rows,
    )


async def store_rows(session: AsyncSession, user_id: UUID, rows_by_table: RowsByTable) -> None:
    """Write rows on the server's own behalf, under the same rules as a push."""
    await upsert_rows(session, user_id, await lock_user(session, user_id), rows_by_table)


async def lock_user_for_push(session: AsyncSession, user_id: UUID) -> tuple[int, datetime | None]:
    """Do what `lock_user` does, and read the end of the user's paid access in the same round trip."""
    records = (await session.execute(LOCK_USER_WITH_PURCHASES, {"user_id": user_id})).all()
    if not records:
        raise AccountDeletedError
    access_ends = [
        calculate_access_end(record.expires_at, record.renews) for record in records if record.expires_at
    ]
    return records[0].sync_version, max(access_ends, default=None)


async def upsert_rows(
    session: AsyncSession, user_id: UUID, version: int, rows_by_table: RowsByTable
) -> PushResult:
    """The caller holds the user's lock, so versions commit in order and a pull skips no row."""
    push = PushResult(version, version)
    for table_name, rows in rows_by_table.items():
        records = [
            {**row.model_dump(), "user_id": user_id, "version": push.end_version + offset}
            for offset, row in enumerate(rows.values(), start=1)
        ]
        parameters = {
            "rows": to_json(records).decode(),
            "owner_id": user_id,
            "payload": create_payload(user_id, "rowsChanged"),
        }
        stored_versions = dict((await session.execute(UPSERTS[table_name], parameters)).all())

        push.end_version = max(stored_versions.values(), default=push.end_version)
        for row in rows.values():
            if row.id in stored_versions:
                push.stored_changes.append(CHANGE_SCHEMAS[table_name](table=table_name, row=row))
            else:
                push.losing_ids[table_name].add(row.id)
    return push


async def pull_page(session: AsyncSession, user_id: UUID, cursor: int) -> tuple[list[Change], int, bool]:
    """Return the changes, the cursor after them, and whether more follow."""
    records = (await session.execute(PULL, {"user_id": user_id, "cursor": cursor})).all()
    page = records[:PAGE_SIZE]
    changes = [CHANGE_SCHEMAS[record.table].model_validate(record) for record in page]
    return changes, page[-1].version if page else cursor, len(records) > PAGE_SIZE


async def load_winners(
    session: AsyncSession, user_id: UUID, push: PushResult, pulled_changes: Sequence[Change]
) -> list[Change]:
    """Return the stored rows that beat a pushed row and are not among `pulled_changes`."""
    winners = []
    for table_name, losing_ids in push.losing_ids.items():
        row_ids = losing_ids - {change.row.id for change in pulled_changes if change.table == table_name}
        records = await session.execute(
            SELECTS_BY_ID[table_name], {"user_id": user_id, "row_ids": list(row_ids)}
        )
        winners += [CHANGE_SCHEMAS[table_name].model_validate(record) for record in records]
    return winners
