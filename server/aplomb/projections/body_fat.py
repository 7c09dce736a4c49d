"""Estimates starting body fat, in percent, with the equations that scripts/fit_body_fat.py fits."""

import json
import math
from functools import cache
from pathlib import Path

from aplomb.projections.trainee import Trainee
from aplomb.schemas import Sex

EQUATIONS_PATH = Path(__file__).parents[3] / "packages/catalog/data/body-fat-equations.json"

BODY_FAT_MARGIN = 3
MIN_BODY_FAT: dict[Sex, float] = {"m": 8, "f": 16}
MAX_BODY_FAT = 65
MAX_PHOTO_CORRECTION = 3
# Measured breadth divided by the breadth that is expected from the entered numbers.
MIN_RELATIVE_BREADTH, MAX_RELATIVE_BREADTH = 0.82, 1.2

REFERENCE_WAIST_RATIO = 0.5
REFERENCE_BREADTH_RATIO = 0.18


def estimate_body_fat(trainee: Trainee, breadth_ratio: float | None) -> float:
    """Uses the tape waist if known, else breadth_ratio as a bounded correction, else the numbers alone."""
    if trainee.waist_cm is not None:
        waist_ratio = _clamp(trainee.waist_cm / trainee.height_cm, 0.35, 1)
        body_fat = _evaluate_equation("tape", trainee, math.log(waist_ratio / REFERENCE_WAIST_RATIO))
        return clamp_body_fat(body_fat, trainee.sex)

    body_fat = _evaluate_equation("numbers", trainee)
    if breadth_ratio is not None:
        photo_body_fat = _evaluate_equation(
            "photo", trainee, math.log(breadth_ratio / REFERENCE_BREADTH_RATIO)
        )
        body_fat += _clamp(photo_body_fat - body_fat, -MAX_PHOTO_CORRECTION, MAX_PHOTO_CORRECTION)
    return clamp_body_fat(body_fat, trainee.sex)


def is_breadth_plausible(trainee: Trainee, breadth_ratio: float) -> bool:
    expected_ratio = REFERENCE_BREADTH_RATIO * math.exp(_evaluate_equation("expected_breadth", trainee))
    return MIN_RELATIVE_BREADTH <= breadth_ratio / expected_ratio <= MAX_RELATIVE_BREADTH


def clamp_body_fat(body_fat: float, sex: Sex) -> float:
    """Keeps the whole range around body_fat inside the limits."""
    return _clamp(body_fat, MIN_BODY_FAT[sex] + BODY_FAT_MARGIN, MAX_BODY_FAT - BODY_FAT_MARGIN)


def build_terms(age: float, height_cm: float, weight_kg: float) -> list[float]:
    """BMI and height are clamped to what the data covers, so that an equation is never extrapolated."""
    bmi_term = math.log(_clamp(weight_kg / (height_cm / 100) ** 2, 14, 66) / 25)
    return [1, bmi_term, bmi_term**2, (age - 40) / 10, math.log(_clamp(height_cm, 135, 205) / 170)]


def _evaluate_equation(name: str, trainee: Trainee, *extra_terms: float) -> float:
    terms = [*build_terms(trainee.age, trainee.height_cm, trainee.weight_kg), *extra_terms]
    coefficients = _load_equations()[trainee.sex][name]
    return sum(coefficient * term for coefficient, term in zip(coefficients, terms, strict=True))


@cache
def _load_equations() -> dict[Sex, dict[str, list[float]]]:
    equations: dict[Sex, dict[str, list[float]]] = json.loads(EQUATIONS_PATH.read_text())
    return equations


def _clamp(value: float, minimum: float, maximum: float) -> float:
    return min(maximum, max(minimum, value))
