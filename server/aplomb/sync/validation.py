"""Splits a push into the rows to store and the rows to reject."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from pydantic import ValidationError

from aplomb.entitlements.rules import is_recorded_in_time
from aplomb.sync.rows import SyncedRow
from aplomb.sync.schemas import PushedChange, RejectedRow, RejectionCode
from aplomb.sync.tables import SYNCED_TABLES

RowsByTable = dict[str, dict[UUID, SyncedRow]]


def validate_changes(
    changes: Iterable[PushedChange], access_end: datetime | None
) -> tuple[RowsByTable, list[RejectedRow]]:
    """When a push repeats a row, only its latest version is kept."""
    accepted_rows: RowsByTable = defaultdict(dict)
    rejected_rows = []
    for change in changes:
        result = validate_change(change, access_end)
        if isinstance(result, SyncedRow):
            previous_row = accepted_rows[change.table].get(result.id)
            if previous_row is None or result.updated_at > previous_row.updated_at:
                accepted_rows[change.table][result.id] = result
        else:
            rejected_rows.append(RejectedRow(table=change.table, id=get_row_id(change), code=result))
    return accepted_rows, rejected_rows


def validate_change(change: PushedChange, access_end: datetime | None) -> SyncedRow | RejectionCode:
    table = SYNCED_TABLES.get(change.table)
    if table is None:
        return "unknown_table"
    try:
        row = table.row_schema.model_validate(change.row)
    except ValidationError:
        return "invalid_row"

    if not table.is_paid:
        return row
    if access_end is None:
        return "entitlement_required"
    return row if is_recorded_in_time(row.updated_at, access_end) else "entitlement_expired"


def get_row_id(change: PushedChange) -> str:
    """Return the id as the client sent it, or an empty string when it cannot be echoed."""
    row_id = change.row.get("id")
    return row_id if isinstance(row_id, str) and row_id.isprintable() else ""
