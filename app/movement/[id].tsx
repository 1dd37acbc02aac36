export { MovementScreen as default } from '@/components/movements/movement-screen';
