export function MealSummarySection() {
  return null;
}
