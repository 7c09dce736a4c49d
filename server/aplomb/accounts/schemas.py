from datetime import timedelta
from typing import Annotated, Literal, Self
from uuid import UUID
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import AfterValidator, Field, model_validator

from aplomb.schemas import (
    MAX_AGE,
    MIN_AGE,
    ActivityLevel,
    ApiModel,
    HeightCm,
    LocalDate,
    Locale,
    MaxRepCount,
    Sex,
    ShortText,
    Timestamp,
    WeightKg,
)
from aplomb.sync.rows import SyncedRow

Units = Literal["kg", "lb"]
NotificationPermission = Literal["granted", "denied", "undetermined"]
DietaryRestriction = Literal[
    "vegetarian", "vegan", "noPork", "noFish", "glutenFree", "lactoseFree", "nutFree"
]


def validate_time_zone(name: str) -> str:
    try:
        ZoneInfo(name)
    except (ZoneInfoNotFoundError, OSError) as error:
        raise ValueError("must be an IANA time zone name") from error
    return name


class ProfileRow(SyncedRow):
    sex: Sex
    birth_year: int
    height_cm: HeightCm
    start_weight_kg: WeightKg
    target_weight_kg: WeightKg
    target_changed_on: LocalDate | None = None
    activity_level: ActivityLevel
    max_push_ups: MaxRepCount | None = None
    max_pull_ups: MaxRepCount | None = None
    max_squats: MaxRepCount | None = None

    @model_validator(mode="after")
    def validate_age(self) -> Self:
        # Around New Year the phone's local year can differ from the UTC year of `updated_at`.
        years = {(self.updated_at + timedelta(days=offset)).year for offset in (-1, 1)}
        if not any(MIN_AGE <= year - self.birth_year <= MAX_AGE for year in years):
            raise ValueError(f"birthYear must give an age from {MIN_AGE} to {MAX_AGE}")
        return self


class AccountPreferences(ApiModel):
    locale: Locale
    units: Units = "kg"
    time_zone: Annotated[ShortText, AfterValidator(validate_time_zone)] = "UTC"
    notifications_enabled: bool = True
    notif_permission: NotificationPermission = "undetermined"
    reminder_time: str = Field(default="18:00", pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    dietary_restrictions: list[DietaryRestriction] = Field(default=[], max_length=7)


class PreferencesRow(AccountPreferences, SyncedRow):
    pass


class Account(ApiModel):
    id: UUID
    email: str
    locale: Locale
    units: Units
    created_at: Timestamp
    notifications_enabled: bool
    notif_permission: NotificationPermission
