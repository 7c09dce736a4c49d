"""The exercise catalog, read from the same JSON files that the app bundles."""

import json
from collections.abc import Collection
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

Equipment = Literal["bar", "dip", "rings", "bands", "floor"]
Measure = Literal["reps", "seconds"]
Pattern = Literal["push", "pull", "legs", "core", "skill", "mobility"]

CATALOG_DIRECTORY = Path(__file__).resolve().parents[4] / "packages" / "catalog" / "data"
MAX_DIFFICULTY = 5


@dataclass(frozen=True, eq=False)
class Exercise:
    """The catalog holds one instance per id, so instances compare by identity."""

    id: str
    pattern: Pattern
    progression_id: str
    # Position in the progression, counted over all equipment types.
    progression_index: int
    equipment: frozenset[Equipment]
    difficulty: int
    measure: Measure
    is_per_side: bool

    @property
    def is_floor_only(self) -> bool:
        return self.equipment == {"floor"}

    def fits_equipment(self, equipment: Collection[Equipment]) -> bool:
        return self.equipment <= {*equipment, "floor"}


def load_progressions() -> dict[str, tuple[Exercise, ...]]:
    """Return each progression's exercises, easiest first, keyed by progression id."""
    exercise_records = json.loads((CATALOG_DIRECTORY / "exercises.json").read_bytes())
    progression_records = json.loads((CATALOG_DIRECTORY / "progressions.json").read_bytes())
    records_by_id = {record["id"]: record for record in exercise_records}

    def create_exercise(exercise_id: str, progression_index: int) -> Exercise:
        record = records_by_id[exercise_id]
        return Exercise(
            id=exercise_id,
            pattern=record["pattern"],
            progression_id=record["progressionId"],
            progression_index=progression_index,
            equipment=frozenset(record["equipment"]),
            difficulty=record["difficulty"],
            measure=record["measure"],
            is_per_side=record["isPerSide"],
        )

    return {
        record["id"]: tuple(
            create_exercise(exercise_id, index) for index, exercise_id in enumerate(record["exerciseIds"])
        )
        for record in progression_records
    }


PROGRESSIONS = load_progressions()
EXERCISES = {exercise.id: exercise for exercises in PROGRESSIONS.values() for exercise in exercises}
