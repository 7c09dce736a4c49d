"""Derives the entitlement from a user's purchases."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from aplomb.entitlements.models import Purchase
from aplomb.entitlements.schemas import Entitlement, EntitlementStatus

RENEWAL_GRACE_PERIOD = timedelta(days=3)
# Lets a trainee finish a session that was in progress at expiry.
RECORDING_PERIOD_AFTER_EXPIRY = timedelta(hours=24)
FREE_ENTITLEMENT = Entitlement(
    status="free",
    product_id=None,
    expires_at=None,
    renews=False,
    is_trial_available=True,
    first_entitled_at=None,
)


def calculate_access_end(expires_at: datetime, renews: bool) -> datetime:
    return expires_at + RENEWAL_GRACE_PERIOD if renews else expires_at


def is_recorded_in_time(recorded_at: datetime, access_end: datetime) -> bool:
    """Whether to accept paid data that arrives now. A phone whose clock runs fast is not refused for it."""
    return min(recorded_at, datetime.now(UTC)) <= access_end + RECORDING_PERIOD_AFTER_EXPIRY


def derive_entitlement(purchases: Sequence[Purchase], now: datetime) -> Entitlement:
    """The purchase that gives access for longest decides."""
    if not purchases:
        return FREE_ENTITLEMENT

    latest = max(purchases, key=lambda purchase: calculate_access_end(purchase.expires_at, purchase.renews))
    status: EntitlementStatus = "trial" if latest.is_trial else "active"
    if calculate_access_end(latest.expires_at, latest.renews) <= now:
        status = "expired"
    return Entitlement(
        status=status,
        product_id=latest.product_id,
        expires_at=latest.expires_at,
        renews=latest.renews,
        is_trial_available=not any(purchase.started_as_trial for purchase in purchases),
        first_entitled_at=min(purchase.purchased_at for purchase in purchases),
    )
