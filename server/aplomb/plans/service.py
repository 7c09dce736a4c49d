"""Creates a plan, and archives the one that it replaces."""

import asyncio
from datetime import UTC, date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.service import lock_user
from aplomb.emails.queue import queue_email
from aplomb.entitlements.service import load_entitlement, require_entitlement
from aplomb.events.publishing import publish_event
from aplomb.plans.generator.program import find_reached_exercise_ids, generate_weeks
from aplomb.plans.generator.schedule import (
    DAYS_PER_WEEK,
    WEEKS_BY_HORIZON_MONTHS,
    find_start_date,
    get_week_index,
)
from aplomb.plans.generator.trainee import get_loaded_pattern
from aplomb.plans.logged_items import IS_COUNTED_LOG, load_logged_items
from aplomb.plans.models import PlanDayRecord, PlanRecord
from aplomb.plans.queries import IS_ACTIVE, load_plan
from aplomb.plans.records import create_day_rows, create_trainee
from aplomb.plans.schemas import Assessment, CreatePlanRequest, Plan, PlanRequest
from aplomb.sessions.models import SessionLog

ONE_DAY = timedelta(days=1)
PATTERN_BY_ASSESSMENT_FIELD = {"max_push_ups": "push", "max_pull_ups": "pull", "max_squats": "legs"}


async def create_plan(session: AsyncSession, user_id: UUID, request: CreatePlanRequest) -> Plan:
    """Idempotent on request.id. The first plan is free; replacing it requires an entitlement."""
    sync_version = await lock_user(session, user_id)
    entitlement = await load_entitlement(session, user_id)
    if await session.get(PlanRecord, request.id) is None:
        earliest_date = request.local_date
        reached_exercise_ids = {}
        previous_plan = await session.scalar(
            select(PlanRecord).where(PlanRecord.user_id == user_id, IS_ACTIVE)
        )
        if previous_plan:
            require_entitlement(entitlement)
            reached_exercise_ids = await load_reached_exercise_ids(session, previous_plan, request)
            earliest_date = await find_first_unlogged_date(session, user_id, request.local_date)
            await archive_plans(session, user_id, earliest_date - ONE_DAY)

        start_date = find_start_date(earliest_date, request.weekdays)
        await store_plan(
            session, create_record(user_id, request, start_date, reached_exercise_ids, sync_version)
        )
        await queue_email(session, user_id, "plan_ready", str(request.id))
        await publish_event(session, user_id, "planChanged")
    return await load_plan(session, user_id, entitlement, PlanRecord.id == request.id)


def create_record(
    user_id: UUID,
    request: CreatePlanRequest,
    start_date: date,
    reached_exercise_ids: dict[str, str],
    sync_version: int,
) -> PlanRecord:
    week_count = WEEKS_BY_HORIZON_MONTHS[request.horizon_months]
    return PlanRecord(
        id=request.id,
        user_id=user_id,
        status="active",
        revision=1,
        start_date=start_date,
        end_date=start_date + timedelta(days=week_count * DAYS_PER_WEEK - 1),
        weeks=week_count,
        generated_at=datetime.now(UTC),
        request_snapshot=request.model_dump(include=set(PlanRequest.model_fields)),
        assessment=request.model_dump(include=set(Assessment.model_fields)),
        reached_exercise_ids=reached_exercise_ids,
        adaptations=[],
        graded_week_count=0,
        graded_sync_version=sync_version,
    )


async def store_plan(session: AsyncSession, plan: PlanRecord) -> None:
    def generate_day_rows() -> list[dict[str, Any]]:
        return create_day_rows(plan, generate_weeks(create_trainee(plan), plan.start_date, plan.weeks))

    day_rows = await asyncio.to_thread(generate_day_rows)
    session.add(plan)
    await session.flush()
    # Without render_nulls, the ORM splits the batch at every change between a rest day and a training day.
    await session.execute(insert(PlanDayRecord).execution_options(render_nulls=True), day_rows)


async def load_reached_exercise_ids(
    session: AsyncSession, plan: PlanRecord, request: CreatePlanRequest
) -> dict[str, str]:
    """Return the steps that carry over from plan, except in patterns that request assesses anew."""
    logged_items = await load_logged_items(session, plan)
    completed_week_count = min(max(get_week_index(plan.start_date, request.local_date), 0), plan.weeks)
    reached_exercise_ids = await asyncio.to_thread(
        find_reached_exercise_ids, create_trainee(plan), plan.start_date, logged_items, completed_week_count
    )
    assessment = request.model_dump()
    reassessed_patterns = {
        pattern
        for field, pattern in PATTERN_BY_ASSESSMENT_FIELD.items()
        if assessment[field] not in (None, plan.assessment[field])
    }
    return {
        progression_id: exercise_id
        for progression_id, exercise_id in reached_exercise_ids.items()
        if get_loaded_pattern(progression_id) not in reassessed_patterns
    }


async def find_first_unlogged_date(session: AsyncSession, user_id: UUID, local_date: date) -> date:
    """Return local_date, or the day after the last session from it on, so that no logged day is replaced."""
    # No time zone is more than a day ahead of UTC; a later log comes from a wrong clock.
    latest_valid_date = max(local_date, datetime.now(UTC).date() + ONE_DAY)
    last_logged_date = await session.scalar(
        select(func.max(SessionLog.date)).where(
            SessionLog.user_id == user_id,
            SessionLog.date.between(local_date, latest_valid_date),
            IS_COUNTED_LOG,
        )
    )
    return last_logged_date + ONE_DAY if last_logged_date else local_date


async def archive_plans(session: AsyncSession, user_id: UUID, end_date: date) -> None:
    """Archive the active plan, and end every plan of the user on or before end_date."""
    await session.execute(
        update(PlanRecord)
        .where(PlanRecord.user_id == user_id, IS_ACTIVE | (PlanRecord.end_date > end_date))
        .values(
            status="archived",
            end_date=func.least(PlanRecord.end_date, end_date),
            revision=PlanRecord.revision + 1,
        )
    )
    await session.execute(
        delete(PlanDayRecord).where(PlanDayRecord.user_id == user_id, PlanDayRecord.date > end_date)
    )
