"""A trainee's position in every progression, and the transitions from one week to the next."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

from aplomb.plans.generator.catalog import EXERCISES, MAX_DIFFICULTY, PROGRESSIONS, Exercise
from aplomb.plans.generator.steps import (
    EXPERT_WEEK_INDEX_BY_LEVEL,
    PREREQUISITE_IDS,
    get_step_level,
    is_substitute,
    list_steps,
    list_variations,
)
from aplomb.plans.generator.targets import get_target_range
from aplomb.plans.generator.trainee import Trainee, estimate_levels, get_loaded_pattern

# Strength does not imply technique, so a skill starts this far below its pattern's level.
SKILL_LEVEL_OFFSET = 1
# A variation is easier than the step, so it only runs through the top of its range.
VARIATION_WEEK_COUNT = 3


@dataclass(frozen=True)
class Position:
    # The hardest step reached. It differs from exercise while variations rotate.
    step: Exercise
    exercise: Exercise
    target: int
    has_added_set: bool = False


# Keyed by progression id. A progression whose first step is locked has no entry.
Positions = dict[str, Position]


class ProgressionRules:
    """The transitions between positions for one trainee. Instances hold no position."""

    def __init__(self, trainee: Trainee) -> None:
        self._trainee = trainee
        self._levels = estimate_levels(trainee)
        self._steps = {progression_id: list_steps(progression_id, trainee) for progression_id in PROGRESSIONS}

    def create_initial_positions(self) -> Positions:
        # Prerequisites refer to other progressions, so they are checked against the unrestricted estimate.
        estimates = {
            progression_id: self._start_step(self._estimate_step(progression_id))
            for progression_id, steps in self._steps.items()
            if steps
        }
        positions = {}
        for progression_id, estimate in estimates.items():
            if progression_id in self._trainee.reached_exercise_ids:
                positions[progression_id] = estimate
                continue
            for step in self._list_steps_through(estimate.step):
                if not self._is_unlocked(step, estimates, week_index=0):
                    break
                positions[progression_id] = self._start_step(step)
        return positions

    def start_unlocked_progressions(self, positions: Positions, week_index: int) -> Positions:
        """Return positions plus the first step of each progression that has become unlocked."""
        return positions | {
            progression_id: self._start_step(steps[0])
            for progression_id, steps in self._steps.items()
            if steps
            and progression_id not in positions
            and self._is_unlocked(steps[0], positions, week_index)
        }

    def increase_target(self, position: Position, positions: Positions, week_index: int) -> Position:
        """Return the position after a week whose target was met."""
        target_range = get_target_range(position.exercise, self._trainee.focus)
        if position.target < target_range.maximum:
            return replace(position, target=position.target + target_range.increment)
        return self._find_harder_position(position, positions, week_index) or self._rotate_variation(position)

    def raise_difficulty(self, position: Position, positions: Positions, week_index: int) -> Position:
        """Return the position after a week far over the range; without a harder one, progress as usual."""
        if harder_position := self._find_harder_position(position, positions, week_index):
            return harder_position
        if position.exercise != position.step:
            return replace(self._start_step(position.step), has_added_set=True)
        return self.increase_target(position, positions, week_index)

    def lower_difficulty(self, position: Position) -> Position:
        """Return the step before the current exercise; the first step stays as it is."""
        easier_steps = [
            step
            for step in self._list_steps_through(position.step)[:-1]
            if step.progression_index < position.exercise.progression_index
        ]
        return self._start_step(easier_steps[-1]) if easier_steps else position

    def _find_harder_position(
        self, position: Position, positions: Positions, week_index: int
    ) -> Position | None:
        """Return the next step if it is unlocked, or else the same step with its one added set."""
        steps = self._steps[position.step.progression_id]
        harder_steps = steps[steps.index(position.step) + 1 :]
        if harder_steps and self._is_unlocked(harder_steps[0], positions, week_index):
            return self._start_step(harder_steps[0])
        # The exercises of a circuit share one round count, so one of them cannot add a set alone.
        if position.has_added_set or self._trainee.focus == "definition":
            return None
        return replace(self._start_step(position.step), has_added_set=True)

    def _rotate_variation(self, position: Position) -> Position:
        rotation = [position.step, *list_variations(position.step, self._trainee)]
        exercise = rotation[(rotation.index(position.exercise) + 1) % len(rotation)]
        target_range = get_target_range(exercise, self._trainee.focus)
        # A floor substitute interrupts the work on equipment, so it only serves as one light week.
        if len(rotation) == 1 or (is_substitute(exercise) and not position.step.is_floor_only):
            target = target_range.maximum
        elif exercise == position.step:
            target = target_range.minimum
        else:
            target = target_range.maximum - (VARIATION_WEEK_COUNT - 1) * target_range.increment
        return Position(position.step, exercise, target, has_added_set=True)

    def _start_step(self, step: Exercise) -> Position:
        return Position(step, step, get_target_range(step, self._trainee.focus).minimum)

    def _list_steps_through(self, last_step: Exercise) -> tuple[Exercise, ...]:
        steps = self._steps[last_step.progression_id]
        return steps[: steps.index(last_step) + 1]

    def _estimate_step(self, progression_id: str) -> Exercise:
        steps = self._steps[progression_id]
        level = self._levels[get_loaded_pattern(progression_id)]
        if steps[0].pattern == "skill":
            level -= SKILL_LEVEL_OFFSET
        assessed_step = find_last_step(steps, lambda step: get_step_level(step, steps) <= level)
        if progression_id not in self._trainee.reached_exercise_ids:
            return assessed_step

        reached = EXERCISES[self._trainee.reached_exercise_ids[progression_id]]
        reached_step = find_last_step(steps, lambda step: step.progression_index <= reached.progression_index)
        if reached.is_floor_only and reached not in steps:
            # A floor substitute gives only a lower bound for the exercises on newly acquired equipment.
            return max(reached_step, assessed_step, key=steps.index)
        return reached_step

    def _is_unlocked(self, step: Exercise, positions: Positions, week_index: int) -> bool:
        level = self._levels[get_loaded_pattern(step.progression_id)]
        if step.difficulty == MAX_DIFFICULTY and week_index < EXPERT_WEEK_INDEX_BY_LEVEL[int(level)]:
            return False
        return all(
            has_completed(positions, EXERCISES[exercise_id])
            for exercise_id in PREREQUISITE_IDS.get(step.id, ())
        )


def find_last_step(steps: Sequence[Exercise], is_attainable: Callable[[Exercise], bool]) -> Exercise:
    """Return the hardest attainable step, or the first step if none is attainable."""
    return next(filter(is_attainable, reversed(steps)), steps[0])


def has_completed(positions: Positions, exercise: Exercise) -> bool:
    """Return whether the trainee is past exercise, or has reached the top of its range."""
    position = positions[exercise.progression_id]
    if position.step == exercise:
        return position.has_added_set
    return position.step.progression_index > exercise.progression_index
