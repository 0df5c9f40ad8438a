import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {FACETS, type Facets} from '../../../domain/filter';
import {defineMessages} from '../../lib/defineMessages';
import {colors} from '../../lib/theme';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const m = defineMessages<keyof Facets>({
  types: {
    id: 'facet.types',
    description: 'A tab of the filter sheet',
    defaultMessage: 'Type',
  },
  stages: {
    id: 'facet.stages',
    description: 'A tab of the filter sheet',
    defaultMessage: 'Stage',
  },
  districts: {
    id: 'facet.districts',
    description: 'A tab of the filter sheet',
    defaultMessage: 'District',
  },
  authorities: {
    id: 'facet.authorities',
    description: 'A tab of the filter sheet: ordering authority',
    defaultMessage: 'Authority',
  },
});

type Props = {
  current: keyof Facets;
  draft: Facets;
  onChoose: (facet: keyof Facets) => void;
};

export function FacetTabs({current, draft, onChoose}: Props): ReactNode {
  const intl = useIntl();
  return (
    <View role="tablist" style={styles.tabs}>
      {FACETS.map(facet => (
        <Touchable
          key={facet}
          role="tab"
          aria-selected={facet === current}
          onPress={() => onChoose(facet)}
          style={[styles.tab, facet === current && styles.current]}>
          <Text
            variant="label"
            color={facet === current ? colors.accent : colors.muted}>
            {intl.formatMessage(m[facet])}
            {draft[facet].length > 0 && ` ${draft[facet].length}`}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tab: {
    flexGrow: 1,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: colors.white,
  },
  current: {borderBottomColor: colors.accent},
});
