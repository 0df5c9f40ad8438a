import {type ReactNode, useMemo} from 'react';
import {useIntl} from 'react-intl';
import type {StyleProp, TextStyle} from 'react-native';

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
  style?: StyleProp<TextStyle>;
};

export function ResultCount({catalogue, matches, style}: Props): ReactNode {
  const intl = useIntl();
  const unplaced = useMemo(
    () => matches.filter(at => catalogue.projects[at]?.lat === null).length,
    [catalogue, matches],
  );
  return (
    <Text
      testID="result-count"
      variant="label"
      aria-live="polite"
      style={style}>
      {intl.formatMessage(m.total, {count: matches.length})}
      {unplaced > 0 && (
        <Text
          variant="quiet"
          style={{
            fontWeight: '400',
          }}>{` · ${intl.formatMessage(m.unplaced, {count: unplaced})}`}</Text>
      )}
    </Text>
  );
}
