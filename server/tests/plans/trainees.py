"""Builders for the generator's inputs."""

from datetime import date, timedelta
from uuid import uuid4

from aplomb.plans.generator.outcomes import LoggedItem
from aplomb.plans.generator.program import generate_weeks
from aplomb.plans.generator.trainee import Trainee

MONDAY = date(2027, 1, 4)


def create_trainee(*, equipment=(), weekdays=(1, 3, 5), **fields):
    defaults = {"focus": "mass", "sessions_per_week": len(weekdays), "activity_level": 3}
    return Trainee(
        weekdays=frozenset(weekdays), equipment=frozenset({"floor", *equipment}), **defaults | fields
    )


def generate_year(**fields):
    return generate_weeks(create_trainee(**fields), MONDAY, 52)


def list_items(week):
    return [item for session in week.sessions.values() for item in session.items]


def find_item(week, progression_id):
    return next(item for item in list_items(week) if item.exercise.progression_id == progression_id)


def describe_prescription(week, progression_id="horizontal-push"):
    item = find_item(week, progression_id)
    return item.exercise.id, item.sets, item.target


def create_logged_item(item, week_index, amounts, **fields):
    defaults = {"date": MONDAY + timedelta(weeks=week_index), "plan_day_id": uuid4()}
    return LoggedItem(
        exercise=item.exercise,
        sets=item.sets,
        target=item.target,
        amounts=tuple(amounts),
        **defaults | fields,
    )
