import datetime as dt
from uuid import UUID

from sqlalchemy.orm import Mapped

from aplomb.database import check_choice, check_range
from aplomb.nutrition.schemas import MealType
from aplomb.sync.models import SyncedModel, index_versions


class NutritionTarget(SyncedModel):
    __tablename__ = "nutrition_targets"
    __table_args__ = (
        index_versions(),
        check_range("kcal", 0, 20_000),
        check_range("protein_g", 0, 2000),
        check_range("carbs_g", 0, 2000),
        check_range("fat_g", 0, 2000),
    )

    date: Mapped[dt.date]
    kcal: Mapped[int]
    protein_g: Mapped[int]
    carbs_g: Mapped[int]
    fat_g: Mapped[int]


class FoodEntry(SyncedModel):
    __tablename__ = "food_entries"
    __table_args__ = (
        index_versions(),
        check_choice("meal_type", MealType),
        check_range("servings", 0, 20),
        check_range("grams", 1, 2000),
        check_range("kcal", 0, 20_000),
        check_range("protein_g", 0, 2000),
        check_range("carbs_g", 0, 2000),
        check_range("fat_g", 0, 2000),
    )

    date: Mapped[dt.date]
    meal_type: Mapped[str]
    food_id: Mapped[str | None]
    recipe_id: Mapped[str | None]
    custom_food_id: Mapped[UUID | None]
    meal_plan_item_id: Mapped[UUID | None]
    servings: Mapped[float | None]
    grams: Mapped[float]
    kcal: Mapped[float]
    protein_g: Mapped[float]
    carbs_g: Mapped[float]
    fat_g: Mapped[float]


class CustomFood(SyncedModel):
    __tablename__ = "custom_foods"
    __table_args__ = (
        index_versions(),
        check_range("kcal_per_100g", 0, 1000),
        check_range("protein_per_100g", 0, 100),
        check_range("carbs_per_100g", 0, 100),
        check_range("fat_per_100g", 0, 100),
        check_range("portion_g", 1, 2000),
    )

    name: Mapped[str]
    kcal_per_100g: Mapped[float]
    protein_per_100g: Mapped[float]
    carbs_per_100g: Mapped[float]
    fat_per_100g: Mapped[float]
    portion_name: Mapped[str | None]
    portion_g: Mapped[float | None]


class MealPlanItem(SyncedModel):
    __tablename__ = "meal_plan_items"
    __table_args__ = (index_versions(), check_choice("meal_type", MealType), check_range("servings", 0, 20))

    date: Mapped[dt.date]
    meal_type: Mapped[str]
    recipe_id: Mapped[str]
    servings: Mapped[float]


class ShoppingItem(SyncedModel):
    __tablename__ = "shopping_items"
    __table_args__ = (index_versions(), check_range("grams", 0, 100_000))

    week_start: Mapped[dt.date]
    food_id: Mapped[str]
    grams: Mapped[float]
    checked: Mapped[bool]
