from datetime import datetime
from hashlib import sha256
from uuid import UUID

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from aplomb.database import Base, UserId
from aplomb.schemas import Locale


class SignInCode(Base):
    """The latest code sent to an address, which may have no account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    locale: Mapped[Locale] = mapped_column(Text)
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthToken(Base):
    """The server-side state of one JWT, whose `jti` claim is `id`. Deleting the row revokes the token."""

    __tablename__ = "auth_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class DeletedAccount(Base):
    """Tells a deleted account, which phones erase, from one that a restored database merely lacks."""

    __tablename__ = "deleted_accounts"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)


def hash_user_id(user_id: UUID) -> str:
    return sha256(user_id.bytes).hexdigest()


class AppleIdentity(Base):
    __tablename__ = "apple_identities"

    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Kept only to be revoked when the account is deleted.
    refresh_token: Mapped[str]
