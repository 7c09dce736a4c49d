"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.errors import ApiError
from aplomb.rate_limits.models import RateLimitWindow


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"
    message = "Too many requests. Retry after the seconds in the `Retry-After` header."


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_request_count: int
    window: timedelta


async def consume_rate_limit(session: AsyncSession, limit: RateLimit, subject: str | UUID) -> None:
    """Count one request. The count is part of the transaction: commit it if a later failure must count."""
    now = datetime.now(UTC)
    has_expired = RateLimitWindow.expires_at <= now
    result = await session.execute(
        insert(RateLimitWindow)
        .values(subject=str(subject), name=limit.name, request_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["subject", "name"],
            set_={
                "request_count": case((has_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case((has_expired, now + limit.window), else_=RateLimitWindow.expires_at),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_request_count:
        raise RateLimitedError(headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))})


async def refund_rate_limit(session: AsyncSession, limit: RateLimit, subject: str | UUID) -> None:
    """Take back one committed request that failed through no fault of the client."""
    await session.execute(
        update(RateLimitWindow)
        .where(RateLimitWindow.subject == str(subject), RateLimitWindow.name == limit.name)
        .values(request_count=RateLimitWindow.request_count - 1)
    )
