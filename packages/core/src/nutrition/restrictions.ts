import { getFood, getRecipes, type DietaryTag, type MealType, type Recipe } from '@aplomb/catalog';

export const DIETARY_RESTRICTIONS = [
  'vegetarian',
  'vegan',
  'noPork',
  'noFish',
  'glutenFree',
  'lactoseFree',
  'nutFree',
] as const;
export type DietaryRestriction = (typeof DIETARY_RESTRICTIONS)[number];

const EXCLUDED_TAGS: Record<DietaryRestriction, readonly DietaryTag[]> = {
  vegetarian: ['meat', 'fish', 'gelatin', 'rennet'],
  vegan: ['meat', 'fish', 'gelatin', 'rennet', 'dairy', 'egg', 'honey'],
  // Most gelatin is made from pork.
  noPork: ['pork', 'gelatin'],
  noFish: ['fish'],
  glutenFree: ['gluten'],
  lactoseFree: ['lactose'],
  nutFree: ['nuts'],
};

export function fitsRestrictions(recipe: Recipe, restrictions: readonly DietaryRestriction[]): boolean {
  const excludedTags = restrictions.flatMap((restriction) => EXCLUDED_TAGS[restriction]);
  return recipe.ingredients.every(
    ({ foodId }) => !getFood(foodId).contains.some((tag) => excludedTags.includes(tag)),
  );
}

export function listAllowedRecipes(
  restrictions: readonly DietaryRestriction[],
  mealType?: MealType,
): Recipe[] {
  return getRecipes().filter(
    (recipe) =>
      (mealType === undefined || recipe.mealType === mealType) && fitsRestrictions(recipe, restrictions),
  );
}
