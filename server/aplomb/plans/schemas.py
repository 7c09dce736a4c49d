from typing import Literal

from pydantic import Field

from aplomb.schemas import ApiModel, ShortText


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
    format: Literal["sets", "circuit"]
    estimated_minutes: int = Field(ge=0, le=1440)
    items: list[SessionItem] = Field(max_length=50)
    warm_up_items: list[SessionItem] = Field(max_length=50)
