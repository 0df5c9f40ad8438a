import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, GUTTER} from '../lib/theme';
import {Text} from './Text';

/** `flush` is for rows, which bring their own side padding. */
type Props = {title?: string; flush?: boolean; children: ReactNode};

export function Section({title, flush, children}: Props): ReactNode {
  return (
    <View style={styles.section}>
      {title ? (
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={!flush && styles.padded}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingVertical: 18,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  title: {paddingHorizontal: GUTTER, marginBottom: 10},
  padded: {paddingHorizontal: GUTTER, gap: 10},
});
