from dataclasses import dataclass

from aplomb.plans.generator.trainee import Focus
from aplomb.schemas import Sex


@dataclass(frozen=True)
class Trainee:
    sex: Sex
    age: int
    height_cm: float
    weight_kg: float
    target_weight_kg: float
    focus: Focus
    sessions_per_week: int
    waist_cm: float | None = None
