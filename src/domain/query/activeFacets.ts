import {type Dataset, GYEONGGI_DATASET, WORKS_DATASET} from '../dataset';
import {findDistrict, GYEONGGI} from '../districts';
import type {Criteria, Facets} from '../filter';
import {isRenewalType} from '../project';
import {isStage} from '../stage';
import {type Catalogue, isHeld} from './catalogue';

/** Whether a project of these datasets could have a facet's value. */
export function appliesTo(
  catalogue: Catalogue,
  datasets: Dataset[],
  facet: keyof Facets,
  value: string,
): boolean {
  const byKind = datasets.some(dataset => {
    const works = dataset === WORKS_DATASET;
    switch (facet) {
      case 'types':
        return isRenewalType(value) !== works;
      case 'stages':
        return isStage(value) !== works;
      case 'authorities':
        return works;
      case 'districts':
        return (
          (findDistrict(value)?.sido === GYEONGGI) ===
          (dataset === GYEONGGI_DATASET)
        );
    }
  });
  // Seoul has works outside the city, such as its water intakes.
  return (
    byKind ||
    (facet === 'districts' && isHeld(catalogue, datasets, facet, value))
  );
}

/**
 * The choices in force. One that belongs to a switched-off dataset rests until
 * that dataset is back, so that it can't empty the list.
 */
export function activeFacets(
  catalogue: Catalogue,
  filter: Omit<Criteria, 'query'>,
): Facets {
  const active = <Value extends string>(facet: keyof Facets, values: Value[]) =>
    values.filter(value => appliesTo(catalogue, filter.datasets, facet, value));
  return {
    types: active('types', filter.types),
    stages: active('stages', filter.stages),
    districts: active('districts', filter.districts),
    authorities: active('authorities', filter.authorities),
  };
}
