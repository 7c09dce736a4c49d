import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from aplomb.database import Base, UserId, check_choice
from aplomb.plans.schemas import PlanStatus


class PlanRecord(Base):
    __tablename__ = "plans"
    __table_args__ = (
        Index(None, "user_id"),
        Index("uq_plans_active_user_id", "user_id", unique=True, postgresql_where=text("status = 'active'")),
        check_choice("status", PlanStatus),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    status: Mapped[str]
    revision: Mapped[int]
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    weeks: Mapped[int]
    generated_at: Mapped[dt.datetime]

    # The generator's inputs: a `PlanRequest`, an `Assessment`, and exercise ids keyed by progression id.
    request_snapshot: Mapped[dict[str, Any]]
    assessment: Mapped[dict[str, Any]]
    reached_exercise_ids: Mapped[dict[str, Any]]

    adaptations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # The last adaptation graded this many weeks, from the logs up to this sync version.
    graded_week_count: Mapped[int]
    graded_sync_version: Mapped[int] = mapped_column(BigInteger)


class PlanDayRecord(Base):
    __tablename__ = "plan_days"
    __table_args__ = (UniqueConstraint("user_id", "date"), Index(None, "plan_id", "date"))

    id: Mapped[UUID] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    user_id: Mapped[UserId]
    date: Mapped[dt.date]
    # A `SessionTemplate` with snake_case keys; null on a rest day.
    template: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
