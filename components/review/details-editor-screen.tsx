import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields';
import { useLanguage } from '@/hooks/use-language';
import { detailsFormSchema, getDetailsFormInput } from '@/lib/workout/details-form';
import { WORKOUT_LIMITS } from '@/lib/workout/schema';
import { deriveTitle } from '@/lib/workout/title';

import { EditorScreen } from './editor-screen';
import type { EditorProps } from './workout-editor-loader';

export function DetailsEditorScreen({ editor }: EditorProps) {
  const { t } = useTranslation('review');
  const language = useLanguage();
  const form = useForm({
    resolver: zodResolver(detailsFormSchema),
    defaultValues: getDetailsFormInput(editor.workout),
  });
  return (
    <EditorScreen
      {...{ editor, form }}
      title={t('details.screenTitle')}
      createEdit={(values) => (draft) => ({ ...draft, ...values })}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('details.title')}
        hint={t('details.titleHint')}
        placeholder={deriveTitle(editor.workout.parts, language)}
        errorValues={{ max: WORKOUT_LIMITS.titleLength }}
      />
      <TextField
        multiline
        control={form.control}
        name="coachWarmup"
        label={t('details.coachWarmup')}
        hint={t('details.coachWarmupHint')}
        errorValues={{ max: WORKOUT_LIMITS.textLength }}
      />
    </EditorScreen>
  );
}
