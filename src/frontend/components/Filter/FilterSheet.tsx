import {type ReactNode, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {WORKS_DATASET} from '../../../domain/dataset';
import {type Criteria, type Facets, NO_FACETS} from '../../../domain/filter';
import {activeFacets} from '../../../domain/query/activeFacets';
import {facetOptions} from '../../../domain/query/facetOptions';
import {select} from '../../../domain/query/select';
import {useServices} from '../../contexts/ServicesContext';
import {useCatalogue} from '../../hooks/useCatalogue';
import {defineMessages} from '../../lib/defineMessages';
import {colors} from '../../lib/theme';
import {toggled} from '../../lib/toggled';
import {Button} from '../Button';
import {SheetFrame} from '../SheetFrame';
import {SheetHeader} from '../SheetHeader';
import {FacetList} from './FacetList';
import {FacetTabs} from './FacetTabs';

const m = defineMessages({
  title: {
    id: 'filter.title',
    description: 'The filter sheet and its button',
    defaultMessage: 'Filter',
  },
  reset: {
    id: 'filter.reset',
    description: 'Unticks everything in the sheet',
    defaultMessage: 'Reset',
  },
  apply: {
    id: 'filter.apply',
    description: 'With the number of projects that will match',
    defaultMessage: 'Apply ({count, number})',
  },
});

export const filterTitle = m.title;

export function FilterSheet({
  criteria,
  onClose,
}: {
  criteria: Criteria;
  onClose: () => void;
}): ReactNode {
  const intl = useIntl();
  const {bottom} = useSafeAreaInsets();
  const {filter} = useServices();
  const catalogue = useCatalogue();
  const [draft, setDraft] = useState(() => activeFacets(catalogue, criteria));
  const [facet, setFacet] = useState<keyof Facets>('types');

  const {options, count} = useMemo(() => {
    const drafted = {...criteria, ...draft};
    return {
      options: facetOptions(catalogue, drafted, facet),
      count: select(catalogue, drafted).length,
    };
  }, [catalogue, criteria, draft, facet]);
  const title = intl.formatMessage(m.title);

  return (
    <SheetFrame tall title={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <FacetTabs current={facet} draft={draft} onChoose={setFacet} />
      <FacetList
        key={facet}
        facet={facet}
        options={options}
        chosen={draft[facet]}
        worksOn={criteria.datasets.includes(WORKS_DATASET)}
        onToggle={value =>
          setDraft({...draft, [facet]: toggled(draft[facet], value)})
        }
      />
      <View style={[styles.footer, {paddingBottom: bottom + 12}]}>
        <Button
          variant="outlined"
          label={intl.formatMessage(m.reset)}
          onPress={() => setDraft(NO_FACETS)}
          style={styles.reset}
        />
        <Button
          label={intl.formatMessage(m.apply, {count})}
          onPress={() => {
            filter.change(draft);
            onClose();
          }}
          style={styles.apply}
        />
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: 16,
    paddingTop: 12,
    flexDirection: 'row',
    gap: 10,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  reset: {flexGrow: 1},
  apply: {flexGrow: 3, flexShrink: 1},
});
