export { MovementsScreen as default } from '@/components/movements/movements-screen';
