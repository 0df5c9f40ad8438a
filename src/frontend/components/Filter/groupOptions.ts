import type {IntlShape} from 'react-intl';

import {compareNames} from '../../../domain/compareNames';
import {findDistrict, SEOUL} from '../../../domain/districts';
import type {Facets} from '../../../domain/filter';
import {isRenewalType} from '../../../domain/project';
import type {FacetOption} from '../../../domain/query/facetOptions';
import {isStage} from '../../../domain/stage';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {districtLabel} from '../../lib/labels';

const m = defineMessages({
  seoul: {
    id: 'group.seoul',
    description: 'Heads its 25 districts',
    defaultMessage: 'Seoul',
  },
  gyeonggi: {
    id: 'group.gyeonggi',
    description: 'Heads its 31 cities and counties',
    defaultMessage: 'Gyeonggi',
  },
});

export type OptionGroup = {title: string | null; data: FacetOption[]};

/** Each facet but authority falls into two groups. Empty ones are left out. */
export function groupOptions(
  intl: IntlShape,
  facet: keyof Facets,
  options: FacetOption[],
): OptionGroup[] {
  if (facet === 'authorities')
    return options.length > 0 ? [{title: null, data: options}] : [];

  const isFirst = {
    types: isRenewalType,
    stages: isStage,
    districts: (name: string) => findDistrict(name)?.sido === SEOUL,
  }[facet];
  const titles =
    facet === 'districts'
      ? [m.seoul, m.gyeonggi]
      : [common.zones, common.works];
  const ordered =
    facet === 'districts'
      ? [...options].sort((a, b) =>
          compareNames(
            districtLabel(intl, a.value),
            districtLabel(intl, b.value),
          ),
        )
      : options;

  return titles
    .map((title, index) => ({
      title: intl.formatMessage(title),
      data: ordered.filter(({value}) => isFirst(value) === (index === 0)),
    }))
    .filter(({data}) => data.length > 0);
}
