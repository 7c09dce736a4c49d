from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from aplomb.database import Base, UserId


class SyncedModel(Base):
    """The columns of every synced table. Only `aplomb.sync` writes these tables, as it assigns `version`."""

    __abstract__ = True

    user_id: Mapped[UserId] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    # Unique among the user's rows in all tables, and increasing in commit order.
    version: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


def index_versions() -> Index:
    """The index that a pull reads. Every synced table lists it in `__table_args__`."""
    return Index(None, "user_id", "version")
