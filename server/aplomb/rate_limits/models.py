from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from aplomb.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    # A user id, an e-mail address or an IP address.
    subject: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
