from typing import Literal
from uuid import UUID

from pydantic import Field

from aplomb.schemas import LocalDate, WaistCm, WeightKg
from aplomb.sync.rows import SyncedRow

ActivitySource = Literal["health"]


class CheckInRow(SyncedRow):
    date: LocalDate
    weight_kg: WeightKg
    waist_cm: WaistCm | None = None
    energy: int = Field(ge=1, le=5)
    photo_id: UUID | None = None


class ActivityDayRow(SyncedRow):
    date: LocalDate
    steps: int = Field(ge=0, le=1_000_000)
    active_kcal: int = Field(ge=0, le=100_000)
    source: ActivitySource
