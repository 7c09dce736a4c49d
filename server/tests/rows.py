"""Builders for synced rows, as the app sends them."""

from datetime import UTC, datetime
from uuid import uuid4

from aplomb.schemas import format_timestamp

ROW_FIELDS = {
    "profiles": {
        "sex": "f",
        "birthYear": 1995,
        "heightCm": 168,
        "startWeightKg": 64.5,
        "targetWeightKg": 61,
        "targetChangedOn": "2027-01-04",
        "activityLevel": 3,
        "maxPushUps": 8,
        "maxPullUps": None,
        "maxSquats": None,
    },
    "preferences": {
        "locale": "en",
        "units": "kg",
        "timeZone": "Europe/Paris",
        "notificationsEnabled": True,
        "notifPermission": "granted",
        "reminderTime": "18:00",
        "dietaryRestrictions": ["vegetarian", "nutFree"],
    },
    "sessionLogs": {
        "planDayId": "0b0e7c1e-5c0f-4c57-9d53-0d6a1f1f7a01",
        "date": "2027-01-06",
        "startedAt": "2027-01-06T17:00:00.000Z",
        "endedAt": "2027-01-06T17:40:00.000Z",
        "isExtra": False,
        "prescription": {
            "id": "0b0e7c1e-5c0f-4c57-9d53-0d6a1f1f7a02",
            "nameKey": "fullBody",
            "format": "sets",
            "estimatedMinutes": 35,
            "items": [
                {"exerciseId": "push-up", "sets": 3, "targetReps": 8, "targetSeconds": None, "restSec": 90}
            ],
            "warmUpItems": [],
        },
        "xpEarned": 80,
    },
    "setLogs": {
        "sessionLogId": "0b0e7c1e-5c0f-4c57-9d53-0d6a1f1f7a03",
        "itemIndex": 0,
        "setIndex": 0,
        "exerciseId": "push-up",
        "reps": 8,
        "seconds": None,
        "swappedFrom": None,
        "loggedAt": "2027-01-06T17:05:00.000Z",
    },
    "checkIns": {"date": "2027-01-06", "weightKg": 64.2, "waistCm": 74, "energy": 4, "photoId": None},
    "activityDays": {"date": "2027-01-06", "steps": 8200, "activeKcal": 410, "source": "health"},
    "nutritionTargets": {"date": "2027-01-06", "kcal": 1900, "proteinG": 128, "carbsG": 232, "fatG": 51},
    "foodEntries": {
        "date": "2027-01-06",
        "mealType": "lunch",
        "foodId": "chicken-breast",
        "recipeId": None,
        "customFoodId": None,
        "mealPlanItemId": None,
        "servings": None,
        "grams": 150,
        "kcal": 248,
        "proteinG": 46.5,
        "carbsG": 0,
        "fatG": 5.4,
    },
    "customFoods": {
        "name": "Skyr à la vanille",
        "kcalPer100g": 74,
        "proteinPer100g": 9.5,
        "carbsPer100g": 8.1,
        "fatPer100g": 0.2,
        "portionName": "pot",
        "portionG": 140,
    },
    "mealPlanItems": {
        "date": "2027-01-06",
        "mealType": "dinner",
        "recipeId": "lentil-curry",
        "servings": 1.5,
    },
    "shoppingItems": {"weekStart": "2027-01-04", "foodId": "lentils", "grams": 320, "checked": False},
}


def create_change(table, **fields):
    row = {"id": str(uuid4()), "updatedAt": format_timestamp(datetime.now(UTC)), "deletedAt": None}
    return {"table": table, "row": row | ROW_FIELDS[table] | fields}


def edit_change(change, **fields):
    return {"table": change["table"], "row": change["row"] | fields}


async def sync_changes(trainee, changes=(), cursor=0):
    """Call `POST /sync` and return the body of its 200 response."""
    response = await trainee.client.post("/sync", json={"cursor": cursor, "changes": list(changes)})
    assert response.status_code == 200, response.text
    return response.json()
