import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input } from './input';

type Props = { label: string; value: string; onChangeText: (value: string) => void; autoFocus?: boolean };

export function SearchInput(props: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Input
        {...props}
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="search" />
      </View>
      {props.value !== '' && (
        <IconButton
          icon="close"
          iconSize={20}
          label={t('clearSearch')}
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
