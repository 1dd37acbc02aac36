import { MovementScreen } from '@/components/movements/movement-screen';

export default function PlanMovementRoute() {
  return <MovementScreen pathname="/plans/movement/[id]" />;
}
