"""Builders for plan requests and for the logs of a plan's sessions."""

from uuid import uuid4

from tests.rows import create_change, sync_changes

# A Monday, so that with the default weekdays the plan starts on this date.
START_DATE = "2027-01-04"


def create_request(**fields):
    return {
        "id": str(uuid4()),
        "focus": "mass",
        "sessionsPerWeek": 3,
        "horizonMonths": 3,
        "weekdays": [1, 3, 5],
        "equipment": ["floor"],
        "activityLevel": 3,
        "localDate": START_DATE,
        "disclaimerAcknowledged": True,
    } | fields


async def post_plan(trainee, **fields):
    response = await trainee.client.post("/plans", json=create_request(**fields))
    assert response.status_code == 200, response.text
    return response.json()


async def get_active_plan(trainee):
    return (await trainee.client.get("/plans/active")).json()


def find_day(plan, date):
    return next(day for day in plan["days"] if day["date"] == date)


def describe_item(plan, date, item_index):
    """Return the item's exercise id and target reps."""
    item = find_day(plan, date)["template"]["items"][item_index]
    return item["exerciseId"], item["targetReps"]


async def log_session(trainee, day, *, session_fields=None, **set_fields):
    """Sync a session of day in which every set meets its target, except as set_fields say."""
    session_change = create_change(
        "sessionLogs",
        **{"planDayId": day["id"], "date": day["date"], "prescription": day["template"]}
        | (session_fields or {}),
    )
    set_changes = [
        create_change(
            "setLogs",
            sessionLogId=session_change["row"]["id"],
            itemIndex=item_index,
            setIndex=set_index,
            **{"exerciseId": item["exerciseId"], "reps": item["targetReps"], "seconds": item["targetSeconds"]}
            | set_fields,
        )
        for item_index, item in enumerate(day["template"]["items"])
        for set_index in range(item["sets"])
    ]
    response = await sync_changes(trainee, [session_change, *set_changes])
    assert response["rejectedRows"] == []
    return [session_change, *set_changes]


async def log_week(trainee, plan, week_index, **set_fields):
    for day in plan["days"][week_index * 7 : week_index * 7 + 7]:
        if day["template"]:
            await log_session(trainee, day, **set_fields)
