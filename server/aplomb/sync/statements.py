"""The SQL of a sync. Rows travel as JSON, so each statement is built and prepared once for any row count."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Executable,
    Select,
    Table,
    Text,
    any_,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    select,
    union_all,
    update,
)
from sqlalchemy.dialects.postgresql import JSON, insert

from aplomb.accounts.models import User
from aplomb.database import Base
from aplomb.entitlements.models import Purchase
from aplomb.events.publishing import NOTIFY_PAYLOAD
from aplomb.sync.models import SyncedModel
from aplomb.sync.tables import SYNCED_TABLES

PAGE_SIZE = 500


def get_table(model: type[Base]) -> Table:
    return model.metadata.tables[model.__tablename__]


def build_upsert(model: type[SyncedModel]) -> Select[UUID, int]:
    """Store the rows of the JSON array `rows` that are new or later, and select their ids and versions.

    If any was stored, the same round trip advances the sync version of `owner_id` and notifies `payload`.
    """
    table = get_table(model)
    column_names = table.columns.keys()
    pushed_rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    insertion = insert(table).from_select(column_names, select(pushed_rows))
    stored_rows = (
        insertion.on_conflict_do_update(
            constraint=table.primary_key,
            set_={
                column.name: insertion.excluded[column.name]
                for column in table.columns
                if not column.primary_key
            },
            where=insertion.excluded.updated_at > table.c.updated_at,
        )
        .returning(table.c.id, table.c.version)
        .cte("stored_rows")
    )

    users = get_table(User)
    latest_version = select(func.max(stored_rows.c.version)).scalar_subquery()
    updated_user = (
        update(users)
        .where(users.c.id == bindparam("owner_id"), latest_version.is_not(None))
        .values(sync_version=latest_version)
        .returning(NOTIFY_PAYLOAD)
        .cte("updated_user")
    )
    return select(stored_rows.c.id, stored_rows.c.version).add_cte(updated_user)


def select_changes(table_name: str) -> Select[Any, Any, Any]:
    table = get_table(SYNCED_TABLES[table_name].model)
    return select(
        literal(table_name).label("table"),
        func.to_json(table.table_valued(), type_=JSON).label("row"),
        table.c.version,
    ).where(table.c.user_id == bindparam("user_id"))


def build_pull() -> Executable:
    """Select one page after `cursor`, plus one row. A single statement reads all tables in one snapshot."""
    version = literal_column("version", type_=BigInteger)
    pages = [
        select_changes(name).where(version > bindparam("cursor")).order_by(version).limit(PAGE_SIZE + 1)
        for name in SYNCED_TABLES
    ]
    return union_all(*pages).order_by(version).limit(PAGE_SIZE + 1)


UPSERTS = {name: build_upsert(table.model) for name, table in SYNCED_TABLES.items()}
PULL = build_pull()
SELECTS_BY_ID = {
    name: select_changes(name).where(get_table(table.model).c.id == any_(bindparam("row_ids")))
    for name, table in SYNCED_TABLES.items()
}
LOCK_USER_WITH_PURCHASES = (
    select(User.sync_version, Purchase.expires_at, Purchase.renews)
    .outerjoin(Purchase)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True, of=User)
)
