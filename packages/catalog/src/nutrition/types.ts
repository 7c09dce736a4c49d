export const MEAL_TYPES = ['breakfast', 'lunch', 'snack', 'dinner'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

export const FOOD_GROUPS = [
  'fruit',
  'vegetable',
  'potato',
  'legume',
  'grain',
  'bread',
  'egg',
  'dairy',
  'cheese',
  'poultry',
  'meat',
  'fish',
  'nut',
  'fat',
  'condiment',
  'herb',
  'sweet',
  'snack',
  'fastFood',
  'dish',
  'drink',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

/** In shopping list order. */
export const AISLES = [
  'produce',
  'butcher',
  'fishmonger',
  'chilled',
  'bakery',
  'grocery',
  'canned',
  'seasonings',
  'drinks',
  'frozen',
] as const;
export type Aisle = (typeof AISLES)[number];

export const PORTION_NAMES = [
  'piece',
  'slice',
  'fillet',
  'serving',
  'plate',
  'bowl',
  'handful',
  'pot',
  'glass',
  'cup',
  'can',
  'drinkCan',
  'bottle',
  'tablespoon',
  'teaspoon',
  'scoop',
  'iceCreamScoop',
  'square',
  'bar',
  'clove',
] as const;
export type PortionName = (typeof PORTION_NAMES)[number];

/**
 * What a food contains; for a prepared food, what its common versions contain.
 * `fish` includes shellfish, `nuts` includes peanuts, and `rennet` is animal rennet.
 */
export const DIETARY_TAGS = [
  'meat',
  'pork',
  'fish',
  'gelatin',
  'rennet',
  'dairy',
  'lactose',
  'egg',
  'honey',
  'gluten',
  'nuts',
] as const;
export type DietaryTag = (typeof DIETARY_TAGS)[number];

/** Selects the layout of a recipe's illustration. */
export const PRESENTATIONS = [
  'plate',
  'bowl',
  'creamy',
  'stew',
  'skillet',
  'toast',
  'pancakes',
  'wrap',
  'drink',
] as const;
export type Presentation = (typeof PRESENTATIONS)[number];

export interface NutrientsPer100g {
  kcalPer100g: number;
  proteinPer100g: number;
  carbsPer100g: number;
  fatPer100g: number;
}

export interface Food extends NutrientsPer100g {
  id: string;
  /** Key in locales/<locale>/foods.json. */
  nameKey: string;
  ciqualCode: number;
  portionName: PortionName;
  portionG: number;
  group: FoodGroup;
  aisle: Aisle;
  contains: readonly DietaryTag[];
  /** The usual variant of a common food. Search ranks it first. */
  isStaple: boolean;
}

export interface FoodText {
  name: string;
  synonyms: readonly string[];
}

export interface Ingredient {
  foodId: string;
  grams: number;
}

export interface Recipe {
  id: string;
  /** Key of the name and the steps in locales/<locale>/recipes.json. */
  nameKey: string;
  mealType: MealType;
  presentation: Presentation;
  servings: number;
  preparationMinutes: number;
  cookingMinutes: number;
  /** Weights as bought, for all servings. */
  ingredients: readonly Ingredient[];
}

export interface RecipeText {
  name: string;
  steps: readonly string[];
}
