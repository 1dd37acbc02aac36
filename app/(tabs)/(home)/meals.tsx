export { MealsScreen as default } from '@/components/meals/meals-screen';
