export function RecentWorkoutsSection() {
  return null;
}
