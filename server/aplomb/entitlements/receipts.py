from typing import Protocol

from aplomb.entitlements.errors import InvalidReceiptError
from aplomb.entitlements.schemas import ProductId
from aplomb.schemas import ApiModel, ShortText, Timestamp


class VerifiedReceipt(ApiModel):
    """The current state of a store transaction. Renewals keep the `transaction_id` of the first purchase."""

    transaction_id: ShortText
    product_id: ProductId
    purchased_at: Timestamp
    expires_at: Timestamp
    renews: bool
    is_trial: bool


class ReceiptVerifier(Protocol):
    async def verify(self, receipt: str) -> VerifiedReceipt:
        """Raise `InvalidReceiptError` unless the store vouches for `receipt`."""


class RejectingReceiptVerifier:
    """No store is connected in production, so only the operator CLI grants access."""

    async def verify(self, receipt: str) -> VerifiedReceipt:
        raise InvalidReceiptError("This server is connected to no store, and accepts no receipt.")
