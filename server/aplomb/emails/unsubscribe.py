"""Unsubscribing turns the account's notifications switch off, so the app shows it and can undo it."""

from datetime import UTC, datetime, timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

import jwt
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import User
from aplomb.accounts.schemas import PreferencesRow
from aplomb.accounts.service import find_preferences_row, lock_user, resolve_preferences
from aplomb.auth.tokens import ALGORITHM
from aplomb.settings import Settings
from aplomb.sync.service import store_rows

AUDIENCE = "aplomb:unsubscribe"
# The id that the app derives for its single preferences row.
PREFERENCES_ROW_ID = uuid5(NAMESPACE_URL, "preferences:current")


def create_unsubscribe_url(settings: Settings, user_id: UUID) -> str:
    token = jwt.encode(
        {"sub": str(user_id), "aud": AUDIENCE}, settings.jwt_secret.get_secret_value(), ALGORITHM
    )
    return settings.build_public_url(f"/unsubscribe?token={token}")


async def find_subscriber(session: AsyncSession, settings: Settings, token: str) -> User | None:
    try:
        claims = jwt.decode(token, settings.jwt_secret.get_secret_value(), [ALGORITHM], audience=AUDIENCE)
    except jwt.InvalidTokenError:
        return None
    return await session.get(User, UUID(claims["sub"]))


async def disable_notifications(session: AsyncSession, user: User) -> None:
    await lock_user(session, user.id)
    stored_row = await find_preferences_row(session, user.id)
    now = datetime.now(UTC)
    row = PreferencesRow(
        **resolve_preferences(user, stored_row).model_dump(exclude={"notifications_enabled"}),
        notifications_enabled=False,
        id=stored_row.id if stored_row else PREFERENCES_ROW_ID,
        updated_at=max(now, stored_row.updated_at + timedelta(milliseconds=1)) if stored_row else now,
    )
    await store_rows(session, user.id, {"preferences": {row.id: row}})
