import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from aplomb.database import check_range
from aplomb.sync.models import SyncedModel, index_versions


class SessionLog(SyncedModel):
    __tablename__ = "session_logs"
    __table_args__ = (index_versions(), Index(None, "user_id", "date"), check_range("xp_earned", 0, 100_000))

    plan_day_id: Mapped[UUID]
    date: Mapped[dt.date]
    started_at: Mapped[dt.datetime]
    ended_at: Mapped[dt.datetime | None]
    is_extra: Mapped[bool]
    # A `SessionTemplate`, with snake_case keys.
    prescription: Mapped[dict[str, Any]]
    xp_earned: Mapped[int]


class SetLog(SyncedModel):
    __tablename__ = "set_logs"
    __table_args__ = (
        index_versions(),
        Index(None, "user_id", "session_log_id"),
        check_range("item_index", 0, 100),
        check_range("set_index", 0, 100),
        check_range("reps", 0, 200),
        check_range("seconds", 0, 600),
    )

    session_log_id: Mapped[UUID]
    item_index: Mapped[int]
    set_index: Mapped[int]
    exercise_id: Mapped[str]
    reps: Mapped[int | None]
    seconds: Mapped[int | None]
    swapped_from: Mapped[str | None]
    logged_at: Mapped[dt.datetime]
