export { EntryScreen as default } from '@/features/nutrition/foods/entry-screen';
