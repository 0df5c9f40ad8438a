import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Phase} from '../../domain/stage';
import {colors} from '../lib/theme';
import {PhaseMark} from './PhaseMark';
import {Text} from './Text';

export const PhaseBadge = memo(function PhaseBadge({
  phase,
  label,
}: {
  phase: Phase;
  label: string;
}): ReactNode {
  return (
    <View style={styles.badge}>
      <PhaseMark phase={phase} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingLeft: 6,
    paddingRight: 9,
    paddingVertical: 2,
    borderRadius: 12,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: {flexShrink: 1},
});
