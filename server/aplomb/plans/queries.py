"""Reads plans in the API's form."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.entitlements.schemas import Entitlement
from aplomb.plans.errors import PlanNotFoundError
from aplomb.plans.generator.schedule import get_week_index
from aplomb.plans.models import PlanDayRecord, PlanRecord
from aplomb.plans.schemas import Plan, PlanDay, PlanRevision

IS_ACTIVE = PlanRecord.status == "active"


def is_preview(entitlement: Entitlement) -> bool:
    """An expired entitlement keeps the whole plan readable."""
    return entitlement.status == "free"


async def load_revisions(
    session: AsyncSession, user_id: UUID, entitlement: Entitlement
) -> list[PlanRevision]:
    rows = await session.execute(
        select(PlanRecord.id, PlanRecord.revision, PlanRecord.status)
        .where(PlanRecord.user_id == user_id)
        .order_by(PlanRecord.generated_at)
    )
    return [PlanRevision(**row, is_locked=is_preview(entitlement)) for row in rows.mappings()]


async def load_plan(
    session: AsyncSession, user_id: UUID, entitlement: Entitlement, condition: ColumnElement[bool]
) -> Plan:
    plans = await load_plans(session, user_id, entitlement, condition)
    if not plans:
        raise PlanNotFoundError
    return plans[0]


async def load_plans(
    session: AsyncSession, user_id: UUID, entitlement: Entitlement, *conditions: ColumnElement[bool]
) -> list[Plan]:
    """Return the user's plans that match conditions, oldest first."""
    # Plans are read before their days: a concurrent change then leaves a stale revision, which is refetched.
    statement = select(PlanRecord).where(PlanRecord.user_id == user_id, *conditions)
    plans = (await session.scalars(statement.order_by(PlanRecord.generated_at))).all()
    days = await session.scalars(
        select(PlanDayRecord)
        .where(PlanDayRecord.plan_id.in_([plan.id for plan in plans]))
        .order_by(PlanDayRecord.date)
    )
    days_by_plan = defaultdict(list)
    for day in days:
        days_by_plan[day.plan_id].append(day)
    return [describe_plan(plan, days_by_plan[plan.id], is_preview(entitlement)) for plan in plans]


def describe_plan(plan: PlanRecord, days: Sequence[PlanDayRecord], is_locked: bool) -> Plan:
    return Plan(
        id=plan.id,
        revision=plan.revision,
        status=plan.status,
        is_locked=is_locked,
        user_id=plan.user_id,
        request_snapshot=plan.request_snapshot,
        start_date=plan.start_date,
        end_date=plan.end_date,
        weeks=plan.weeks,
        generated_at=plan.generated_at,
        days=[describe_day(day, is_locked and get_week_index(plan.start_date, day.date) > 0) for day in days],
        adaptations=[] if is_locked else plan.adaptations,
    )


def describe_day(day: PlanDayRecord, is_locked: bool) -> PlanDay:
    return PlanDay(
        id=day.id,
        date=day.date,
        type="training" if day.template else "rest",
        is_locked=is_locked,
        template=None if is_locked else day.template,
    )
