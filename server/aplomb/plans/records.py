"""Converts between stored plans and the generator's types."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid5

from aplomb.plans.generator.program import Change, Week
from aplomb.plans.generator.schedule import DAYS_PER_WEEK
from aplomb.plans.generator.sessions import Item, Session
from aplomb.plans.generator.trainee import Trainee
from aplomb.plans.models import PlanRecord
from aplomb.plans.schemas import Adaptation, AdaptationKind, PlanRequest, SessionItem, SessionTemplate


def create_trainee(plan: PlanRecord) -> Trainee:
    request = PlanRequest.model_validate(plan.request_snapshot)
    return Trainee(
        focus=request.focus,
        sessions_per_week=request.sessions_per_week,
        weekdays=frozenset(request.weekdays),
        equipment=frozenset(request.equipment),
        reached_exercise_ids=plan.reached_exercise_ids,
        **plan.assessment,
    )


def create_day_rows(plan: PlanRecord, weeks: Sequence[Week]) -> list[dict[str, Any]]:
    """Return one `plan_days` row per date. Ids derive from the date, so they survive adaptation."""
    rows = []
    for day_index in range(len(weeks) * DAYS_PER_WEEK):
        week_index, day_offset = divmod(day_index, DAYS_PER_WEEK)
        date = plan.start_date + timedelta(days=day_index)
        day_id = uuid5(plan.id, date.isoformat())
        session = weeks[week_index].sessions.get(day_offset)
        template = create_template(uuid5(day_id, "template"), session).model_dump() if session else None
        rows.append(
            {"id": day_id, "plan_id": plan.id, "user_id": plan.user_id, "date": date, "template": template}
        )
    return rows


def create_template(template_id: UUID, session: Session) -> SessionTemplate:
    return SessionTemplate(
        id=str(template_id),
        name_key=session.name_key,
        format=session.format,
        estimated_minutes=session.estimated_minutes,
        items=[create_session_item(item) for item in session.items],
        warm_up_items=[create_session_item(item) for item in session.warm_up_items],
    )


def create_session_item(item: Item) -> SessionItem:
    is_timed = item.exercise.measure == "seconds"
    return SessionItem(
        exercise_id=item.exercise.id,
        sets=item.sets,
        target_reps=None if is_timed else item.target,
        target_seconds=item.target if is_timed else None,
        rest_sec=item.rest_sec,
    )


def list_adaptations(weeks: Sequence[Week], week_index: int) -> list[Adaptation]:
    changes = weeks[week_index].changes
    skipped_count = sum(change.kind == "skipped" for change in changes)
    if changes and skipped_count == len(weeks[week_index - 1].progression_ids):
        return [
            Adaptation(week_index=week_index, kind="weekRepeated", exercise_id=None, next_exercise_id=None)
        ]
    return [
        Adaptation(
            week_index=week_index,
            kind=get_adaptation_kind(change),
            exercise_id=change.previous.exercise.id,
            next_exercise_id=change.current.exercise.id,
        )
        for change in changes
    ]


def get_adaptation_kind(change: Change) -> AdaptationKind:
    has_new_set = change.current.has_added_set and not change.previous.has_added_set
    return "setAdded" if has_new_set and change.current.exercise == change.previous.exercise else change.kind
