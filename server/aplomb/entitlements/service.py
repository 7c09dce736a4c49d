from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from aplomb.accounts.service import lock_user
from aplomb.entitlements.errors import (
    EntitlementExpiredError,
    EntitlementRequiredError,
    ReceiptAlreadyUsedError,
    TrialAlreadyUsedError,
)
from aplomb.entitlements.models import Purchase
from aplomb.entitlements.receipts import VerifiedReceipt
from aplomb.entitlements.rules import derive_entitlement
from aplomb.entitlements.schemas import Entitlement
from aplomb.events.publishing import publish_event

GRANT_PRODUCT_ID = "grant"
SELECT_PURCHASES = select(Purchase).where(Purchase.user_id == bindparam("user_id"))


async def load_entitlement(session: AsyncSession, user_id: UUID) -> Entitlement:
    purchases = await session.scalars(SELECT_PURCHASES, {"user_id": user_id})
    return derive_entitlement(purchases.all(), datetime.now(UTC))


def require_entitlement(entitlement: Entitlement) -> None:
    if entitlement.status == "free":
        raise EntitlementRequiredError
    if entitlement.status == "expired":
        raise EntitlementExpiredError


async def record_receipt(session: AsyncSession, user_id: UUID, receipt: VerifiedReceipt) -> None:
    """Store the receipt's transaction, replacing its earlier state."""
    await lock_user(session, user_id)
    trial_transaction_id = await session.scalar(
        select(Purchase.transaction_id).where(Purchase.user_id == user_id, Purchase.started_as_trial)
    )
    if receipt.is_trial and trial_transaction_id not in (None, receipt.transaction_id):
        raise TrialAlreadyUsedError

    started_as_trial = receipt.is_trial or trial_transaction_id == receipt.transaction_id
    await store_purchase(session, user_id, {**receipt.model_dump(), "started_as_trial": started_as_trial})


async def grant_entitlement(session: AsyncSession, user_id: UUID, expires_at: datetime) -> None:
    """Give access without a purchase. A new grant replaces the previous one, so a past date ends it."""
    values = {
        "transaction_id": f"{GRANT_PRODUCT_ID}:{user_id}",
        "product_id": GRANT_PRODUCT_ID,
        "purchased_at": datetime.now(UTC),
        "expires_at": expires_at,
        "renews": False,
        "is_trial": False,
        "started_as_trial": False,
    }
    await store_purchase(session, user_id, values)


async def store_purchase(session: AsyncSession, user_id: UUID, values: dict[str, Any]) -> None:
    stored_transaction_id = await session.scalar(
        insert(Purchase)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(
            index_elements=["transaction_id"],
            set_=values | {"purchased_at": func.least(Purchase.purchased_at, values["purchased_at"])},
            where=Purchase.user_id == user_id,
        )
        .returning(Purchase.transaction_id)
    )
    if stored_transaction_id is None:
        raise ReceiptAlreadyUsedError
    await publish_event(session, user_id, "entitlementChanged")
