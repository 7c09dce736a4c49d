export { CustomFoodScreen as default } from '@/features/nutrition/foods/custom-food-screen';
