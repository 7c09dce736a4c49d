from datetime import UTC, datetime

from sqlalchemy import select

from aplomb.context import AppContext
from aplomb.emails.queue import queue_email
from aplomb.emails.recipients import load_recipients
from aplomb.emails.rules import PASS_NOTICE_PERIOD, is_daytime, list_due_emails
from aplomb.entitlements.models import Purchase

BATCH_SIZE = 500


async def queue_due_emails(context: AppContext) -> None:
    """Only users with a current or recently expired purchase can be due a scheduled e-mail."""
    now = datetime.now(UTC)
    async with context.session_factory() as session:
        statement = select(Purchase.user_id).where(Purchase.expires_at >= now - PASS_NOTICE_PERIOD).distinct()
        user_ids = (await session.scalars(statement)).all()

    for offset in range(0, len(user_ids), BATCH_SIZE):
        async with context.session_factory.begin() as session:
            for recipient in await load_recipients(session, user_ids[offset : offset + BATCH_SIZE], now):
                if is_daytime(recipient, now):
                    for kind, key in list_due_emails(recipient, now).items():
                        await queue_email(session, recipient.user_id, kind, key)
