"""Adapts each active plan when its week ends in the account's time zone, and when late logs arrive."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.models import Preferences
from aplomb.context import AppContext
from aplomb.plans.adaptation import adapt_active_plan
from aplomb.plans.generator.schedule import DAYS_PER_WEEK
from aplomb.plans.logged_items import SET_BELONGS_TO_SESSION
from aplomb.plans.models import PlanRecord
from aplomb.plans.queries import IS_ACTIVE
from aplomb.scheduler import Job
from aplomb.sessions.models import SessionLog, SetLog

logger = structlog.get_logger()

MAX_UTC_OFFSET = timedelta(days=1)

FIRST_UNGRADED_DATE = PlanRecord.start_date + PlanRecord.graded_week_count * DAYS_PER_WEEK
NEXT_GRADING_DATE = FIRST_UNGRADED_DATE + DAYS_PER_WEEK

IS_IN_GRADED_WEEK = (
    (SessionLog.user_id == PlanRecord.user_id)
    & (SessionLog.date >= PlanRecord.start_date)
    & (SessionLog.date < FIRST_UNGRADED_DATE)
)
HAS_LATE_SESSION = exists().where(IS_IN_GRADED_WEEK, SessionLog.version > PlanRecord.graded_sync_version)
HAS_LATE_SET = exists().where(
    IS_IN_GRADED_WEEK, SET_BELONGS_TO_SESSION, SetLog.version > PlanRecord.graded_sync_version
)
HAS_LATE_LOG = HAS_LATE_SESSION | HAS_LATE_SET

TIME_ZONE = (
    select(Preferences.time_zone)
    .where(Preferences.user_id == PlanRecord.user_id, Preferences.deleted_at.is_(None))
    .order_by(Preferences.updated_at.desc())
    .limit(1)
    .scalar_subquery()
)


async def find_due_users(session: AsyncSession, now: datetime) -> dict[UUID, date]:
    """Return the local date of each user whose active plan is due for adaptation, keyed by user id."""
    candidates = await session.execute(
        select(PlanRecord.user_id, PlanRecord.end_date, NEXT_GRADING_DATE, HAS_LATE_LOG, TIME_ZONE).where(
            IS_ACTIVE,
            PlanRecord.end_date >= (now - MAX_UTC_OFFSET).date(),
            ((now + MAX_UTC_OFFSET).date() >= NEXT_GRADING_DATE) | HAS_LATE_LOG,
        )
    )
    local_dates = {}
    for user_id, end_date, next_grading_date, has_late_log, time_zone in candidates:
        today = now.astimezone(ZoneInfo(time_zone or "UTC")).date()
        if today <= end_date and (has_late_log or today >= next_grading_date):
            local_dates[user_id] = today
    return local_dates


async def adapt_due_plans(context: AppContext) -> None:
    async with context.session_factory() as session:
        local_dates = await find_due_users(session, datetime.now(UTC))
    for user_id, today in local_dates.items():
        try:
            async with context.session_factory.begin() as session:
                await adapt_active_plan(session, user_id, today)
        except Exception:
            # The plan stays due for the next run, and must not block the other users' plans.
            logger.exception("plan_adaptation_failed", user_id=str(user_id))


JOBS = (Job("adapt_due_plans", timedelta(minutes=1), adapt_due_plans),)
