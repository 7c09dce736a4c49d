"""Bearer tokens: JWTs whose expiry is stored on the server, where use extends it."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.auth.errors import AccountDeletedError, UnauthorizedError
from aplomb.auth.models import AuthToken, DeletedAccount, hash_user_id
from aplomb.events.publishing import publish_event
from aplomb.settings import Settings

ALGORITHM = "HS256"
AUDIENCE = "aplomb:api"
TOKEN_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
VERIFIED_TOKEN_CACHE_SIZE = 10_000

SELECT_TOKEN = select(User, AuthToken.expires_at).join(AuthToken).where(AuthToken.id == bindparam("token_id"))


@dataclass(frozen=True)
class Authentication:
    user: User
    token_id: UUID


def issue_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    token = AuthToken(id=uuid4(), user_id=user_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(token)
    claims = {"sub": str(user_id), "jti": str(token.id), "aud": AUDIENCE}
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), ALGORITHM)


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def verify_signature(token: str, secret: str) -> tuple[UUID, UUID]:
    """Return the token id and the user id. Caching is safe: the database decides expiry and revocation."""
    try:
        claims = jwt.decode(token, secret, [ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return UUID(claims["jti"]), UUID(claims["sub"])


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Authentication:
    token_id, user_id = verify_signature(token, settings.jwt_secret.get_secret_value())
    row = (await session.execute(SELECT_TOKEN, {"token_id": token_id})).one_or_none()
    now = datetime.now(UTC)
    if row is None and await session.get(DeletedAccount, hash_user_id(user_id)) is not None:
        raise AccountDeletedError
    if row is None or row.expires_at <= now:
        raise UnauthorizedError

    if row.expires_at <= now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        await session.execute(
            update(AuthToken).where(AuthToken.id == token_id).values(expires_at=now + TOKEN_LIFETIME)
        )
        # Holding this row lock during the request would block the device's other requests.
        await session.commit()
    return Authentication(row.User, token_id)


async def revoke_token(session: AsyncSession, authentication: Authentication) -> None:
    await session.execute(delete(AuthToken).where(AuthToken.id == authentication.token_id))
    await publish_event(session, authentication.user.id, "tokenRevoked")
