from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from aplomb.database import Base, UserId, check_choice
from aplomb.plans.generator.trainee import Focus
from aplomb.projections.schemas import Months
from aplomb.schemas import Sex


class StoredProjection(Base):
    """Holds the inputs only. Ranges are derived on read, so nothing measured outlives a deleted photo."""

    __tablename__ = "projections"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "photo_id"], ["photos.user_id", "photos.id"], ondelete="SET NULL (photo_id)"
        ),
        Index(None, "user_id", "created_at"),
        check_choice("sex", Sex),
        check_choice("focus", Focus),
        check_choice("months", Months),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    created_at: Mapped[datetime]
    photo_id: Mapped[UUID | None]
    months: Mapped[int]
    sex: Mapped[str]
    age: Mapped[int]
    height_cm: Mapped[float]
    weight_kg: Mapped[float]
    target_weight_kg: Mapped[float]
    focus: Mapped[str]
    sessions_per_week: Mapped[int]
    waist_cm: Mapped[float | None]
