import pytest

from tests.helpers import create_pass_receipt, create_receipt, get_error, post_receipt


@pytest.fixture
async def trainee(create_trainee, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    return await create_trainee()


async def get_status(trainee):
    return (await trainee.client.get("/entitlement")).json()["status"]


async def test_new_account_is_free_with_trial_available(trainee):
    assert (await trainee.client.get("/entitlement")).json() == {
        "status": "free",
        "productId": None,
        "expiresAt": None,
        "firstEntitledAt": None,
        "renews": False,
        "isTrialAvailable": True,
    }


async def test_acceptance_check_12_three_month_pass_is_active_and_does_not_renew(trainee):
    await post_receipt(trainee, create_pass_receipt())

    assert (await trainee.client.get("/entitlement")).json() == {
        "status": "active",
        "productId": "pass_3",
        "firstEntitledAt": "2027-03-01T12:00:00.000Z",
        "expiresAt": "2027-06-01T12:00:00.000Z",
        "renews": False,
        "isTrialAvailable": True,
    }


async def test_pass_expires_without_grace(trainee, time_machine):
    await post_receipt(trainee, create_pass_receipt(expiresAt="2027-04-01T12:00:00.000Z"))

    time_machine.move_to("2027-04-01T12:00:00Z")

    assert await get_status(trainee) == "expired"


async def test_trial_starts_and_is_no_longer_available(trainee):
    body = (await post_receipt(trainee, create_receipt())).json()

    assert (body["status"], body["renews"], body["isTrialAvailable"]) == ("trial", True, False)


async def test_trial_converts_to_active_subscription(trainee, time_machine):
    trial = create_receipt()
    await post_receipt(trainee, trial)
    time_machine.move_to("2027-03-08T13:00:00Z")

    body = (
        await post_receipt(trainee, trial | {"isTrial": False, "expiresAt": "2027-04-08T12:00:00.000Z"})
    ).json()

    assert (body["status"], body["isTrialAvailable"]) == ("active", False)


async def test_monthly_renewal_extends_expiry(trainee):
    subscription = create_receipt(isTrial=False, expiresAt="2027-04-01T12:00:00.000Z")
    await post_receipt(trainee, subscription)

    response = await post_receipt(trainee, subscription | {"expiresAt": "2027-05-01T12:00:00.000Z"})

    assert response.json()["expiresAt"] == "2027-05-01T12:00:00.000Z"


@pytest.mark.parametrize(
    ("now", "expected_status"), [("2027-04-04T11:59:59Z", "active"), ("2027-04-04T12:00:00Z", "expired")]
)
async def test_renewing_subscription_has_three_days_of_grace(trainee, time_machine, now, expected_status):
    await post_receipt(trainee, create_receipt(isTrial=False, expiresAt="2027-04-01T12:00:00.000Z"))

    time_machine.move_to(now)

    assert await get_status(trainee) == expected_status


@pytest.mark.parametrize(
    ("now", "expected_status"), [("2027-04-01T11:59:59Z", "active"), ("2027-04-01T12:00:00Z", "expired")]
)
async def test_cancelled_subscription_lasts_until_expiry(trainee, time_machine, now, expected_status):
    subscription = create_receipt(isTrial=False, expiresAt="2027-04-01T12:00:00.000Z")
    await post_receipt(trainee, subscription)
    await post_receipt(trainee, subscription | {"renews": False})

    time_machine.move_to(now)

    assert await get_status(trainee) == expected_status


async def test_first_entitled_at_survives_renewal_and_later_purchase(trainee):
    subscription = create_receipt()
    await post_receipt(trainee, subscription)

    await post_receipt(trainee, subscription | {"purchasedAt": "2027-03-08T12:00:00.000Z", "isTrial": False})
    response = await post_receipt(trainee, create_pass_receipt(purchasedAt="2027-04-01T12:00:00.000Z"))

    assert response.json()["firstEntitledAt"] == "2027-03-01T12:00:00.000Z"


async def test_second_trial_is_refused(trainee):
    await post_receipt(trainee, create_receipt())

    assert get_error(await post_receipt(trainee, create_receipt())) == (409, "trial_already_used")


async def test_restoring_same_receipt_changes_nothing(trainee):
    receipt = create_receipt()
    first = await post_receipt(trainee, receipt)

    second = await post_receipt(trainee, receipt)

    assert second.json() == first.json()


async def test_restoring_shorter_purchase_does_not_shorten_access(trainee):
    await post_receipt(trainee, create_pass_receipt())

    response = await post_receipt(trainee, create_receipt())

    assert response.json()["productId"] == "pass_3"


async def test_receipt_of_another_account_is_refused(trainee, create_trainee):
    receipt = create_pass_receipt()
    await post_receipt(trainee, receipt)

    response = await post_receipt(await create_trainee(), receipt)

    assert get_error(response) == (409, "receipt_already_used")


async def test_products_are_monthly_plan_with_trial_and_four_passes(client):
    products = (await client.get("/products")).json()

    assert [(product["id"], product["months"], product["trialDays"]) for product in products] == [
        ("monthly", 1, 7),
        ("pass_3", 3, 0),
        ("pass_6", 6, 0),
        ("pass_9", 9, 0),
        ("pass_12", 12, 0),
    ]
