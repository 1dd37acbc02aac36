import { useController, type Control } from 'react-hook-form';

import { TextField } from '@/components/ui/fields';
import type { ResultFormInput, ResultFormOutput } from '@/lib/results/form';
import { normalizeTimeText } from '@/lib/results/time-text';

export type ResultFormControl = Control<ResultFormInput, unknown, ResultFormOutput>;

type Props = {
  control: ResultFormControl;
  name: 'time' | `splits.${number}.time`;
  label: string;
  hint?: string;
  errorValues?: Record<string, string>;
};

/** A time on a number pad. On blur it shows how the digits were read. */
export function TimeField(props: Props) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <TextField
      {...props}
      selectTextOnFocus
      inputMode="decimal"
      placeholder="mm:ss"
      onBlur={() => field.onChange(normalizeTimeText(field.value))}
    />
  );
}
