import { PartEditorScreen } from '@/components/review/part-editor-screen';
import { WorkoutEditorLoader } from '@/components/review/workout-editor-loader';

export default function PartEditorRoute() {
  return <WorkoutEditorLoader component={PartEditorScreen} />;
}
