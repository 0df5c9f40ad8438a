import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';

import type {Project} from '../../../domain/project';
import {toPyeong} from '../../../domain/units';
import {Section} from '../../components/Section';
import {defineMessages} from '../../lib/defineMessages';
import {describeAddress} from '../../lib/describe';
import {districtLabel, typeLabel} from '../../lib/labels';
import {Fact, facts} from './Fact';

const m = defineMessages({
  planned: {
    id: 'zone.planned',
    description: 'A field of Detail',
    defaultMessage: 'Planned households',
  },
  existing: {
    id: 'zone.existing',
    description: 'A field of Detail',
    defaultMessage: 'Existing households',
  },
  homes: {
    id: 'zone.homes',
    description: 'A number of households',
    defaultMessage: '{count, number}',
  },
  area: {
    id: 'zone.area',
    description: 'A field of Detail',
    defaultMessage: 'Area',
  },
  areaValue: {
    id: 'zone.areaValue',
    description: 'An area in both units',
    defaultMessage: '{metres, number} ㎡ ({pyeong, number} 평)',
  },
  operator: {
    id: 'zone.operator',
    description: 'A field of Detail',
    defaultMessage: 'Operator',
  },
});

export function ZoneFacts({project}: {project: Project}): ReactNode {
  const intl = useIntl();
  const {areaM2, typeText} = project;
  const type = typeLabel(intl, project.type);
  const homes = (count: number | null) =>
    count === null ? null : intl.formatMessage(m.homes, {count});

  return (
    <Section>
      <Fact label={m.planned} value={homes(project.households)} />
      <Fact label={m.existing} value={homes(project.existingHouseholds)} />
      <Fact
        label={m.area}
        value={
          areaM2 === null
            ? null
            : intl.formatMessage(m.areaValue, {
                metres: Math.round(areaM2),
                pyeong: toPyeong(areaM2),
              })
        }
      />
      <Fact
        label={facts.type}
        value={type}
        note={typeText === type ? null : typeText}
      />
      <Fact label={m.operator} value={project.operator} />
      <Fact
        label={facts.district}
        value={districtLabel(intl, project.district)}
      />
      <Fact label={facts.address} value={describeAddress(project)} />
    </Section>
  );
}
