export { NewWorkoutScreen as default } from '@/components/review/new-workout-screen';
