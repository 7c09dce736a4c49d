"""The range of reps or seconds through which an exercise progresses, one increment a week."""

from dataclasses import dataclass

from aplomb.plans.generator.catalog import MAX_DIFFICULTY, Exercise
from aplomb.plans.generator.trainee import Focus


@dataclass(frozen=True)
class TargetRange:
    minimum: int
    maximum: int
    increment: int = 1


REPS_BY_FOCUS: dict[Focus, TargetRange] = {
    "mass": TargetRange(8, 12),
    "definition": TargetRange(10, 15),
    "skills": TargetRange(5, 8),
    "mobility": TargetRange(8, 12),
}
HEAVY_CIRCUIT_REPS = TargetRange(6, 10)

# For these exercises a few reps are a full set, whatever the focus.
SINGLE_REPS = TargetRange(1, 5)
REPS_BY_EXERCISE_ID = {
    "archer-pull-up": TargetRange(2, 6),
    "bar-muscle-up": SINGLE_REPS,
    "chest-to-bar-pull-up": TargetRange(3, 6),
    "one-arm-push-up": SINGLE_REPS,
    "pistol-squat": TargetRange(1, 6),
    "ring-muscle-up": SINGLE_REPS,
    "wall-handstand-push-up": TargetRange(1, 6),
    "wall-walk": TargetRange(2, 5),
}

STRENGTH_HOLD = TargetRange(20, 40, 5)
HEAVY_HOLD = TargetRange(12, 30, 3)
SKILL_HOLD = TargetRange(10, 20, 2)
ADVANCED_SKILL_HOLD = TargetRange(5, 15)
STRETCH_HOLD = TargetRange(30, 60, 5)

HEAVY_DIFFICULTY = 4

# Below HEAVY_DIFFICULTY, but the arms carry most or all of the body weight.
HEAVY_EXERCISE_IDS = frozenset(
    {
        "band-assisted-pull-up",
        "chin-up",
        "dead-hang",
        "dip",
        "dip-support-hold",
        "flexed-arm-hang",
        "pike-push-up",
        "reverse-tabletop",
        "ring-pull-up",
        "ring-support-hold",
    }
)


def get_target_range(exercise: Exercise, focus: Focus) -> TargetRange:
    if exercise.measure == "seconds":
        return get_hold_range(exercise)
    if exercise.id in REPS_BY_EXERCISE_ID:
        return REPS_BY_EXERCISE_ID[exercise.id]
    if focus == "definition" and (
        exercise.difficulty >= HEAVY_DIFFICULTY or exercise.id in HEAVY_EXERCISE_IDS
    ):
        return HEAVY_CIRCUIT_REPS
    return REPS_BY_FOCUS[focus]


def get_hold_range(exercise: Exercise) -> TargetRange:
    if exercise.pattern == "skill":
        is_advanced = exercise.difficulty >= HEAVY_DIFFICULTY or exercise.progression_id == "front-lever"
        return ADVANCED_SKILL_HOLD if is_advanced else SKILL_HOLD
    if exercise.id in HEAVY_EXERCISE_IDS or exercise.difficulty == MAX_DIFFICULTY:
        return HEAVY_HOLD
    return STRETCH_HOLD if exercise.pattern == "mobility" else STRENGTH_HOLD
