"""The `Context` and `Session` route parameters."""

from collections.abc import AsyncIterator
from typing import Annotated

import structlog
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.context import AppContext, get_app_context
from aplomb.database import is_connection_error
from aplomb.errors import ApiError, ServiceUnavailableError

logger = structlog.get_logger()


async def get_context(connection: HTTPConnection) -> AppContext:
    return get_app_context(connection.app)


Context = Annotated[AppContext, Depends(get_context)]


async def open_session(context: Context) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    try:
        async with context.session_factory() as session:
            yield session
            await session.commit()
    except Exception as error:
        if isinstance(error, ApiError) or not is_connection_error(error):
            raise
        logger.warning("service_unavailable", error=repr(error))
        raise ServiceUnavailableError from error


# With `scope="function"` the commit precedes the response, so an acknowledged write is durable.
Session = Annotated[AsyncSession, Depends(open_session, scope="function")]
