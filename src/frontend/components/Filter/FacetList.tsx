import {BottomSheetSectionList} from '@gorhom/bottom-sheet';
import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Facets} from '../../../domain/filter';
import {isRenewalType} from '../../../domain/project';
import type {FacetOption} from '../../../domain/query/facetOptions';
import {parseTerms} from '../../../domain/search/terms';
import {filterTexts} from '../../../domain/search/textIndex';
import type {Phase} from '../../../domain/stage';
import {defineMessages} from '../../lib/defineMessages';
import {facetValueLabel} from '../../lib/labels';
import {colors, GUTTER} from '../../lib/theme';
import {ChoiceRow} from '../ChoiceRow';
import {PhaseMark} from '../PhaseMark';
import {SearchField} from '../SearchField';
import {Text} from '../Text';
import {groupOptions} from './groupOptions';

const m = defineMessages({
  search: {
    id: 'facet.searchAuthority',
    description: 'Label of the search field in the filter sheet',
    defaultMessage: 'Search ordering authorities',
  },
  noMatch: {
    id: 'facet.noMatch',
    description: 'That search found nothing',
    defaultMessage: 'No ordering authority matches.',
  },
  noAuthorities: {
    id: 'facet.noAuthorities',
    description: 'The authority tab has no options',
    defaultMessage:
      'The data that is switched on names no ordering authorities.',
  },
  noOptions: {
    id: 'facet.noOptions',
    description: 'Another tab has no options',
    defaultMessage: "The data that is switched on doesn't give this.",
  },
  noCategories: {
    id: 'facet.noCategories',
    description: 'Works are on, but none has a category',
    defaultMessage:
      'The construction data gives no categories, so picking a type hides every work.',
  },
  hidden: {
    id: 'facet.hidden',
    description: 'Under the option for finished works',
    defaultMessage: 'Hidden until you pick it',
  },
});

type Props = {
  facet: keyof Facets;
  options: FacetOption[];
  chosen: string[];
  worksOn: boolean;
  onToggle: (value: string) => void;
};

export function FacetList({
  facet,
  options,
  chosen,
  worksOn,
  onToggle,
}: Props): ReactNode {
  const intl = useIntl();
  const [search, setSearch] = useState('');
  const found = new Set(
    filterTexts(
      options.map(({value}) => value),
      parseTerms(search),
    ),
  );
  const noCategories =
    facet === 'types' &&
    worksOn &&
    options.length > 0 &&
    options.every(({value}) => isRenewalType(value));
  const lacking = facet === 'authorities' ? m.noAuthorities : m.noOptions;

  return (
    <>
      {facet === 'authorities' && options.length > 0 && (
        <View style={styles.search}>
          <SearchField
            label={intl.formatMessage(m.search)}
            text={search}
            onChange={setSearch}
          />
        </View>
      )}
      <BottomSheetSectionList
        style={styles.list}
        sections={groupOptions(
          intl,
          facet,
          options.filter(({value}) => found.has(value)),
        )}
        keyExtractor={({value}) => value}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({section: {title}}) =>
          title ? (
            <Text
              variant="label"
              role="heading"
              color={colors.muted}
              style={styles.group}>
              {title}
            </Text>
          ) : null
        }
        renderItem={({item: {value, count}}) => (
          <ChoiceRow
            role="checkbox"
            checked={chosen.includes(value)}
            leading={
              facet === 'stages' && (
                <PhaseMark phase={value as Phase} size={18} />
              )
            }
            title={facetValueLabel(intl, facet, value)}
            detail={
              facet === 'stages' && value === 'completed'
                ? intl.formatMessage(m.hidden)
                : null
            }
            trailing={<Text variant="quiet">{intl.formatNumber(count)}</Text>}
            onPress={() => onToggle(value)}
          />
        )}
        ListFooterComponent={
          noCategories ? (
            <Text variant="quiet" style={styles.group}>
              {intl.formatMessage(m.noCategories)}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          <Text color={colors.muted} centered style={styles.empty}>
            {intl.formatMessage(options.length > 0 ? m.noMatch : lacking)}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {paddingVertical: 10},
  list: {flex: 1},
  group: {paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4},
  empty: {padding: 32},
});
