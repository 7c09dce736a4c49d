import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.auth.apple_client import AppleClient
from aplomb.auth.errors import AppleSignInUnavailableError, InvalidAppleCredentialsError
from aplomb.auth.models import AppleIdentity, DeletedAccount, SignInCode, hash_user_id
from aplomb.context import Services
from aplomb.events.publishing import publish_event
from aplomb.rate_limits.models import RateLimitWindow

logger = structlog.get_logger()


async def erase_account(session: AsyncSession, services: Services, user: User) -> None:
    """Delete every row and file of `user`. A failure rolls the rows back, so the client can retry."""
    if services.apple_client is not None:
        await revoke_apple_tokens(session, services.apple_client, user)

    await session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    # Every table with a `user_id` cascades from `users`.
    await session.execute(delete(User).where(User.id == user.id))
    await session.execute(
        delete(RateLimitWindow).where(RateLimitWindow.subject.in_([user.email, str(user.id)]))
    )
    await session.merge(DeletedAccount(user_id_hash=hash_user_id(user.id)))
    await services.photo_storage.delete_all(user.id)
    await publish_event(session, user.id, "tokenRevoked")


async def revoke_apple_tokens(session: AsyncSession, apple: AppleClient, user: User) -> None:
    """An outage at Apple does not keep a user from deleting their data."""
    refresh_tokens = await session.scalars(
        select(AppleIdentity.refresh_token).where(AppleIdentity.user_id == user.id)
    )
    for refresh_token in refresh_tokens:
        try:
            await apple.revoke_token(refresh_token)
        except (AppleSignInUnavailableError, InvalidAppleCredentialsError) as error:
            logger.warning("apple_token_revocation_failed", code=error.code)
