"""Rewrites the future days of a stored plan from its logs."""

import asyncio
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.service import lock_user
from aplomb.events.publishing import publish_event
from aplomb.plans.generator.program import generate_weeks
from aplomb.plans.generator.schedule import get_week_index
from aplomb.plans.logged_items import IS_COUNTED_LOG, load_logged_items
from aplomb.plans.models import PlanDayRecord, PlanRecord
from aplomb.plans.queries import IS_ACTIVE
from aplomb.plans.records import create_day_rows, create_trainee, list_adaptations
from aplomb.sessions.models import SessionLog


async def adapt_active_plan(session: AsyncSession, user_id: UUID, today: date) -> None:
    """Idempotent. The user's row lock excludes a concurrent sync, regeneration or adaptation."""
    sync_version = await lock_user(session, user_id)
    plan = await session.scalar(
        select(PlanRecord).where(PlanRecord.user_id == user_id, IS_ACTIVE, PlanRecord.end_date >= today)
    )
    if plan is None:
        return

    # A change of time zone can move today back across the start of a week.
    week_index = max(get_week_index(plan.start_date, today), plan.graded_week_count)
    logged_items = await load_logged_items(session, plan)
    weeks = await asyncio.to_thread(
        generate_weeks, create_trainee(plan), plan.start_date, plan.weeks, logged_items, week_index
    )
    day_rows = await asyncio.to_thread(create_day_rows, plan, weeks)
    stored_templates = await load_changeable_templates(session, plan, today)
    changed_rows = [
        {"id": row["id"], "template": row["template"]}
        for row in day_rows
        if row["id"] in stored_templates and row["template"] != stored_templates[row["id"]]
    ]
    adaptations = [adaptation.model_dump() for adaptation in list_adaptations(weeks, week_index)]

    if changed_rows:
        await session.execute(update(PlanDayRecord), changed_rows)
    if changed_rows or adaptations != plan.adaptations:
        plan.adaptations = adaptations
        plan.revision += 1
        await publish_event(session, user_id, "planChanged")
    plan.graded_week_count = week_index
    plan.graded_sync_version = sync_version


async def load_changeable_templates(
    session: AsyncSession, plan: PlanRecord, today: date
) -> dict[UUID, dict[str, Any] | None]:
    """Return the templates from today on, keyed by day id, except a day whose session has started."""
    has_started = exists().where(
        SessionLog.user_id == plan.user_id,
        SessionLog.date == PlanDayRecord.date,
        ~SessionLog.is_extra,
        IS_COUNTED_LOG,
    )
    rows = await session.execute(
        select(PlanDayRecord.id, PlanDayRecord.template).where(
            PlanDayRecord.plan_id == plan.id, PlanDayRecord.date >= today, ~has_started
        )
    )
    return {row.id: row.template for row in rows}
