"""The inputs of a plan, and the starting levels derived from them."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Literal

from aplomb.plans.generator.catalog import EXERCISES, PROGRESSIONS, Equipment

Focus = Literal["mass", "definition", "skills", "mobility"]

# A level is a position on the difficulty scale: 2.0 is a progression's first step of difficulty 2,
# and 2.9 is its last.
LEVEL_BY_ACTIVITY = {1: 1.0, 2: 1.5, 3: 2.5, 4: 3.0, 5: 3.5}
SKILLS_LEVEL_BY_ACTIVITY = {1: 1.5, 2: 2.0, 3: 2.9, 4: 3.5, 5: 3.9}
MOBILITY_LEVEL_BY_ACTIVITY = {1: 1.0, 2: 1.0, 3: 1.0, 4: 2.0, 5: 2.0}

# Keyed by the fewest reps in one set that reach the level.
LEVEL_BY_PUSH_UPS = {0: 1.0, 1: 1.5, 4: 2.0, 12: 2.5, 20: 3.0, 30: 3.5, 45: 4.0}
LEVEL_BY_PULL_UPS = {0: 2.0, 1: 2.9, 8: 3.5, 12: 4.0, 20: 5.0}
LEVEL_BY_SQUATS = {0: 1.0, 10: 2.0, 20: 2.5, 30: 3.0, 45: 3.5, 60: 4.0}

# Sets of the skills focus start at 5 reps instead of 8, so the same maximum supports a harder step.
SKILLS_REPS_FACTOR = 1.5

LEAD_PROGRESSION_BY_PATTERN = {
    "push": "horizontal-push",
    "pull": "vertical-pull",
    "legs": "squat",
    "core": "core-stability",
}
STRENGTH_PATTERN_BY_SKILL = {
    "handstand": "push",
    "planche": "push",
    "muscle-up": "pull",
    "front-lever": "pull",
    "pistol-squat": "legs",
    "l-sit": "core",
}


@dataclass(frozen=True)
class Trainee:
    focus: Focus
    sessions_per_week: int
    weekdays: frozenset[int]
    equipment: frozenset[Equipment]
    activity_level: int
    max_push_ups: int | None = None
    max_pull_ups: int | None = None
    max_squats: int | None = None
    # The hardest exercise id reached in earlier plans, keyed by progression id.
    reached_exercise_ids: Mapping[str, str] = field(default_factory=dict)


def get_loaded_pattern(progression_id: str) -> str:
    """Return the pattern whose muscles the progression loads; for a skill, its strength pattern."""
    return STRENGTH_PATTERN_BY_SKILL.get(progression_id, PROGRESSIONS[progression_id][0].pattern)


def estimate_levels(trainee: Trainee) -> dict[str, float]:
    """Return the starting level for push, pull, legs, core and mobility."""
    has_low_reps = trainee.focus == "skills"
    default_level = (SKILLS_LEVEL_BY_ACTIVITY if has_low_reps else LEVEL_BY_ACTIVITY)[trainee.activity_level]
    reps_factor = SKILLS_REPS_FACTOR if has_low_reps else 1

    def assess_level(max_reps: int | None, level_by_reps: dict[int, float]) -> float:
        if max_reps is None:
            return default_level
        return max(level for reps, level in level_by_reps.items() if reps <= max_reps * reps_factor)

    levels = {
        "push": assess_level(trainee.max_push_ups, LEVEL_BY_PUSH_UPS),
        "pull": assess_level(trainee.max_pull_ups, LEVEL_BY_PULL_UPS),
        "legs": assess_level(trainee.max_squats, LEVEL_BY_SQUATS),
    }
    if trainee.max_pull_ups == 0:
        # Zero pull-ups is only an upper bound: it does not distinguish a beginner from an active trainee.
        levels["pull"] = min(levels["pull"], default_level)
    levels["core"] = sum(levels.values()) / len(levels)
    levels["mobility"] = MOBILITY_LEVEL_BY_ACTIVITY[trainee.activity_level]

    for pattern, progression_id in LEAD_PROGRESSION_BY_PATTERN.items():
        reached = EXERCISES.get(trainee.reached_exercise_ids.get(progression_id, ""))
        # Floor pulls say little about strength on a bar or rings.
        if reached and not (pattern == "pull" and reached.is_floor_only):
            levels[pattern] = reached.difficulty
    return levels
