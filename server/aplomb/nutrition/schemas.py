from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from aplomb.schemas import LocalDate, ShortText
from aplomb.sync.rows import SyncedRow

MealType = Literal["breakfast", "lunch", "dinner", "snack"]
Grams = Annotated[float, Field(ge=1, le=2000)]
Servings = Annotated[float, Field(gt=0, le=20)]
TargetGrams = Annotated[int, Field(ge=0, le=2000)]
MacroGrams = Annotated[float, Field(ge=0, le=2000)]
MacroPer100g = Annotated[float, Field(ge=0, le=100)]


class NutritionTargetRow(SyncedRow):
    date: LocalDate
    kcal: int = Field(ge=0, le=20_000)
    protein_g: TargetGrams
    carbs_g: TargetGrams
    fat_g: TargetGrams


class FoodEntryRow(SyncedRow):
    date: LocalDate
    meal_type: MealType
    food_id: ShortText | None = None
    recipe_id: ShortText | None = None
    custom_food_id: UUID | None = None
    meal_plan_item_id: UUID | None = None
    servings: Servings | None = None
    grams: Grams
    kcal: float = Field(ge=0, le=20_000)
    protein_g: MacroGrams
    carbs_g: MacroGrams
    fat_g: MacroGrams


class CustomFoodRow(SyncedRow):
    name: ShortText
    # The alias generator would capitalize the letter after the digits.
    kcal_per_100g: float = Field(alias="kcalPer100g", ge=0, le=1000)
    protein_per_100g: MacroPer100g = Field(alias="proteinPer100g")
    carbs_per_100g: MacroPer100g = Field(alias="carbsPer100g")
    fat_per_100g: MacroPer100g = Field(alias="fatPer100g")
    portion_name: ShortText | None = None
    portion_g: Grams | None = None


class MealPlanItemRow(SyncedRow):
    date: LocalDate
    meal_type: MealType
    recipe_id: ShortText
    servings: Servings = 1


class ShoppingItemRow(SyncedRow):
    week_start: LocalDate
    food_id: ShortText
    grams: float = Field(ge=0, le=100_000)
    checked: bool
