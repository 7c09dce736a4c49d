"""Generates every week of a plan from the trainee's answers and logs."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Literal

from aplomb.plans.generator.outcomes import LoggedItem, Outcome, grade_week
from aplomb.plans.generator.progress import Position, Positions, ProgressionRules
from aplomb.plans.generator.schedule import get_week_index, select_day_offsets
from aplomb.plans.generator.sessions import Session, create_sessions
from aplomb.plans.generator.splits import create_split
from aplomb.plans.generator.trainee import Trainee

ChangeKind = Literal["skipped", "repeated", "lowered", "raised"]

CHANGE_KIND_BY_OUTCOME: dict[Outcome, ChangeKind] = {
    "unlogged": "skipped",
    "under": "repeated",
    "exceeded": "raised",
}


@dataclass(frozen=True)
class Change:
    """A difference between a week's prescription and the one that meeting the targets would have given."""

    kind: ChangeKind
    previous: Position
    current: Position


@dataclass(frozen=True)
class Week:
    # Keyed by the day's offset from the week's first day.
    sessions: dict[int, Session]
    positions: Positions
    changes: tuple[Change, ...]

    @property
    def progression_ids(self) -> list[str]:
        """The prescribed progressions, in order of first appearance."""
        items = (item for session in self.sessions.values() for item in session.items)
        return list(dict.fromkeys(item.exercise.progression_id for item in items))


def generate_weeks(
    trainee: Trainee,
    start_date: date,
    week_count: int,
    logged_items: Iterable[LoggedItem] = (),
    completed_week_count: int = 0,
) -> list[Week]:
    """Grade the first completed_week_count weeks from logged_items; assume that later targets are met."""
    rules = ProgressionRules(trainee)
    split = create_split(
        trainee.focus, select_day_offsets(start_date, trainee.weekdays, trainee.sessions_per_week)
    )
    items_by_week = defaultdict(list)
    for item in logged_items:
        items_by_week[get_week_index(start_date, item.date)].append(item)

    weeks: list[Week] = []
    positions = rules.create_initial_positions()
    changes: tuple[Change, ...] = ()
    for week_index in range(week_count):
        week = Week(create_sessions(split, positions, trainee), positions, changes)
        weeks.append(week)
        if week_index < completed_week_count:
            outcomes = grade_week(items_by_week[week_index], trainee.focus)
        else:
            outcomes = dict.fromkeys(week.progression_ids, "met")
        positions, changes = advance_week(rules, week, outcomes, week_index + 1)
    return weeks


def advance_week(
    rules: ProgressionRules, week: Week, outcomes: dict[str, Outcome], next_week_index: int
) -> tuple[Positions, tuple[Change, ...]]:
    """Return the positions for the week after week, and how they differ from the regular progression."""
    repeated_ids = {
        change.current.step.progression_id for change in week.changes if change.kind == "repeated"
    }
    positions = dict(week.positions)
    changes = []
    for progression_id in week.progression_ids:
        previous = week.positions[progression_id]
        regular = rules.increase_target(previous, week.positions, next_week_index)
        outcome = outcomes.get(progression_id, "unlogged")
        if outcome == "met":
            positions[progression_id] = regular
            continue

        kind, current = CHANGE_KIND_BY_OUTCOME[outcome], previous
        if outcome == "exceeded":
            current = rules.raise_difficulty(previous, week.positions, next_week_index)
        elif outcome == "under" and progression_id in repeated_ids:
            current = rules.lower_difficulty(previous)
            kind = "repeated" if current == previous else "lowered"
        positions[progression_id] = current
        if kind != "raised" or current != regular:
            changes.append(Change(kind, previous, current))
    return rules.start_unlocked_progressions(positions, next_week_index), tuple(changes)


def find_reached_exercise_ids(
    trainee: Trainee, start_date: date, logged_items: Sequence[LoggedItem], completed_week_count: int
) -> dict[str, str]:
    """Return the current step of each progression that the trainee has logged, in this or an earlier plan."""
    weeks = generate_weeks(trainee, start_date, completed_week_count + 1, logged_items, completed_week_count)
    logged_ids = {item.exercise.progression_id for item in logged_items}
    return dict(trainee.reached_exercise_ids) | {
        progression_id: position.step.id
        for progression_id, position in weeks[-1].positions.items()
        if progression_id in logged_ids
    }
