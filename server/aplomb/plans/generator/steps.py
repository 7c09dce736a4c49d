"""Which exercises of a progression a trainee goes through, and what unlocks the advanced ones."""

from collections.abc import Sequence

from aplomb.plans.generator.catalog import PROGRESSIONS, Exercise
from aplomb.plans.generator.trainee import Focus, Trainee

# In these progressions the floor exercises are substitutes for missing equipment.
EQUIPMENT_FIRST_PROGRESSION_IDS = frozenset({"dip", "horizontal-pull", "upper-back", "vertical-pull"})

# These suit the rep range or the purpose of some focuses only.
FOCUSES_BY_EXERCISE_ID: dict[str, set[Focus]] = {
    "archer-pull-up": {"skills"},
    "jump-squat": {"mass", "definition", "skills"},
    "mountain-climber": {"definition"},
    "one-arm-push-up": {"skills"},
    "wall-handstand-push-up": {"skills"},
}

# These only prepare a harder exercise, so a trainee never rotates back to them.
PREPARATORY_EXERCISE_IDS = frozenset(
    {
        "band-assisted-pull-up",
        "chair-assisted-pull-up",
        "flexed-arm-hang",
        "foot-assisted-dip",
        "foot-assisted-ring-pull-up",
        "ring-support-hold",
    }
)
MAX_VARIATION_COUNT = 2

# Exercises of other progressions that the trainee completes first. Earlier steps are implied.
PREREQUISITE_IDS: dict[str, tuple[str, ...]] = {
    "dip": ("push-up",),
    "ring-dip": ("diamond-push-up",),
    "archer-ring-row": ("ring-pull-up",),
    "wall-walk": ("push-up",),
    "wall-handstand": ("decline-push-up",),
    "handstand": ("diamond-push-up",),
    "tuck-l-sit": ("plank",),
    "l-sit": ("hollow-hold",),
    "ring-muscle-up-transition": ("ring-pull-up", "push-up"),
    "chest-to-bar-pull-up": ("pull-up",),
    "ring-muscle-up": ("ring-pull-up", "ring-dip"),
    "bar-muscle-up": ("pull-up", "diamond-push-up"),
    "ring-tuck-front-lever": ("ring-pull-up", "plank"),
    "tuck-front-lever": ("chin-up", "plank"),
    "one-leg-front-lever": ("pull-up", "hollow-hold"),
    "front-lever": ("l-sit-pull-up", "hollow-hold"),
    "planche-lean": ("push-up",),
    "frog-stand": ("decline-push-up",),
    "tuck-planche": ("archer-push-up", "hollow-hold"),
    "box-pistol-squat": ("sumo-squat",),
    "pistol-squat": ("cossack-squat",),
}

# The first week index at which difficulty 5 may appear, keyed by the whole starting level.
# Tendons adapt more slowly than rep counts rise, so a plan that starts at level 1 never includes it.
EXPERT_WEEK_INDEX_BY_LEVEL = {1: 52, 2: 39, 3: 20, 4: 8, 5: 0}


def is_substitute(exercise: Exercise) -> bool:
    return exercise.is_floor_only and exercise.progression_id in EQUIPMENT_FIRST_PROGRESSION_IDS


def list_suitable_exercises(progression_id: str, trainee: Trainee) -> tuple[Exercise, ...]:
    return tuple(
        exercise
        for exercise in PROGRESSIONS[progression_id]
        if exercise.fits_equipment(trainee.equipment)
        and trainee.focus in FOCUSES_BY_EXERCISE_ID.get(exercise.id, {trainee.focus})
    )


def list_steps(progression_id: str, trainee: Trainee) -> tuple[Exercise, ...]:
    """Return the exercises that the trainee goes through in order, without superseded floor substitutes."""
    exercises = list_suitable_exercises(progression_id, trainee)
    equipped_difficulties = [exercise.difficulty for exercise in exercises if not exercise.is_floor_only]
    if not equipped_difficulties:
        return exercises
    covered_difficulties = range(equipped_difficulties[0], equipped_difficulties[-1] + 1)
    return tuple(
        exercise
        for exercise in exercises
        if not (is_substitute(exercise) and exercise.difficulty in covered_difficulties)
    )


def list_variations(step: Exercise, trainee: Trainee) -> list[Exercise]:
    """Return the exercises that alternate with step when no harder one is available, hardest first."""
    steps = list_steps(step.progression_id, trainee)
    candidates = [
        exercise
        for exercise in reversed(list_suitable_exercises(step.progression_id, trainee))
        if exercise not in steps[steps.index(step) :]
        and step.difficulty - 1 <= exercise.difficulty <= step.difficulty
        and exercise.id not in PREPARATORY_EXERCISE_IDS
    ]
    preferred = [exercise for exercise in candidates if exercise in steps and not is_substitute(exercise)]
    return preferred[:MAX_VARIATION_COUNT] or candidates[:1] or list(steps[: steps.index(step)][-1:])


def get_step_level(step: Exercise, steps: Sequence[Exercise]) -> float:
    """Return the step's difficulty plus its fractional position among the steps of that difficulty."""
    peers = [other for other in steps if other.difficulty == step.difficulty]
    return step.difficulty + peers.index(step) / len(peers)
