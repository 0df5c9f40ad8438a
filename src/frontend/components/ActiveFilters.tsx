import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {type Criteria, FACETS} from '../../domain/filter';
import {activeFacets} from '../../domain/query/activeFacets';
import type {Catalogue} from '../../domain/query/catalogue';
import {useServices} from '../contexts/ServicesContext';
import {defineMessages} from '../lib/defineMessages';
import {facetValueLabel} from '../lib/labels';
import {toggled} from '../lib/toggled';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';

const m = defineMessages({
  remove: {
    id: 'filters.remove',
    description: "Read aloud for an active filter's chip",
    defaultMessage: 'Remove filter: {label}',
  },
});

/** The map has no search field, so there the search is a chip too. */
export function ActiveFilters({
  catalogue,
  criteria,
  overMap,
}: {
  catalogue: Catalogue;
  criteria: Criteria;
  overMap?: boolean;
}): ReactNode {
  const intl = useIntl();
  const {filter} = useServices();
  const active = activeFacets(catalogue, criteria);
  const search = criteria.query.trim();

  const chips: {label: string; without: Partial<Criteria>}[] = [
    ...(overMap && search
      ? [{label: `“${search}”`, without: {query: ''}}]
      : []),
    ...FACETS.flatMap(facet =>
      active[facet].map(value => ({
        label: facetValueLabel(intl, facet, value),
        without: {[facet]: toggled(criteria[facet], value)},
      })),
    ),
  ];
  if (chips.length === 0) return null;

  return (
    <ChipRow>
      {chips.map(({label, without}, index) => (
        <Chip
          key={index}
          label={label}
          aria-label={intl.formatMessage(m.remove, {label})}
          tone="tinted"
          trailingIcon="close"
          overMap={overMap}
          onPress={() => filter.change(without)}
        />
      ))}
    </ChipRow>
  );
}
