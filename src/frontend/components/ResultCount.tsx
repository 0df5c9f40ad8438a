import {type ReactNode, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import type {Catalogue} from '../../domain/query/catalogue';
import {defineMessages} from '../lib/defineMessages';
import {Text} from './Text';

const m = defineMessages({
  total: {
    id: 'count.total',
    description: 'How many projects match',
    defaultMessage: '{count, plural, one {# project} other {# projects}}',
  },
  unplaced: {
    id: 'count.unplaced',
    description: 'How many of them are not on the map',
    defaultMessage: '{count, number} with no location',
  },
});

type Props = {
  catalogue: Catalogue;
  matches: number[];
  style?: StyleProp<ViewStyle>;
};

export function ResultCount({catalogue, matches, style}: Props): ReactNode {
  const intl = useIntl();
  const unplaced = useMemo(
    () => matches.filter(at => catalogue.projects[at]?.lat === null).length,
    [catalogue, matches],
  );
  return (
    <View
      testID="result-count"
      accessible
      aria-live="polite"
      style={[styles.count, style]}>
      <Text variant="label">
        {intl.formatMessage(m.total, {count: matches.length})}
      </Text>
      {unplaced > 0 && (
        <Text variant="quiet" style={styles.unplaced}>
          {intl.formatMessage(m.unplaced, {count: unplaced})}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  unplaced: {fontSize: 12, lineHeight: 16},
});
