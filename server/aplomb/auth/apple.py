"""Sign in with Apple."""

import hashlib

import jwt
from pydantic import BaseModel, ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.accounts.service import find_or_create_user
from aplomb.auth.apple_client import APPLE_URL, AppleClient
from aplomb.auth.errors import AppleEmailUnverifiedError, InvalidAppleCredentialsError
from aplomb.auth.models import AppleIdentity
from aplomb.auth.schemas import AppleSignInRequest, EmailAddress

CLOCK_SKEW_SECONDS = 30


class AppleClaims(BaseModel):
    sub: str
    nonce: str
    email: EmailAddress | None = None
    # Apple sends either a boolean or the text "true" or "false".
    email_verified: bool = False


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


async def verify_identity_token(apple: AppleClient, identity_token: str, nonce: str) -> AppleClaims:
    try:
        signing_key = await apple.get_signing_key(jwt.get_unverified_header(identity_token).get("kid", ""))
        payload = jwt.decode(
            identity_token,
            signing_key,
            ["RS256"],
            issuer=APPLE_URL,
            audience=apple.bundle_id,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp"]},
        )
        claims = AppleClaims.model_validate(payload)
    except (jwt.InvalidTokenError, ValidationError) as error:
        raise InvalidAppleCredentialsError from error
    if claims.nonce != hash_nonce(nonce):
        raise InvalidAppleCredentialsError("The identity token's nonce is not the SHA-256 of `nonce`.")
    return claims


async def authenticate_with_apple(
    session: AsyncSession, apple: AppleClient, request: AppleSignInRequest
) -> User:
    claims = await verify_identity_token(apple, request.identity_token, request.nonce)
    refresh_token = await apple.exchange_code(request.authorization_code)

    identity = await session.get(AppleIdentity, claims.sub)
    if identity is not None:
        identity.refresh_token = refresh_token
        return await session.get_one(User, identity.user_id)

    if claims.email is None or not claims.email_verified:
        raise AppleEmailUnverifiedError
    user = await find_or_create_user(session, claims.email, request.locale)
    await session.execute(
        insert(AppleIdentity)
        .values(subject=claims.sub, user_id=user.id, refresh_token=refresh_token)
        .on_conflict_do_nothing()
    )
    return user
