from typing import Literal
from uuid import UUID

from pydantic import Field

from aplomb.photos.measurement import PhotoStatus
from aplomb.plans.generator.trainee import Focus
from aplomb.schemas import Age, ApiModel, HeightCm, Sex, Timestamp, WaistCm, WeightKg

Months = Literal[3, 6, 9, 12]


class ProjectionInput(ApiModel):
    sex: Sex
    age: Age
    height_cm: HeightCm
    weight_kg: WeightKg
    target_weight_kg: WeightKg
    focus: Focus
    sessions_per_week: int = Field(ge=2, le=6)
    waist_cm: WaistCm | None = None


class ProjectionRequest(ProjectionInput):
    months: Months
    photo_id: UUID | None = None


class HorizonRanges(ApiModel):
    """Body fat is in percent."""

    months: Months
    weight_kg_low: float
    weight_kg_high: float
    body_fat_low: float
    body_fat_high: float
    lean_mass_kg_low: float
    lean_mass_kg_high: float


class Projection(HorizonRanges):
    """The ranges at the top level are those of the requested `months`."""

    id: UUID
    user_id: UUID
    created_at: Timestamp
    based_on_photo_id: UUID | None
    photo_status: PhotoStatus
    start_body_fat_low: float
    start_body_fat_high: float
    summary_text: str = Field(description="In the user's language and units")
    input: ProjectionInput
    horizons: list[HorizonRanges] = Field(description="The ranges at 3, 6, 9 and 12 months")
