from typing import Literal

from pydantic import Field

from aplomb.schemas import ApiModel, Timestamp

EntitlementStatus = Literal["free", "trial", "active", "expired"]
ProductId = Literal["monthly", "pass_3", "pass_6", "pass_9", "pass_12"]


class Entitlement(ApiModel):
    status: EntitlementStatus
    product_id: str | None = Field(
        description="A product id, `grant` for an operator's grant, or null when free"
    )
    expires_at: Timestamp | None
    renews: bool
    is_trial_available: bool
    first_entitled_at: Timestamp | None = Field(description="The time of the first purchase or grant")

    @property
    def is_entitled(self) -> bool:
        return self.status in ("trial", "active")


class ReceiptRequest(ApiModel):
    receipt: str = Field(min_length=1, max_length=100_000)


class Product(ApiModel):
    id: ProductId
    kind: Literal["subscription", "pass"]
    months: int
    trial_days: int
    price: float
    currency: str = Field(description="ISO 4217 code")
