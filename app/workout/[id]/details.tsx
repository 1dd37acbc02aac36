import { DetailsEditorScreen } from '@/components/review/details-editor-screen';
import { WorkoutEditorLoader } from '@/components/review/workout-editor-loader';

export default function DetailsEditorRoute() {
  return <WorkoutEditorLoader component={DetailsEditorScreen} />;
}
