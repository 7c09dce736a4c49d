"""Writes a user's rows and photos to a ZIP archive, one batch or photo in memory at a time."""

import asyncio
from collections.abc import Sequence
from typing import IO
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import ColumnElement, Table, Text, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.metadata import metadata
from aplomb.photos.storage import PhotoStorage

BATCH_SIZE = 1000
EXCLUDED_TABLE_NAMES = {
    "apple_identities",
    "deleted_accounts",
    "auth_tokens",
    "rate_limit_windows",
    "sign_in_codes",
}


async def write_export(
    session: AsyncSession, photo_storage: PhotoStorage, user_id: UUID, file: IO[bytes]
) -> None:
    with ZipFile(file, "w", ZIP_DEFLATED) as archive:
        for table in metadata.sorted_tables:
            if table.name not in EXCLUDED_TABLE_NAMES:
                with archive.open(f"{table.name}.json", "w") as entry:
                    await write_table(session, table, user_id, entry)
        for key in await photo_storage.list_keys(user_id):
            jpeg = await photo_storage.read(user_id, key)
            await asyncio.to_thread(archive.writestr, f"photos/{key}.jpg", jpeg, ZIP_STORED)


async def write_table(session: AsyncSession, table: Table, user_id: UUID, entry: IO[bytes]) -> None:
    """Write a JSON array with one row per line."""
    statement = select(cast(func.to_json(table.table_valued()), Text)).where(match_user_rows(table, user_id))
    rows = await session.stream_scalars(statement.execution_options(yield_per=BATCH_SIZE))
    batch: Sequence[str]
    separator = "\n"
    entry.write(b"[")
    async for batch in rows.partitions():
        await asyncio.to_thread(entry.write, (separator + ",\n".join(batch)).encode())
        separator = ",\n"
    entry.write(b"\n]\n")


def match_user_rows(table: Table, user_id: UUID) -> ColumnElement[bool]:
    """A table without `user_id` belongs to the owner of its parent row."""
    if table.name == "users":
        return table.c.id == user_id
    if "user_id" in table.c:
        return table.c.user_id == user_id
    parent_key = next(key for key in table.foreign_keys if key.ondelete == "CASCADE")
    parent_ids = select(parent_key.column).where(match_user_rows(parent_key.column.table, user_id))
    return parent_key.parent.in_(parent_ids)
