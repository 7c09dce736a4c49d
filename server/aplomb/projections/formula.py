"""The projection formula. packages/core/src/projection/vectors.json pins it to the app's fallback."""

import math
from dataclasses import dataclass

from aplomb.plans.generator.trainee import Focus
from aplomb.projections.body_fat import BODY_FAT_MARGIN, clamp_body_fat
from aplomb.projections.trainee import Trainee
from aplomb.projections.weight import project_weight_range

# The muscle that four weekly sessions add in the long run, as a share of the starting lean mass.
MUSCLE_POTENTIAL: dict[Focus, float] = {"mass": 0.07, "definition": 0.045, "skills": 0.05, "mobility": 0.015}
MUSCLE_TIME_CONSTANT_WEEKS = 30
# Forbes: the lean share of a weight change is this constant divided by itself plus the fat mass.
FORBES_CONSTANT_KG = 10.4
ROUNDING_TOLERANCE = 1e-6


@dataclass(frozen=True)
class Ranges:
    weight_kg_low: float
    weight_kg_high: float
    body_fat_low: float
    body_fat_high: float
    lean_mass_kg_low: float
    lean_mass_kg_high: float


def project_ranges(trainee: Trainee, start_body_fat: float, week_count: int) -> Ranges:
    weight_kg_low, weight_kg_high = project_weight_range(trainee, week_count)
    weight_kg = (weight_kg_low + weight_kg_high) / 2
    body_fat = 100 * _project_fat_mass(trainee, start_body_fat, weight_kg, week_count) / weight_kg
    body_fat_low, body_fat_high = to_body_fat_range(clamp_body_fat(body_fat, trainee.sex))
    return Ranges(
        # Rounded inwards, so that rounding never crosses a cap, the floor or the target.
        weight_kg_low=math.ceil(weight_kg_low * 10 - ROUNDING_TOLERANCE) / 10,
        weight_kg_high=math.floor(weight_kg_high * 10 + ROUNDING_TOLERANCE) / 10,
        body_fat_low=body_fat_low,
        body_fat_high=body_fat_high,
        lean_mass_kg_low=_round_to_tenth(weight_kg * (1 - body_fat_high / 100)),
        lean_mass_kg_high=_round_to_tenth(weight_kg * (1 - body_fat_low / 100)),
    )


def to_body_fat_range(body_fat: float) -> tuple[float, float]:
    return _round_to_tenth(body_fat - BODY_FAT_MARGIN), _round_to_tenth(body_fat + BODY_FAT_MARGIN)


def _project_fat_mass(
    trainee: Trainee, start_body_fat: float, end_weight_kg: float, week_count: int
) -> float:
    """Training adds muscle. The rest of the weight change splits into fat and lean mass, week by week."""
    fat_kg = trainee.weight_kg * start_body_fat / 100
    training_factor = math.sqrt(trainee.sessions_per_week / 4)
    potential_kg = (trainee.weight_kg - fat_kg) * MUSCLE_POTENTIAL[trainee.focus] * training_factor
    muscle_kg = potential_kg * (1 - math.exp(-week_count / MUSCLE_TIME_CONSTANT_WEEKS))
    weekly_change_kg = (end_weight_kg - trainee.weight_kg - muscle_kg) / week_count
    for _ in range(week_count):
        fat_kg += weekly_change_kg * fat_kg / (FORBES_CONSTANT_KG + fat_kg)
    return fat_kg


def _round_to_tenth(value: float) -> float:
    # Halves round up, as in JavaScript. Python's round() takes them to the even digit.
    return math.floor(value * 10 + 0.5) / 10
