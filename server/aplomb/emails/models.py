from datetime import datetime
from typing import Literal

from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from aplomb.database import Base, UserId, check_choice

EmailKind = Literal["plan_ready", "check_in_due", "trial_ending", "pass_ended"]
# An e-mail that stays `sending` belonged to a process that died. It may have gone out, so it is not retried.
EmailStatus = Literal["pending", "sending", "sent", "cancelled"]


class QueuedEmail(Base):
    """One e-mail. The primary key makes queueing idempotent."""

    __tablename__ = "queued_emails"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),
        check_choice("kind", EmailKind),
        check_choice("status", EmailStatus),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    kind: Mapped[EmailKind] = mapped_column(Text, primary_key=True)
    # Identifies the occasion within its kind: a plan id, a due date or an expiry timestamp.
    key: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[EmailStatus] = mapped_column(Text, default="pending")
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    created_at: Mapped[datetime]
