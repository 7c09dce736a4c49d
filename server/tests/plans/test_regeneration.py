"""The default plan starts on Monday 2027-01-04, with push-ups at 8 reps as its second item."""

from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.plans.requests import (
    create_request,
    describe_item,
    find_day,
    get_active_plan,
    log_session,
    log_week,
    post_plan,
)
from tests.rows import create_change, sync_changes

PUSH_INDEX = 1


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 1, 11, 12, tzinfo=UTC)):
        yield


@pytest.fixture
async def plan(paid_trainee):
    return await post_plan(paid_trainee)


async def list_periods(trainee):
    plans = (await trainee.client.get("/plans")).json()
    return [(plan["status"], plan["startDate"], plan["endDate"]) for plan in plans]


async def test_free_user_cannot_replace_the_plan(free_trainee):
    plan = await post_plan(free_trainee)

    response = await free_trainee.client.post("/plans", json=create_request())

    assert (response.status_code, response.json()["code"]) == (402, "entitlement_required")
    assert await get_active_plan(free_trainee) == plan


async def test_expired_user_cannot_replace_the_plan(create_trainee):
    trainee = await create_trainee(entitled_until=datetime.now(UTC) - timedelta(days=1))
    await post_plan(trainee)

    response = await trainee.client.post("/plans", json=create_request())

    assert (response.status_code, response.json()["code"]) == (402, "entitlement_expired")


async def test_old_plan_ends_the_day_before_local_date(paid_trainee, plan):
    await post_plan(paid_trainee, localDate="2027-01-11")

    assert await list_periods(paid_trainee) == [
        ("archived", "2027-01-04", "2027-01-10"),
        ("active", "2027-01-11", "2027-04-11"),
    ]


async def test_old_plan_keeps_local_date_when_it_has_a_log(paid_trainee, plan):
    await log_session(paid_trainee, find_day(plan, "2027-01-11"))

    await post_plan(paid_trainee, localDate="2027-01-11")

    assert await list_periods(paid_trainee) == [
        ("archived", "2027-01-04", "2027-01-11"),
        ("active", "2027-01-13", "2027-04-13"),
    ]


async def test_session_closed_without_a_set_does_not_delay_the_new_plan(paid_trainee, plan):
    await sync_changes(paid_trainee, [create_change("sessionLogs", date="2027-01-11", xpEarned=0)])

    new_plan = await post_plan(paid_trainee, localDate="2027-01-11")

    assert new_plan["startDate"] == "2027-01-11"


async def test_earlier_local_date_never_replaces_a_logged_day(paid_trainee, plan):
    await log_session(paid_trainee, find_day(plan, "2027-01-08"))

    new_plan = await post_plan(paid_trainee, localDate="2027-01-04")

    assert new_plan["startDate"] == "2027-01-11"


async def test_archived_plan_keeps_its_past_days_under_a_new_revision(paid_trainee, plan):
    await post_plan(paid_trainee, localDate="2027-01-11")

    archived_plan = (await paid_trainee.client.get(f"/plans/{plan['id']}")).json()

    assert (archived_plan["revision"], archived_plan["days"]) == (2, plan["days"][:7])


async def test_a_date_has_one_plan_day_after_repeated_regeneration(paid_trainee, plan):
    for local_date in ("2027-01-11", "2027-01-11", "2027-01-06"):
        await post_plan(paid_trainee, localDate=local_date)

    dates = [day["date"] for plan in (await paid_trainee.client.get("/plans")).json() for day in plan["days"]]

    assert dates == sorted(set(dates))


async def test_replayed_request_does_not_reactivate_an_archived_plan(paid_trainee, plan):
    new_plan = await post_plan(paid_trainee, localDate="2027-01-11")

    await post_plan(paid_trainee, id=plan["id"])

    assert await get_active_plan(paid_trainee) == new_plan


async def test_new_plan_starts_from_the_reached_difficulty(paid_trainee, plan):
    await log_week(paid_trainee, plan, 0, reps=15)

    new_plan = await post_plan(paid_trainee, localDate="2027-01-11", activityLevel=1)

    assert describe_item(new_plan, "2027-01-11", PUSH_INDEX) == ("decline-push-up", 8)


async def test_reached_difficulty_survives_a_plan_without_logs(paid_trainee, plan):
    await log_week(paid_trainee, plan, 0, reps=15)
    await post_plan(paid_trainee, localDate="2027-01-11")

    new_plan = await post_plan(paid_trainee, localDate="2027-01-11")

    assert describe_item(new_plan, "2027-01-11", PUSH_INDEX) == ("decline-push-up", 8)


async def test_weeks_without_logs_do_not_raise_the_starting_difficulty(paid_trainee, plan):
    new_plan = await post_plan(paid_trainee, localDate="2027-03-01")

    assert describe_item(new_plan, "2027-03-01", PUSH_INDEX) == ("push-up", 8)


async def test_new_self_assessment_overrides_the_reached_difficulty(paid_trainee, plan):
    await log_week(paid_trainee, plan, 0)

    new_plan = await post_plan(paid_trainee, localDate="2027-01-11", maxPushUps=5)

    assert describe_item(new_plan, "2027-01-11", PUSH_INDEX) == ("knee-push-up", 8)
