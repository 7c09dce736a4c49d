"""The weight that following the plan would give. The app mirrors it in core/src/projection/weight.ts."""

import math
from typing import Literal

from aplomb.projections.trainee import Trainee

TargetOutlook = Literal["reachable", "beyond_horizon", "against_focus", "maintenance_focus", "underweight"]

SURPLUS_KCAL = 300
DEFICIT_KCAL = 400
KCAL_PER_KG = 7700
MAX_WEEKLY_LOSS = 0.0075
MAX_WEEKLY_GAIN = 0.0025
UNDERWEIGHT_BMI = 18.5
MIN_WEIGHT_KG = 30
TARGET_TOLERANCE_KG = 0.5
# The slow end of the range, as a share of the plan's full pace.
SLOW_PACE = 0.6
# Day-to-day fluctuation, as a share of the starting weight.
MIN_RANGE_WIDTH = 0.02


def project_weight_range(trainee: Trainee, week_count: int) -> tuple[float, float]:
    """Returns (low, high) in kg."""
    start_kg = trainee.weight_kg
    floor_kg = _calculate_floor_weight(trainee)
    min_width_kg = MIN_RANGE_WIDTH * start_kg
    fast_kg = _project_weight(trainee, week_count, pace=1)
    slow_kg = _project_weight(trainee, week_count, pace=SLOW_PACE)
    if fast_kg < start_kg:
        return fast_kg, max(slow_kg, fast_kg + min_width_kg)
    if fast_kg > start_kg:
        return max(floor_kg, min(slow_kg, fast_kg - min_width_kg)), fast_kg
    return max(floor_kg, start_kg - min_width_kg / 2), start_kg + min_width_kg / 2


def assess_target(trainee: Trainee, week_count: int) -> TargetOutlook:
    change_kg = trainee.target_weight_kg - trainee.weight_kg
    if abs(change_kg) < TARGET_TOLERANCE_KG:
        return "reachable"
    if trainee.target_weight_kg < _calculate_floor_weight(trainee):
        return "underweight"
    if trainee.focus in ("skills", "mobility"):
        return "reachable" if abs(change_kg) <= MIN_RANGE_WIDTH * trainee.weight_kg else "maintenance_focus"
    if (trainee.focus == "mass") != (change_kg > 0):
        return "against_focus"
    remaining_kg = abs(trainee.target_weight_kg - _project_weight(trainee, week_count, pace=1))
    return "reachable" if remaining_kg < TARGET_TOLERANCE_KG else "beyond_horizon"


def _project_weight(trainee: Trainee, week_count: int, pace: float) -> float:
    start_kg, target_kg = trainee.weight_kg, trainee.target_weight_kg
    if abs(target_kg - start_kg) < TARGET_TOLERANCE_KG:
        return start_kg
    if trainee.focus == "mass":
        weekly_gain_kg = min(SURPLUS_KCAL * 7 / KCAL_PER_KG, MAX_WEEKLY_GAIN * start_kg)
        limit_kg = target_kg if target_kg > start_kg else math.inf
        return min(limit_kg, start_kg + pace * weekly_gain_kg * week_count)
    if trainee.focus == "definition":
        weight_kg = start_kg
        for _ in range(week_count):
            weight_kg -= pace * _calculate_weekly_loss(trainee, weight_kg)
        return max(weight_kg, _calculate_floor_weight(trainee), target_kg if target_kg < start_kg else 0)
    return start_kg


def _calculate_weekly_loss(trainee: Trainee, weight_kg: float) -> float:
    # The calorie target never goes under the Mifflin-St Jeor BMR, which limits a light person's deficit.
    bmr_kcal = (
        10 * weight_kg + 6.25 * trainee.height_cm - 5 * trainee.age + (5 if trainee.sex == "m" else -161)
    )
    deficit_kcal = min(DEFICIT_KCAL, bmr_kcal * (0.2 + 0.05 * trainee.sessions_per_week))
    return min(deficit_kcal * 7 / KCAL_PER_KG, MAX_WEEKLY_LOSS * weight_kg)


def _calculate_floor_weight(trainee: Trainee) -> float:
    return min(trainee.weight_kg, max(MIN_WEIGHT_KG, UNDERWEIGHT_BMI * (trainee.height_cm / 100) ** 2))
