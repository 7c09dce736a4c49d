import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from aplomb.plans.generator.catalog import Equipment
from aplomb.plans.generator.sessions import SessionFormat
from aplomb.plans.generator.trainee import Focus
from aplomb.schemas import ActivityLevel, ApiModel, LocalDate, MaxRepCount, ShortText, Timestamp

PlanStatus = Literal["active", "archived"]
AdaptationKind = Literal["weekRepeated", "skipped", "repeated", "lowered", "raised", "setAdded"]
Weekday = Annotated[int, Field(ge=0, le=6, description="0 is Sunday")]


class PlanRequest(ApiModel):
    focus: Focus
    sessions_per_week: int = Field(ge=2, le=6)
    horizon_months: Literal[3, 6, 9, 12]
    weekdays: list[Weekday] = Field(max_length=7)
    equipment: list[Equipment] = Field(max_length=5, description="`floor` is added when missing")

    @field_validator("weekdays")
    @classmethod
    def validate_weekdays(cls, weekdays: list[int], info: ValidationInfo) -> list[int]:
        if len(set(weekdays)) < len(weekdays):
            raise ValueError("must not contain duplicates")
        # The key is missing when sessionsPerWeek is itself invalid.
        if len(weekdays) < info.data.get("sessions_per_week", 0):
            raise ValueError("must contain at least sessionsPerWeek weekdays")
        return weekdays

    @field_validator("equipment")
    @classmethod
    def include_floor(cls, equipment: list[Equipment]) -> list[Equipment]:
        equipment_with_floor: list[Equipment] = [*equipment, "floor"]
        return list(dict.fromkeys(equipment_with_floor))


class Assessment(ApiModel):
    activity_level: ActivityLevel
    max_push_ups: MaxRepCount | None = None
    max_pull_ups: MaxRepCount | None = None
    max_squats: MaxRepCount | None = None


class CreatePlanRequest(Assessment, PlanRequest):
    id: UUID
    local_date: LocalDate
    disclaimer_acknowledged: Literal[True]


class SessionItem(ApiModel):
    exercise_id: ShortText
    sets: int = Field(ge=1, le=100)
    target_reps: int | None = Field(default=None, ge=1, le=1000)
    target_seconds: int | None = Field(default=None, ge=1, le=3600)
    rest_sec: int = Field(ge=0, le=3600)


class SessionTemplate(ApiModel):
    """Also validates the prescription of a synced session log, so every field is bounded."""

    id: ShortText
    name_key: ShortText
    format: SessionFormat
    estimated_minutes: int = Field(ge=0, le=1440)
    items: list[SessionItem] = Field(max_length=50)
    warm_up_items: list[SessionItem] = Field(max_length=50)


class PlanDay(ApiModel):
    id: UUID
    date: dt.date
    type: Literal["training", "rest"]
    is_locked: bool
    template: SessionTemplate | None = Field(description="Null on a rest day and on a locked day")


class Adaptation(ApiModel):
    week_index: int = Field(description="The first plan week that the change applies to, from 0")
    kind: AdaptationKind
    exercise_id: str | None = Field(description="The exercise of the week before; null for `weekRepeated`")
    next_exercise_id: str | None


class PlanRevision(ApiModel):
    """A cached plan is current while its `revision` and `isLocked` equal these."""

    id: UUID
    revision: int
    status: PlanStatus
    is_locked: bool = Field(description="Whether the templates after week 1 are withheld")


class Plan(PlanRevision):
    user_id: UUID
    request_snapshot: PlanRequest
    start_date: dt.date
    end_date: dt.date = Field(description="Inclusive; before `startDate` if archived before its start")
    weeks: int
    generated_at: Timestamp
    days: list[PlanDay]
    adaptations: list[Adaptation] = Field(description="The changes of the most recently adapted week")
