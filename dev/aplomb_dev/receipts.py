from pydantic import ValidationError

from aplomb.entitlements.errors import InvalidReceiptError
from aplomb.entitlements.receipts import VerifiedReceipt


class FakeReceiptVerifier:
    """Accepts the fake Billing's receipts, which are the JSON text of a `VerifiedReceipt`."""

    async def verify(self, receipt: str) -> VerifiedReceipt:
        try:
            return VerifiedReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError from error
