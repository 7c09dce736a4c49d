from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from aplomb.database import Base, UserId, check_choice
from aplomb.photos.schemas import PhotoKind


class StoredPhoto(Base):
    __tablename__ = "photos"
    __table_args__ = (check_choice("kind", PhotoKind),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    storage_key: Mapped[str]
    taken_at: Mapped[datetime]
    status: Mapped[str]
    # Waist breadth divided by stature: the only measurement kept from a photo.
    breadth_ratio: Mapped[float | None]
