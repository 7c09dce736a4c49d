from uuid import UUID

from pydantic import Field

from aplomb.plans.schemas import SessionTemplate
from aplomb.schemas import LocalDate, ShortText, Timestamp
from aplomb.sync.rows import SyncedRow


class SessionLogRow(SyncedRow):
    plan_day_id: UUID
    date: LocalDate
    started_at: Timestamp
    ended_at: Timestamp | None = None
    is_extra: bool
    prescription: SessionTemplate
    xp_earned: int = Field(ge=0, le=100_000)


class SetLogRow(SyncedRow):
    session_log_id: UUID
    item_index: int = Field(ge=0, le=100)
    set_index: int = Field(ge=0, le=100)
    exercise_id: ShortText
    reps: int | None = Field(default=None, ge=0, le=200)
    seconds: int | None = Field(default=None, ge=0, le=600)
    swapped_from: ShortText | None = None
    logged_at: Timestamp
