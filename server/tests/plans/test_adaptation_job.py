"""The default plan starts on Monday 2027-01-04, with push-ups at 8 reps as its second item."""

import asyncio
from datetime import UTC, datetime

import pytest
import time_machine

from aplomb.plans.jobs import adapt_due_plans, find_due_users
from tests.plans.requests import describe_item, find_day, get_active_plan, log_session, log_week, post_plan
from tests.rows import create_change, edit_change, sync_changes

PUSH_INDEX = 1
WEEK_2_MONDAY = datetime(2027, 1, 11, 0, 1, tzinfo=UTC)
WEEK_2_TUESDAY = datetime(2027, 1, 12, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(WEEK_2_MONDAY) as traveller:
        yield traveller


@pytest.fixture
async def plan(paid_trainee):
    return await post_plan(paid_trainee)


@pytest.fixture
def run_job(context, paid_trainee):
    async def run():
        await adapt_due_plans(context)
        return await get_active_plan(paid_trainee)

    return run


async def test_met_targets_leave_the_plan_and_its_revision_unchanged(paid_trainee, plan, run_job):
    await log_week(paid_trainee, plan, 0)

    assert await run_job() == plan


async def test_unlogged_week_repeats_from_the_first_day_of_the_next_week(plan, run_job):
    adapted_plan = await run_job()

    assert describe_item(adapted_plan, "2027-01-11", PUSH_INDEX) == ("push-up", 8)
    assert adapted_plan["revision"] == 2
    assert adapted_plan["adaptations"] == [
        {"weekIndex": 1, "kind": "weekRepeated", "exerciseId": None, "nextExerciseId": None}
    ]


async def test_logged_reps_raise_the_difficulty(paid_trainee, plan, run_job):
    await log_week(paid_trainee, plan, 0, reps=15)

    assert describe_item(await run_job(), "2027-01-11", PUSH_INDEX) == ("decline-push-up", 8)


async def test_extra_session_counts_as_training(paid_trainee, plan, run_job):
    await log_session(paid_trainee, plan["days"][0], session_fields={"isExtra": True, "date": "2027-01-05"})

    assert describe_item(await run_job(), "2027-01-11", PUSH_INDEX) == ("push-up", 9)


async def test_swap_to_a_hold_counts_as_training(paid_trainee, plan, run_job):
    await log_week(
        paid_trainee, plan, 0, exerciseId="dip-support-hold", swappedFrom="push-up", reps=None, seconds=20
    )

    assert describe_item(await run_job(), "2027-01-11", PUSH_INDEX) == ("push-up", 9)


async def test_dates_ids_and_past_days_never_change(plan, run_job, clock):
    clock.move_to(WEEK_2_TUESDAY)

    days = (await run_job())["days"]

    assert days[:8] == plan["days"][:8]
    assert [(day["id"], day["date"], day["type"]) for day in days] == [
        (day["id"], day["date"], day["type"]) for day in plan["days"]
    ]


async def test_day_whose_session_has_started_does_not_change(paid_trainee, plan, run_job):
    await log_session(paid_trainee, find_day(plan, "2027-01-11"))

    adapted_plan = await run_job()

    assert describe_item(adapted_plan, "2027-01-11", PUSH_INDEX) == ("push-up", 9)
    assert describe_item(adapted_plan, "2027-01-15", PUSH_INDEX) == ("push-up", 8)


async def test_late_logs_restore_the_progression(paid_trainee, plan, run_job, clock):
    await run_job()
    clock.move_to(WEEK_2_TUESDAY)
    await log_week(paid_trainee, plan, 0)

    adapted_plan = await run_job()

    assert adapted_plan["days"][8:] == plan["days"][8:]
    assert adapted_plan["adaptations"] == []


async def test_deleted_session_no_longer_counts(paid_trainee, plan, run_job):
    session_change, *_ = await log_session(paid_trainee, plan["days"][0])
    await run_job()
    deleted_at = "2027-01-11T01:00:00.000Z"
    await sync_changes(
        paid_trainee, [edit_change(session_change, updatedAt=deleted_at, deletedAt=deleted_at)]
    )

    assert describe_item(await run_job(), "2027-01-11", PUSH_INDEX) == ("push-up", 8)


async def test_log_of_an_unknown_exercise_is_ignored(paid_trainee, plan, run_job):
    day = plan["days"][0]
    items = [item | {"exerciseId": "unknown"} for item in day["template"]["items"]]
    await log_session(paid_trainee, day | {"template": day["template"] | {"items": items}})

    assert [adaptation["kind"] for adaptation in (await run_job())["adaptations"]] == ["weekRepeated"]


async def test_concurrent_runs_adapt_once(plan, run_job):
    adapted_plans = await asyncio.gather(run_job(), run_job(), run_job())

    assert [adapted_plan["revision"] for adapted_plan in adapted_plans] == [2, 2, 2]


async def test_adapted_plan_is_not_due_after_a_log_in_the_current_week(paid_trainee, plan, run_job, session):
    await run_job()
    await log_session(paid_trainee, find_day(plan, "2027-01-11"))

    assert await find_due_users(session, WEEK_2_TUESDAY) == {}


@pytest.mark.parametrize(
    ("time_zone", "now", "is_due"),
    [
        ("America/Toronto", datetime(2027, 1, 11, 4, 59, tzinfo=UTC), False),
        ("America/Toronto", datetime(2027, 1, 11, 5, 0, tzinfo=UTC), True),
        ("Pacific/Kiritimati", datetime(2027, 1, 10, 10, 0, tzinfo=UTC), True),
    ],
)
async def test_week_ends_in_the_account_time_zone(paid_trainee, plan, session, time_zone, now, is_due):
    await sync_changes(paid_trainee, [create_change("preferences", timeZone=time_zone)])

    assert (paid_trainee.id in await find_due_users(session, now)) == is_due


async def test_finished_plan_is_not_due(plan, session):
    assert await find_due_users(session, datetime(2027, 4, 5, tzinfo=UTC)) == {}
