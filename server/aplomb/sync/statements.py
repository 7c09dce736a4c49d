"""The SQL of a sync. Rows travel as JSON, so each statement is built and prepared once for any row count."""

from typing import Any

from sqlalchemy import (
    BigInteger,
    Executable,
    Select,
    Table,
    Text,
    bindparam,
    cast,
    func,
    literal,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import JSON, insert

from aplomb.sync.models import SyncedModel
from aplomb.sync.tables import SYNCED_TABLES

PAGE_SIZE = 500


def get_table(model: type[SyncedModel]) -> Table:
    return model.metadata.tables[model.__tablename__]


def build_upsert(model: type[SyncedModel]) -> Executable:
    """Store the rows of the JSON array `rows` that are new or later, and return their ids."""
    table = get_table(model)
    column_names = table.columns.keys()
    pushed_rows = func.json_populate_recordset(
        literal_column(f"NULL::{table.name}"), cast(bindparam("rows", type_=Text), JSON)
    ).table_valued(*column_names)
    statement = insert(table).from_select(column_names, select(pushed_rows))
    return statement.on_conflict_do_update(
        constraint=table.primary_key,
        set_={
            column.name: statement.excluded[column.name] for column in table.columns if not column.primary_key
        },
        where=statement.excluded.updated_at > table.c.updated_at,
    ).returning(table.c.id)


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
