import {type Dataset, WORKS_DATASET} from '../dataset';
import {findDistrict, GYEONGGI} from '../districts';
import type {Criteria, Facets} from '../filter';
import {isRenewalType} from '../project';
import {isStage} from '../stage';

/** Whether a project of these datasets could have a facet's value. */
export function appliesTo(
  datasets: Dataset[],
  facet: keyof Facets,
  value: string,
): boolean {
  return datasets.some(dataset => {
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
          (dataset === 'gyeonggi_renewal')
        );
    }
  });
}

/**
 * The choices in force. One that belongs to a switched-off dataset rests until
 * that dataset is back, so that it can't empty the list.
 */
export function activeFacets(filter: Omit<Criteria, 'query'>): Facets {
  const active = <Value extends string>(facet: keyof Facets, values: Value[]) =>
    values.filter(value => appliesTo(filter.datasets, facet, value));
  return {
    types: active('types', filter.types),
    stages: active('stages', filter.stages),
    districts: active('districts', filter.districts),
    authorities: active('authorities', filter.authorities),
  };
}
