import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from aplomb.entitlements.service import grant_entitlement
from aplomb.plans.generator.catalog import EXERCISES
from tests.plans.requests import create_request, get_active_plan, post_plan


async def test_acceptance_check_1_plan_chosen_on_tuesday_starts_with_training_on_wednesday(free_trainee):
    plan = await post_plan(free_trainee, sessionsPerWeek=3, weekdays=[1, 3, 5], localDate="2027-01-12")

    assert plan["startDate"] == "2027-01-13"
    assert (plan["days"][0]["date"], plan["days"][0]["type"]) == ("2027-01-13", "training")


@pytest.mark.parametrize("focus", ["mass", "definition", "skills", "mobility"])
async def test_acceptance_check_3_floor_only_plan_has_no_equipment_exercise(paid_trainee, focus):
    plan = await post_plan(paid_trainee, focus=focus, equipment=["floor"], horizonMonths=12)

    templates = [day["template"] for day in plan["days"] if day["template"]]
    items = [item for template in templates for item in template["items"] + template["warmUpItems"]]
    assert {equipment for item in items for equipment in EXERCISES[item["exerciseId"]].equipment} == {"floor"}


@pytest.mark.parametrize(("months", "weeks"), [(3, 13), (6, 26), (9, 39), (12, 52)])
async def test_horizon_sets_week_count(paid_trainee, months, weeks):
    plan = await post_plan(paid_trainee, horizonMonths=months)

    assert (plan["weeks"], len(plan["days"])) == (weeks, weeks * 7)


async def test_plan_has_one_day_per_date_across_daylight_saving_changes(paid_trainee):
    plan = await post_plan(paid_trainee, horizonMonths=12, localDate="2027-01-04")

    assert len({day["date"] for day in plan["days"]}) == 364
    assert plan["days"][-1]["date"] == plan["endDate"] == "2028-01-02"


async def test_request_snapshot_includes_floor(free_trainee):
    plan = await post_plan(free_trainee, equipment=["bar"])

    assert plan["requestSnapshot"] == {
        "focus": "mass",
        "sessionsPerWeek": 3,
        "horizonMonths": 3,
        "weekdays": [1, 3, 5],
        "equipment": ["bar", "floor"],
    }


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"focus": "cardio"}, "focus"),
        ({"sessionsPerWeek": 1}, "sessionsPerWeek"),
        ({"sessionsPerWeek": 7}, "sessionsPerWeek"),
        ({"sessionsPerWeek": 5, "weekdays": [1, 3, 5]}, "weekdays"),
        ({"weekdays": [1, 1, 3, 5]}, "weekdays"),
        ({"weekdays": [1, 3, 7]}, "weekdays.2"),
        ({"horizonMonths": 4}, "horizonMonths"),
        ({"equipment": ["kettlebell"]}, "equipment.0"),
        ({"activityLevel": 6}, "activityLevel"),
        ({"maxPushUps": -1}, "maxPushUps"),
        ({"localDate": "2027-02-30"}, "localDate"),
        ({"localDate": "9999-12-31"}, "localDate"),
        ({"disclaimerAcknowledged": False}, "disclaimerAcknowledged"),
        ({"id": "1"}, "id"),
    ],
)
async def test_invalid_request_names_the_field(free_trainee, fields, expected_field):
    response = await free_trainee.client.post("/plans", json=create_request(**fields))

    assert (response.status_code, response.json()["field"]) == (422, expected_field)


async def test_concurrent_requests_with_one_id_create_one_plan(free_trainee):
    plan_id = str(uuid4())

    first, second = await asyncio.gather(
        post_plan(free_trainee, id=plan_id), post_plan(free_trainee, id=plan_id)
    )

    assert first == second
    assert len((await free_trainee.client.get("/plans")).json()) == 1


async def test_free_user_receives_templates_for_week_1_only(free_trainee):
    plan = await post_plan(free_trainee)

    assert [day["date"] for day in plan["days"] if day["template"]] == [
        "2027-01-04",
        "2027-01-06",
        "2027-01-08",
    ]
    assert [day["isLocked"] for day in plan["days"]] == [False] * 7 + [True] * 84


async def test_purchase_unlocks_the_revision(free_trainee, session):
    plan = await post_plan(free_trainee)
    await grant_entitlement(session, free_trainee.id, datetime.now(UTC) + timedelta(days=1))
    await session.commit()

    response = await free_trainee.client.get("/plans/revisions")

    assert response.json() == [{"id": plan["id"], "revision": 1, "status": "active", "isLocked": False}]


async def test_expired_user_can_read_every_week(create_trainee):
    trainee = await create_trainee(entitled_until=datetime.now(UTC) - timedelta(days=1))
    await post_plan(trainee)

    plan = await get_active_plan(trainee)

    assert sum(day["template"] is not None for day in plan["days"]) == 39


async def test_active_plan_is_not_found_before_onboarding(free_trainee):
    response = await free_trainee.client.get("/plans/active")

    assert (response.status_code, response.json()["code"]) == (404, "plan_not_found")


async def test_another_users_plan_is_not_found(free_trainee, paid_trainee):
    plan = await post_plan(paid_trainee)

    response = await free_trainee.client.get(f"/plans/{plan['id']}")

    assert response.status_code == 404


async def test_request_with_another_users_plan_id_is_not_found(free_trainee, paid_trainee):
    plan = await post_plan(paid_trainee)

    response = await free_trainee.client.post("/plans", json=create_request(id=plan["id"]))

    assert response.status_code == 404
