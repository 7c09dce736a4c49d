"""The engine, the declarative base and the column helpers that every domain shares."""

from datetime import datetime
from typing import Annotated, Any, ClassVar, get_args
from uuid import UUID

import asyncpg
from pydantic import AnyUrl
from sqlalchemy import CheckConstraint, DateTime, Double, ForeignKey, MetaData, Text, column, exc, make_url
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 20

SessionFactory = async_sessionmaker[AsyncSession]

# Account deletion relies on this cascade.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        dict[str, Any]: JSONB,
    }


def check_range(column_name: str, minimum: int, maximum: int) -> CheckConstraint:
    return CheckConstraint(column(column_name).between(minimum, maximum), name=f"{column_name}_range")


def check_choice(column_name: str, literal_type: object) -> CheckConstraint:
    return CheckConstraint(column(column_name).in_(get_args(literal_type)), name=f"{column_name}_choice")


def create_engine(database_url: AnyUrl | str) -> AsyncEngine:
    return create_async_engine(
        make_url(str(database_url)).set(drivername="postgresql+asyncpg", query={}),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        # asyncpg reads libpq options such as `sslmode` from a DSN only.
        connect_args={"dsn": str(database_url), "timeout": CONNECT_TIMEOUT_SECONDS},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def is_connection_error(error: BaseException | None) -> bool:
    """Whether `error`, or one of its causes, means that PostgreSQL is unreachable or restarting."""
    if error is None:
        return False
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    connection_errors = (
        OSError,
        exc.TimeoutError,
        asyncpg.OperatorInterventionError,
        asyncpg.PostgresConnectionError,
        asyncpg.TooManyConnectionsError,
    )
    return isinstance(error, connection_errors) or is_connection_error(error.__cause__)
