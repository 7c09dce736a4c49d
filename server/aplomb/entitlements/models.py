from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from aplomb.database import Base, UserId


class Purchase(Base):
    """The latest state of one store transaction or operator grant. The entitlement is derived from these."""

    __tablename__ = "purchases"

    transaction_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    product_id: Mapped[str]
    # Stays at the first purchase through renewals.
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    renews: Mapped[bool]
    is_trial: Mapped[bool]
    # Stays true after the trial converts.
    started_as_trial: Mapped[bool]
