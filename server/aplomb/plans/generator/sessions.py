"""Turns the split and a week's positions into that week's sessions."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, replace
from typing import Literal

from aplomb.plans.generator.catalog import EXERCISES, Equipment, Exercise, Pattern
from aplomb.plans.generator.progress import Positions
from aplomb.plans.generator.slots import SessionLayout, SessionName
from aplomb.plans.generator.trainee import Trainee

SessionFormat = Literal["sets", "circuit"]

SECONDS_PER_REP = 2.5
MAX_EASY_EXERCISE_REST_SEC = 90
WARM_UP_REST_SEC = 10
WARM_UP_TARGETS = {
    "marching-in-place": 60,
    "arm-circles": 30,
    "wrist-rock": 10,
    "leg-swing": 10,
    "cat-cow": 8,
    "scapular-pull-up": 5,
    "incline-ring-row": 8,
    "band-pull-apart": 10,
    "dip-support-hold": 10,
}
WARM_UP_ID_BY_EQUIPMENT: dict[Equipment, str] = {
    "bands": "band-pull-apart",
    "dip": "dip-support-hold",
    "rings": "incline-ring-row",
    "bar": "scapular-pull-up",
}


@dataclass(frozen=True)
class Item:
    exercise: Exercise
    sets: int
    # Reps or seconds, as exercise.measure says; per side for a per-side exercise.
    target: int
    rest_sec: int


@dataclass(frozen=True)
class Session:
    name_key: SessionName
    format: SessionFormat
    items: tuple[Item, ...]
    warm_up_items: tuple[Item, ...]

    @property
    def estimated_minutes(self) -> int:
        total_seconds = sum(estimate_item_seconds(item) for item in (*self.warm_up_items, *self.items))
        return round((total_seconds - self.items[-1].rest_sec) / 60)


def estimate_item_seconds(item: Item) -> float:
    work_seconds = item.target * (SECONDS_PER_REP if item.exercise.measure == "reps" else 1)
    side_count = 2 if item.exercise.is_per_side else 1
    return item.sets * (work_seconds * side_count + item.rest_sec)


def create_sessions(
    split: Mapping[int, SessionLayout], positions: Positions, trainee: Trainee
) -> dict[int, Session]:
    """Return the week's sessions, keyed by day offset as split is."""
    items_by_offset = {offset: create_items(layout, positions) for offset, layout in split.items()}
    equipment_warm_up_ids = assign_equipment_warm_ups(items_by_offset, trainee)
    is_circuit = trainee.focus == "definition"
    return {
        offset: Session(
            name_key=split[offset].name_key,
            format="circuit" if is_circuit else "sets",
            items=equalize_rounds(items) if is_circuit else items,
            warm_up_items=create_warm_up(items, equipment_warm_up_ids.get(offset, ())),
        )
        for offset, items in items_by_offset.items()
    }


def create_items(layout: SessionLayout, positions: Positions) -> tuple[Item, ...]:
    items = []
    unused_positions = dict(positions)
    for slot in layout.slots:
        if progression_id := next((key for key in slot.progression_ids if key in unused_positions), None):
            position = unused_positions.pop(progression_id)
            sets = slot.sets + 1 if position.has_added_set else slot.sets
            is_easy = position.exercise.difficulty == 1
            rest_sec = min(slot.rest_sec, MAX_EASY_EXERCISE_REST_SEC) if is_easy else slot.rest_sec
            items.append(Item(position.exercise, sets, position.target, rest_sec))
    return tuple(items)


def equalize_rounds(items: Sequence[Item]) -> tuple[Item, ...]:
    """Use the median set count, so that a circuit adds a round once half of its items have added a set."""
    round_count = sorted(item.sets for item in items)[len(items) // 2]
    return tuple(replace(item, sets=round_count) for item in items)


def has_pattern(items: Sequence[Item], *patterns: Pattern) -> bool:
    return any(item.exercise.pattern in patterns for item in items)


def assign_equipment_warm_ups(
    items_by_offset: Mapping[int, Sequence[Item]], trainee: Trainee
) -> dict[int, list[str]]:
    """Spread easy sets on the equipment that the week's items leave unused over the upper-body sessions."""
    used_equipment = (item.exercise.equipment for items in items_by_offset.values() for item in items)
    unused_equipment = trainee.equipment.difference(*used_equipment)
    exercise_ids = [
        exercise_id
        for equipment, exercise_id in WARM_UP_ID_BY_EQUIPMENT.items()
        if equipment in unused_equipment
    ]
    offsets = [offset for offset, items in items_by_offset.items() if has_pattern(items, "push", "pull")]
    return {offset: exercise_ids[index :: len(offsets)] for index, offset in enumerate(offsets)}


def create_warm_up(items: Sequence[Item], equipment_exercise_ids: Iterable[str]) -> tuple[Item, ...]:
    exercise_ids = ["marching-in-place"]
    if has_pattern(items, "legs"):
        exercise_ids.append("leg-swing")
    if has_pattern(items, "push", "pull"):
        exercise_ids.append("arm-circles")
    exercise_ids.append("cat-cow")
    if has_pattern(items, "push"):
        exercise_ids.append("wrist-rock")
    return tuple(
        Item(EXERCISES[exercise_id], 1, WARM_UP_TARGETS[exercise_id], WARM_UP_REST_SEC)
        for exercise_id in (*exercise_ids, *equipment_exercise_ids)
    )
