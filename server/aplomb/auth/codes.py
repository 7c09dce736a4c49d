"""One-time sign-in codes."""

import hmac
import secrets
from datetime import UTC, datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.accounts.service import find_or_create_user
from aplomb.auth.errors import CodeExpiredError, InvalidCodeError, TooManyAttemptsError
from aplomb.auth.models import SignInCode
from aplomb.schemas import Locale
from aplomb.settings import Settings

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=15)
MAX_FAILED_ATTEMPTS = 5


def hash_code(settings: Settings, email: str, code: str) -> str:
    """The hash is keyed because a million candidates are quick to try against a leaked table."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"sign-in:{email}:{code}".encode(), "sha256").hexdigest()


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


async def store_code(
    session: AsyncSession, settings: Settings, email: str, locale: Locale, code: str
) -> None:
    """Replace the previous code of `email`, and reset its attempts."""
    values = {
        "code_hash": hash_code(settings, email, code),
        "locale": locale,
        "failed_attempt_count": 0,
        "expires_at": datetime.now(UTC) + CODE_LIFETIME,
    }
    await session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )


async def redeem_code(session: AsyncSession, settings: Settings, email: str, code: str) -> User:
    """Consume the code and return its user, who is created at the first sign-in."""
    stored_code = await session.get(SignInCode, email, with_for_update=True)
    if stored_code is None:
        raise InvalidCodeError
    if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        raise TooManyAttemptsError
    if not hmac.compare_digest(stored_code.code_hash, hash_code(settings, email, code)):
        stored_code.failed_attempt_count += 1
        # The error would otherwise roll the count back.
        await session.commit()
        raise InvalidCodeError
    if stored_code.expires_at <= datetime.now(UTC):
        raise CodeExpiredError

    await session.delete(stored_code)
    return await find_or_create_user(session, email, stored_code.locale)
