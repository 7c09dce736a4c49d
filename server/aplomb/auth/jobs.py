from datetime import UTC, datetime, timedelta

from sqlalchemy import delete

from aplomb.auth.models import AuthToken, SignInCode
from aplomb.context import AppContext
from aplomb.rate_limits.models import RateLimitWindow
from aplomb.scheduler import Job

# While its row exists, an expired code is reported as expired rather than incorrect.
RETENTION_AFTER_EXPIRY = timedelta(days=1)


async def delete_expired_rows(context: AppContext) -> None:
    cutoff = datetime.now(UTC) - RETENTION_AFTER_EXPIRY
    for model in (SignInCode, AuthToken, RateLimitWindow):
        async with context.session_factory.begin() as session:
            await session.execute(delete(model).where(model.expires_at < cutoff))


JOBS = (Job("delete_expired_rows", timedelta(hours=1), delete_expired_rows),)
