import recipeRecords from '../../data/recipes.json';
import englishTexts from '../../locales/en/recipes.json';
import frenchTexts from '../../locales/fr/recipes.json';
import { parseMember } from '../parse-member';
import { MEAL_TYPES, PRESENTATIONS, type Recipe, type RecipeText } from './types';

const TEXTS: Record<'en' | 'fr', Record<string, RecipeText>> = { en: englishTexts, fr: frenchTexts };

// Both are built on first use, to keep the work out of app launch.
let recipes: readonly Recipe[] | undefined;
let recipesById: Map<string, Recipe> | undefined;

export function getRecipes(): readonly Recipe[] {
  recipes ??= recipeRecords.map((record) => ({
    ...record,
    mealType: parseMember(MEAL_TYPES, record.mealType),
    presentation: parseMember(PRESENTATIONS, record.presentation),
  }));
  return recipes;
}

/** For an id from a route parameter, or from a row that another version of the app wrote. */
export function findRecipe(id: string): Recipe | undefined {
  recipesById ??= new Map(getRecipes().map((recipe) => [recipe.id, recipe]));
  return recipesById.get(id);
}

export function getRecipe(id: string): Recipe {
  const recipe = findRecipe(id);
  if (!recipe) throw new Error(`Unknown recipe id "${id}"`);
  return recipe;
}

export function getRecipeText({ nameKey }: Recipe, locale: keyof typeof TEXTS): RecipeText {
  const text = TEXTS[locale][nameKey];
  if (!text) throw new Error(`No text for recipe "${nameKey}" in locale "${locale}"`);
  return text;
}
