import { MovementScreen } from '@/components/movements/movement-screen';

export default function WorkoutMovementRoute() {
  return <MovementScreen pathname="/movement/[id]" />;
}
