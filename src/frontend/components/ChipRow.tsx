import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

export function ChipRow({children}: {children: ReactNode}): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // No wider than its chips, so that the map beside them still takes touches.
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    alignSelf: 'flex-start',
    maxWidth: '100%',
  },
  row: {paddingHorizontal: 16, gap: 6, alignItems: 'center'},
});
