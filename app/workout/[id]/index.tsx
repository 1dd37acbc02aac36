import { ReviewScreen } from '@/components/review/review-screen';
import { WorkoutEditorLoader } from '@/components/review/workout-editor-loader';

export default function ReviewRoute() {
  return <WorkoutEditorLoader component={ReviewScreen} />;
}
