import { MovementScreen } from '@/components/movements/movement-screen';

export default function DictionaryMovementRoute() {
  return <MovementScreen pathname="/movements/[id]" />;
}
