import type {ReactNode} from 'react';
import {type MessageDescriptor, useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../components/Text';
import {defineMessages} from '../../lib/defineMessages';
import {colors} from '../../lib/theme';

export const facts = defineMessages({
  missing: {
    id: 'fact.missing',
    description: 'Stands in for a missing value',
    defaultMessage: 'Not given by the source',
  },
  type: {
    id: 'fact.type',
    description: 'A field of Detail',
    defaultMessage: 'Type',
  },
  address: {
    id: 'fact.address',
    description: 'A field of Detail',
    defaultMessage: 'Address',
  },
  district: {
    id: 'fact.district',
    description: 'A field of Detail',
    defaultMessage: 'District',
  },
});

type Props = {
  label: MessageDescriptor;
  value: string | null;
  note?: string | null;
};

export function Fact({label, value, note}: Props): ReactNode {
  const intl = useIntl();
  return (
    <View accessible style={styles.fact}>
      <Text color={colors.muted} style={styles.label}>
        {intl.formatMessage(label)}
      </Text>
      <View style={styles.value}>
        <Text selectable color={value ? colors.ink : colors.muted}>
          {value || intl.formatMessage(facts.missing)}
        </Text>
        {note ? <Text variant="quiet">{note}</Text> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {flexDirection: 'row', gap: 12},
  label: {flex: 1},
  value: {flex: 2},
});
