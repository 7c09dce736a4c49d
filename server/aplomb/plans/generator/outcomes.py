"""Grades one week of logged sets against their prescriptions."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Literal
from uuid import UUID

from aplomb.plans.generator.catalog import Exercise
from aplomb.plans.generator.targets import get_target_range
from aplomb.plans.generator.trainee import Focus

Outcome = Literal["unlogged", "under", "met", "exceeded"]

MIN_COMPLETION_RATIO = 0.8
EXCEEDING_INCREMENT_COUNT = 3


@dataclass(frozen=True)
class LoggedItem:
    """One prescribed item of one session, with at least one logged set."""

    date: date
    plan_day_id: UUID
    exercise: Exercise
    sets: int
    target: int
    # The reps or seconds of each logged set, in the prescribed exercise's measure.
    amounts: tuple[int, ...]
    is_swapped: bool = False

    @property
    def completion_ratio(self) -> float:
        return sum(self.amounts) / (self.sets * self.target)


def grade_week(logged_items: Iterable[LoggedItem], focus: Focus) -> dict[str, Outcome]:
    """Return the outcome of each progression that has a logged item, keyed by progression id."""
    # A redone session replaces the abandoned attempt instead of being averaged with it.
    best_attempts = {
        (item.exercise.progression_id, item.plan_day_id): item
        for item in sorted(logged_items, key=lambda item: item.completion_ratio)
    }
    items_by_progression = defaultdict(list)
    for item in best_attempts.values():
        items_by_progression[item.exercise.progression_id].append(item)
    return {
        progression_id: grade_items(items, focus) for progression_id, items in items_by_progression.items()
    }


def grade_items(items: Sequence[LoggedItem], focus: Focus) -> Outcome:
    logged_total = sum(sum(item.amounts) for item in items)
    target_total = sum(item.sets * item.target for item in items)
    if logged_total / target_total < MIN_COMPLETION_RATIO:
        return "under"
    return "exceeded" if all(exceeds_range(item, focus) for item in items) else "met"


def exceeds_range(item: LoggedItem, focus: Focus) -> bool:
    target_range = get_target_range(item.exercise, focus)
    threshold = target_range.maximum + EXCEEDING_INCREMENT_COUNT * target_range.increment
    return not item.is_swapped and len(item.amounts) >= item.sets and min(item.amounts) >= threshold
