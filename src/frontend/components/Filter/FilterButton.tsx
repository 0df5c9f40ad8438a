import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';

import {type Criteria, FACETS} from '../../../domain/filter';
import {activeFacets} from '../../../domain/query/activeFacets';
import type {Catalogue} from '../../../domain/query/catalogue';
import {Chip} from '../Chip';
import {FilterSheet, filterTitle} from './FilterSheet';

export function FilterButton({
  catalogue,
  criteria,
  overMap,
}: {
  catalogue: Catalogue;
  criteria: Criteria;
  overMap?: boolean;
}): ReactNode {
  const title = useIntl().formatMessage(filterTitle);
  const [open, setOpen] = useState(false);
  const active = activeFacets(catalogue, criteria);
  const count = FACETS.flatMap(facet => active[facet]).length;

  return (
    <>
      <Chip
        icon="tune-variant"
        label={count > 0 ? `${title} ${count}` : title}
        tone={count > 0 ? 'tinted' : 'plain'}
        overMap={overMap}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FilterSheet criteria={criteria} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
