"""Sends queued e-mails at most once, and retries those that the SMTP server did not accept."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select, update

from aplomb.context import AppContext
from aplomb.emails.mailer import MailerError
from aplomb.emails.models import QueuedEmail
from aplomb.emails.recipients import Recipient, load_recipients
from aplomb.emails.rendering import render_notification_email
from aplomb.emails.rules import is_daytime, list_due_emails

RETRY_DELAYS = (timedelta(minutes=1), timedelta(minutes=5), timedelta(minutes=15), timedelta(hours=1))
NIGHT_POSTPONEMENT = timedelta(minutes=30)
PLAN_READY_LIFETIME = timedelta(days=2)

logger = structlog.get_logger()


async def deliver_queued_emails(context: AppContext) -> None:
    while await deliver_next_email(context):
        pass


async def deliver_next_email(context: AppContext) -> bool:
    """Send, postpone or cancel one e-mail. Return False when none is waiting."""
    now = datetime.now(UTC)
    async with context.session_factory.begin() as session:
        email = await session.scalar(
            select(QueuedEmail)
            .where(QueuedEmail.status == "pending", QueuedEmail.next_attempt_at <= now)
            .order_by(QueuedEmail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if email is None:
            return False

        [recipient] = await load_recipients(session, [email.user_id], now)
        if not is_still_due(email, recipient, now):
            email.status = "cancelled"
        elif email.kind != "plan_ready" and not is_daytime(recipient, now):
            email.next_attempt_at = now + NIGHT_POSTPONEMENT
        else:
            # Committed before the SMTP call, so that a crash during the call cannot cause a duplicate.
            email.status = "sending"

    if email.status == "sending":
        await send_email(context, email, recipient)
    return True


def is_still_due(email: QueuedEmail, recipient: Recipient, now: datetime) -> bool:
    if email.kind == "plan_ready":
        return recipient.preferences.notifications_enabled and now - email.created_at <= PLAN_READY_LIFETIME
    return list_due_emails(recipient, now).get(email.kind) == email.key


async def send_email(context: AppContext, email: QueuedEmail, recipient: Recipient) -> None:
    statement = (
        update(QueuedEmail)
        .filter_by(user_id=email.user_id, kind=email.kind, key=email.key)
        .values(attempt_count=email.attempt_count + 1)
    )
    try:
        await context.services.mailer.send(render_notification_email(context.settings, recipient, email.kind))
    except MailerError:
        retry_delay = RETRY_DELAYS[min(email.attempt_count, len(RETRY_DELAYS) - 1)]
        statement = statement.values(status="pending", next_attempt_at=datetime.now(UTC) + retry_delay)
    else:
        statement = statement.values(status="sent")
        logger.info("email_sent", kind=email.kind, user_id=str(email.user_id))

    async with context.session_factory.begin() as session:
        await session.execute(statement)
