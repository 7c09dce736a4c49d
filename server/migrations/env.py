"""Migrates the database at `DATABASE_URL`, or at the `database_url` attribute of the Alembic config."""

import asyncio

from alembic import context
from sqlalchemy import Connection

from aplomb.database import create_engine
from aplomb.metadata import metadata
from aplomb.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    database_url = (
        context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
    )
    engine = create_engine(database_url)
    try:
        async with engine.connect() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


asyncio.run(migrate_database())
