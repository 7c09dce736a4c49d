export { AddFoodScreen as default } from '@/features/nutrition/foods/add-food-screen';
