import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {defineMessages} from '../lib/defineMessages';
import {colors} from '../lib/theme';

const m = defineMessages({
  loading: {
    id: 'common.loading',
    description: 'Read aloud for a spinner',
    defaultMessage: 'Loading',
  },
});

export function Spinner({
  size = 'small',
}: {
  size?: 'small' | 'large';
}): ReactNode {
  const label = useIntl().formatMessage(m.loading);
  return (
    <ActivityIndicator size={size} color={colors.accent} aria-label={label} />
  );
}

export function Loading(): ReactNode {
  return (
    <View style={styles.fill}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
