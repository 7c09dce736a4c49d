"""Splits a push into the rows to store and the rows to reject."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from pydantic import ValidationError

from aplomb.entitlements.rules import calculate_access_end
from aplomb.entitlements.schemas import Entitlement
from aplomb.sync.rows import SyncedRow
from aplomb.sync.schemas import PushedChange, RejectedRow, RejectionCode
from aplomb.sync.tables import SYNCED_TABLES

# Lets a trainee finish a session that was in progress at expiry.
RECORDING_PERIOD_AFTER_EXPIRY = timedelta(hours=24)

RowsByTable = dict[str, dict[UUID, SyncedRow]]


def validate_changes(
    changes: Iterable[PushedChange], entitlement: Entitlement
) -> tuple[RowsByTable, list[RejectedRow]]:
    """When a push repeats a row, only its latest version is kept."""
    accepted_rows: RowsByTable = defaultdict(dict)
    rejected_rows = []
    for change in changes:
        result = validate_change(change, entitlement)
        if isinstance(result, SyncedRow):
            previous_row = accepted_rows[change.table].get(result.id)
            if previous_row is None or result.updated_at > previous_row.updated_at:
                accepted_rows[change.table][result.id] = result
        else:
            rejected_rows.append(RejectedRow(table=change.table, id=get_row_id(change), code=result))
    return accepted_rows, rejected_rows


def validate_change(change: PushedChange, entitlement: Entitlement) -> SyncedRow | RejectionCode:
    table = SYNCED_TABLES.get(change.table)
    if table is None:
        return "unknown_table"
    try:
        row = table.row_schema.model_validate(change.row)
    except ValidationError:
        return "invalid_row"

    if not table.is_paid or entitlement.is_entitled:
        return row
    if entitlement.expires_at is None:
        return "entitlement_required"
    access_end = calculate_access_end(entitlement.expires_at, entitlement.renews)
    return row if row.updated_at <= access_end + RECORDING_PERIOD_AFTER_EXPIRY else "entitlement_expired"


def get_row_id(change: PushedChange) -> str:
    """Return the id as the client sent it, or an empty string when it cannot be echoed."""
    row_id = change.row.get("id")
    return row_id if isinstance(row_id, str) and row_id.isprintable() else ""
