"""Sends the sign-in e-mail, within its rate limits."""

from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.auth.codes import CODE_LIFETIME, generate_code, store_code
from aplomb.auth.errors import EmailDeliveryFailedError
from aplomb.context import AppContext
from aplomb.emails.mailer import MailerError
from aplomb.emails.rendering import render_sign_in_email
from aplomb.rate_limits.service import RateLimit, consume_rate_limit, refund_rate_limit
from aplomb.schemas import Locale
from aplomb.settings import is_loopback_host

EMAIL_BURST_LIMIT = RateLimit("sign_in_email_burst", 5, timedelta(minutes=15))
EMAIL_DAILY_LIMIT = RateLimit("sign_in_email_daily", 20, timedelta(days=1))
CLIENT_LIMIT = RateLimit("sign_in_client", 100, timedelta(hours=1))


async def send_sign_in_link(
    session: AsyncSession, context: AppContext, email: str, locale: Locale, client_host: str | None
) -> None:
    limits = [(EMAIL_BURST_LIMIT, email), (EMAIL_DAILY_LIMIT, email)]
    # A loopback client is a proxy that forwards no address: all users would share its limit.
    if client_host and not is_loopback_host(client_host):
        limits.append((CLIENT_LIMIT, client_host))
    for limit, subject in limits:
        await consume_rate_limit(session, limit, subject)

    # Release the connection, so that a slow SMTP server cannot exhaust the pool.
    await session.commit()

    code = generate_code()
    message = render_sign_in_email(context.settings, email, locale, code, CODE_LIFETIME)
    try:
        await context.services.mailer.send(message)
    except MailerError as error:
        for limit, subject in limits:
            await refund_rate_limit(session, limit, subject)
        await session.commit()
        raise EmailDeliveryFailedError from error
    # Only a sent code is stored: refunded requests would otherwise allow unlimited guesses.
    await store_code(session, context.settings, email, locale, code)
