from dataclasses import dataclass
from typing import Literal

from aplomb.schemas import Sex

Focus = Literal["mass", "definition", "skills", "mobility"]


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
