import { Platform, Switch } from 'react-native';

import { colors } from '@/constants/theme';

import type { IconName } from './icon';
import { ListRow } from './row-group';

/** react-native-web takes the thumb colour of a checked switch from a prop of its own. */
const WEB_PROPS = Platform.select({ web: { activeThumbColor: colors.screen } });

type Props = {
  title: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          thumbColor={colors.screen}
          trackColor={{ true: colors.accent, false: colors.inputBorder }}
          {...WEB_PROPS}
        />
      }
    />
  );
}
