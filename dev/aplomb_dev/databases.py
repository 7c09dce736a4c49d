"""Creates, migrates and drops databases for the dev server, the tests and the benchmarks."""

import asyncio
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

from aplomb.database import CONNECT_TIMEOUT_SECONDS
from aplomb_dev.settings import REPOSITORY_DIRECTORY, DevDatabaseSettings


@asynccontextmanager
async def connect_to_maintenance_database(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    connection = await asyncpg.connect(database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        yield connection
    finally:
        await connection.close()


async def create_database(database_url: str) -> None:
    """Create the database unless it exists."""
    async with connect_to_maintenance_database(database_url) as connection:
        with suppress(asyncpg.DuplicateDatabaseError):
            await connection.execute(f'CREATE DATABASE "{make_url(database_url).database}"')


async def drop_database(database_url: str) -> None:
    async with connect_to_maintenance_database(database_url) as connection:
        await connection.execute(f'DROP DATABASE IF EXISTS "{make_url(database_url).database}" WITH (FORCE)')


def create_alembic_config(database_url: str) -> Config:
    return Config(REPOSITORY_DIRECTORY / "server/alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    asyncio.run(create_database(database_url))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database with a unique name, on the server of `DATABASE_URL`."""
    url = make_url(str(DevDatabaseSettings().database_url)).set(database=f"aplomb_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
