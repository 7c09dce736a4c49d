"""The camelCase base schema and the field types that several domains share."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

# The lower bound is the epoch, from which generated rows count their `updatedAt`.
MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(2200, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def validate_timestamp(value: datetime) -> datetime:
    """Truncate to the milliseconds of the wire format, so that server and app order timestamps alike."""
    if not MIN_TIMESTAMP <= value <= MAX_TIMESTAMP:
        raise ValueError(f"must be between the years {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year}")
    return value.astimezone(UTC).replace(microsecond=value.microsecond // 1000 * 1000)


def validate_date(value: date) -> date:
    if not MIN_TIMESTAMP.year <= value.year < MAX_TIMESTAMP.year:
        raise ValueError(f"must be between the years {MIN_TIMESTAMP.year} and {MAX_TIMESTAMP.year}")
    return value


def format_timestamp(value: datetime) -> str:
    """Format like JavaScript's `toISOString`, so that the app can compare timestamps as text."""
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(validate_timestamp),
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
LocalDate = Annotated[date, AfterValidator(validate_date)]
# PostgreSQL cannot store the NUL character.
ShortText = Annotated[str, Field(min_length=1, max_length=200, pattern=r"^[^\x00]*$")]

Locale = Literal["en", "fr"]
Sex = Literal["m", "f"]

MIN_AGE = 16
MAX_AGE = 80
Age = Annotated[int, Field(ge=MIN_AGE, le=MAX_AGE)]
HeightCm = Annotated[float, Field(ge=120, le=230)]
WeightKg = Annotated[float, Field(ge=30, le=250)]
WaistCm = Annotated[float, Field(ge=40, le=250)]
ActivityLevel = Annotated[int, Field(ge=1, le=5)]
MaxRepCount = Annotated[int, Field(ge=0, le=200)]
