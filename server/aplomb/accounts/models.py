from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from aplomb.accounts.schemas import NotificationPermission, Units
from aplomb.database import Base, check_choice, check_range
from aplomb.schemas import Locale, Sex
from aplomb.sync.models import SyncedModel, index_versions


class User(Base):
    __tablename__ = "users"
    __table_args__ = (check_choice("sign_in_locale", Locale),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)
    # Applies until the app has synced its preferences.
    sign_in_locale: Mapped[str]
    created_at: Mapped[datetime]
    # The highest `version` among the user's synced rows.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)


class Profile(SyncedModel):
    __tablename__ = "profiles"
    __table_args__ = (
        index_versions(),
        check_choice("sex", Sex),
        check_range("height_cm", 120, 230),
        check_range("start_weight_kg", 30, 250),
        check_range("target_weight_kg", 30, 250),
        check_range("activity_level", 1, 5),
    )

    sex: Mapped[str]
    birth_year: Mapped[int]
    height_cm: Mapped[float]
    start_weight_kg: Mapped[float]
    target_weight_kg: Mapped[float]
    target_changed_on: Mapped[date | None]
    activity_level: Mapped[int]
    max_push_ups: Mapped[int | None]
    max_pull_ups: Mapped[int | None]
    max_squats: Mapped[int | None]


class Preferences(SyncedModel):
    __tablename__ = "preferences"
    __table_args__ = (
        index_versions(),
        check_choice("locale", Locale),
        check_choice("units", Units),
        check_choice("notif_permission", NotificationPermission),
    )

    locale: Mapped[str]
    units: Mapped[str]
    time_zone: Mapped[str]
    notifications_enabled: Mapped[bool]
    notif_permission: Mapped[str]
    reminder_time: Mapped[str]
    dietary_restrictions: Mapped[list[str]]
