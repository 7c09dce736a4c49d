from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import Preferences, User
from aplomb.accounts.schemas import Account, AccountPreferences
from aplomb.auth.errors import AccountDeletedError
from aplomb.schemas import Locale


async def find_user_by_email(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email))


async def find_or_create_user(session: AsyncSession, email: str, locale: Locale) -> User:
    """`email` must be normalized, as `EmailAddress` does."""
    users = await session.scalars(
        insert(User)
        .values(id=uuid4(), email=email, sign_in_locale=locale, created_at=datetime.now(UTC))
        .on_conflict_do_update(index_elements=["email"], set_={"sign_in_locale": locale})
        .returning(User)
    )
    return users.one()


async def lock_user(session: AsyncSession, user_id: UUID) -> int:
    """Serialize the user's writes until the transaction ends, and return the current sync version."""
    sync_version = await session.scalar(
        select(User.sync_version).where(User.id == user_id).with_for_update(key_share=True)
    )
    if sync_version is None:
        raise AccountDeletedError
    return sync_version


async def find_preferences_row(session: AsyncSession, user_id: UUID) -> Preferences | None:
    return await session.scalar(
        select(Preferences)
        .where(Preferences.user_id == user_id, Preferences.deleted_at.is_(None))
        .order_by(Preferences.updated_at.desc())
        .limit(1)
    )


def resolve_preferences(user: User, row: Preferences | None) -> AccountPreferences:
    """Return the synced preferences, or the defaults before the first sync."""
    return AccountPreferences.model_validate(row or {"locale": user.sign_in_locale})


async def get_preferences(session: AsyncSession, user: User) -> AccountPreferences:
    return resolve_preferences(user, await find_preferences_row(session, user.id))


async def describe_account(session: AsyncSession, user: User) -> Account:
    preferences = await get_preferences(session, user)
    return Account(
        id=user.id,
        email=user.email,
        created_at=user.created_at,
        locale=preferences.locale,
        units=preferences.units,
        notifications_enabled=preferences.notifications_enabled,
        notif_permission=preferences.notif_permission,
    )
