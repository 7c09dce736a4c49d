"""The synced tables. A new table needs a model, a row schema and one entry here."""

from dataclasses import dataclass

from aplomb.accounts.models import Preferences, Profile
from aplomb.accounts.schemas import PreferencesRow, ProfileRow
from aplomb.nutrition.models import CustomFood, FoodEntry, MealPlanItem, NutritionTarget, ShoppingItem
from aplomb.nutrition.schemas import (
    CustomFoodRow,
    FoodEntryRow,
    MealPlanItemRow,
    NutritionTargetRow,
    ShoppingItemRow,
)
from aplomb.progress.models import ActivityDay, CheckIn
from aplomb.progress.schemas import ActivityDayRow, CheckInRow
from aplomb.sessions.models import SessionLog, SetLog
from aplomb.sessions.schemas import SessionLogRow, SetLogRow
from aplomb.sync.models import SyncedModel
from aplomb.sync.rows import SyncedRow


@dataclass(frozen=True)
class SyncedTable:
    model: type[SyncedModel]
    row_schema: type[SyncedRow]
    is_paid: bool = True


SYNCED_TABLES = {
    "profiles": SyncedTable(Profile, ProfileRow, is_paid=False),
    "preferences": SyncedTable(Preferences, PreferencesRow, is_paid=False),
    "sessionLogs": SyncedTable(SessionLog, SessionLogRow),
    "setLogs": SyncedTable(SetLog, SetLogRow),
    "checkIns": SyncedTable(CheckIn, CheckInRow),
    "activityDays": SyncedTable(ActivityDay, ActivityDayRow),
    "nutritionTargets": SyncedTable(NutritionTarget, NutritionTargetRow),
    "foodEntries": SyncedTable(FoodEntry, FoodEntryRow),
    "customFoods": SyncedTable(CustomFood, CustomFoodRow),
    "mealPlanItems": SyncedTable(MealPlanItem, MealPlanItemRow),
    "shoppingItems": SyncedTable(ShoppingItem, ShoppingItemRow),
}
