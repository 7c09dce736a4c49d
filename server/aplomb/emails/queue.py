from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.emails.models import EmailKind, QueuedEmail


async def queue_email(session: AsyncSession, user_id: UUID, kind: EmailKind, key: str) -> None:
    """Queue an e-mail for the delivery job, unless one with this `kind` and `key` was ever queued."""
    now = datetime.now(UTC)
    await session.execute(
        insert(QueuedEmail)
        .values(user_id=user_id, kind=kind, key=key, next_attempt_at=now, created_at=now)
        .on_conflict_do_nothing()
    )
