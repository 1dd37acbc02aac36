import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';

/** Aligns fields at the top, so that an error message below one does not move the others. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <Row style={styles.row}>{children}</Row>;
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
