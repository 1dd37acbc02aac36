import { LineEditorScreen } from '@/components/review/line-editor-screen';
import { WorkoutEditorLoader } from '@/components/review/workout-editor-loader';

export default function LineEditorRoute() {
  return <WorkoutEditorLoader component={LineEditorScreen} />;
}
