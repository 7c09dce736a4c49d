"""Reads a plan's synced session and set logs in the form that the generator grades."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.plans.generator.catalog import EXERCISES
from aplomb.plans.generator.outcomes import LoggedItem
from aplomb.plans.models import PlanRecord
from aplomb.plans.schemas import SessionItem, SessionTemplate
from aplomb.sessions.models import SessionLog, SetLog

# A session that closed without a set earned no XP, and counts for nothing.
IS_COUNTED_LOG = SessionLog.deleted_at.is_(None) & (
    SessionLog.ended_at.is_(None) | (SessionLog.xp_earned > 0)
)
SET_BELONGS_TO_SESSION = (SetLog.user_id == SessionLog.user_id) & (SetLog.session_log_id == SessionLog.id)


async def load_logged_items(session: AsyncSession, plan: PlanRecord) -> list[LoggedItem]:
    is_in_plan = (
        SessionLog.user_id == plan.user_id,
        SessionLog.date.between(plan.start_date, plan.end_date),
        SessionLog.deleted_at.is_(None),
    )
    session_logs = (await session.scalars(select(SessionLog).where(*is_in_plan))).all()
    set_logs = await session.scalars(
        select(SetLog)
        .join(SessionLog, SET_BELONGS_TO_SESSION)
        .where(*is_in_plan, SetLog.deleted_at.is_(None))
    )
    sets_by_item: defaultdict[tuple[UUID, int], list[SetLog]] = defaultdict(list)
    for set_log in set_logs:
        sets_by_item[set_log.session_log_id, set_log.item_index].append(set_log)

    logged_items = (
        create_logged_item(session_log, item, sets_by_item[session_log.id, item_index])
        for session_log in session_logs
        for item_index, item in enumerate(SessionTemplate.model_validate(session_log.prescription).items)
    )
    return [item for item in logged_items if item]


def create_logged_item(
    session_log: SessionLog, item: SessionItem, set_logs: Sequence[SetLog]
) -> LoggedItem | None:
    """Return None for an item without sets, and for one that the generator cannot have prescribed."""
    exercise = EXERCISES.get(item.exercise_id)
    target = item.target_reps or item.target_seconds
    if not (set_logs and exercise and target):
        return None
    amounts = [set_log.reps if exercise.measure == "reps" else set_log.seconds for set_log in set_logs]
    return LoggedItem(
        date=session_log.date,
        plan_day_id=session_log.plan_day_id,
        exercise=exercise,
        sets=item.sets,
        target=target,
        # A set swapped to the other measure cannot be compared, and counts as meeting the target.
        amounts=tuple(target if amount is None else amount for amount in amounts),
        is_swapped=any(set_log.exercise_id != exercise.id for set_log in set_logs),
    )
