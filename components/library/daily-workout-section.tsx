export function DailyWorkoutSection() {
  return null;
}
