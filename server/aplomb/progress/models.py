import datetime as dt
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from aplomb.database import check_choice, check_range
from aplomb.progress.schemas import ActivitySource
from aplomb.sync.models import SyncedModel, index_versions


class CheckIn(SyncedModel):
    __tablename__ = "check_ins"
    __table_args__ = (
        index_versions(),
        Index(None, "user_id", "date"),
        check_range("weight_kg", 30, 250),
        check_range("waist_cm", 40, 250),
        check_range("energy", 1, 5),
    )

    date: Mapped[dt.date]
    weight_kg: Mapped[float]
    waist_cm: Mapped[float | None]
    energy: Mapped[int]
    photo_id: Mapped[UUID | None]


class ActivityDay(SyncedModel):
    __tablename__ = "activity_days"
    __table_args__ = (
        index_versions(),
        check_range("steps", 0, 1_000_000),
        check_range("active_kcal", 0, 100_000),
        check_choice("source", ActivitySource),
    )

    date: Mapped[dt.date]
    steps: Mapped[int]
    active_kcal: Mapped[int]
    source: Mapped[str]
