import { workoutSchema, type Workout } from '@/lib/workout/schema';
import type { RecordDefinition } from '@/storage/record-format';

export const workoutDefinition: RecordDefinition<Workout> = { name: 'workout', schema: workoutSchema };
