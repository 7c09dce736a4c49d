"""What decides whether a user gets an e-mail, loaded for many users in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import Preferences, User
from aplomb.accounts.schemas import AccountPreferences
from aplomb.accounts.service import resolve_preferences
from aplomb.entitlements.models import Purchase
from aplomb.entitlements.rules import derive_entitlement
from aplomb.entitlements.schemas import Entitlement
from aplomb.plans.models import PlanRecord
from aplomb.progress.models import CheckIn


@dataclass(frozen=True)
class Recipient:
    user_id: UUID
    email: str
    preferences: AccountPreferences
    entitlement: Entitlement
    first_plan_generated_at: datetime | None
    last_check_in_date: date | None

    def to_local_time(self, timestamp: datetime) -> datetime:
        return timestamp.astimezone(ZoneInfo(self.preferences.time_zone))


async def load_recipients(
    session: AsyncSession, user_ids: Collection[UUID], now: datetime
) -> list[Recipient]:
    preferences_rows = await session.scalars(
        select(Preferences)
        .where(Preferences.user_id.in_(user_ids), Preferences.deleted_at.is_(None))
        .order_by(Preferences.updated_at)
    )
    latest_preferences = {row.user_id: row for row in preferences_rows}

    purchases: defaultdict[UUID, list[Purchase]] = defaultdict(list)
    for purchase in await session.scalars(select(Purchase).where(Purchase.user_id.in_(user_ids))):
        purchases[purchase.user_id].append(purchase)

    last_check_in_date = select(func.max(CheckIn.date)).where(
        CheckIn.user_id == User.id, CheckIn.deleted_at.is_(None)
    )
    first_plan_generated_at = select(func.min(PlanRecord.generated_at)).where(PlanRecord.user_id == User.id)
    users = await session.execute(
        select(User, first_plan_generated_at.scalar_subquery(), last_check_in_date.scalar_subquery()).where(
            User.id.in_(user_ids)
        )
    )
    return [
        Recipient(
            user_id=user.id,
            email=user.email,
            preferences=resolve_preferences(user, latest_preferences.get(user.id)),
            entitlement=derive_entitlement(purchases[user.id], now),
            first_plan_generated_at=generated_at,
            last_check_in_date=check_in_date,
        )
        for user, generated_at, check_in_date in users
    ]
