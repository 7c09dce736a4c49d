export { RecipeScreen as default } from '@/features/nutrition/recipes/recipe-screen';
