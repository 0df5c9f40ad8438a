import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';

import {DATASET_PAGES, DATASETS} from '../../../domain/dataset';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Row';
import {Section} from '../../components/Section';
import {useDatasets} from '../../hooks/useDatasets';
import {useOpenSource} from '../../hooks/useOpenSource';
import {defineMessages} from '../../lib/defineMessages';
import {describeDataDate} from '../../lib/describe';
import {datasetLabel} from '../../lib/labels';
import {colors} from '../../lib/theme';

const m = defineMessages({
  title: {
    id: 'credits.title',
    description: 'Heads the data credits',
    defaultMessage: 'Data sources',
  },
  seoul_renewal: {
    id: 'credits.seoul_renewal',
    description: 'A credit',
    defaultMessage: 'Seoul Metropolitan Government, urban renewal statistics',
  },
  gyeonggi_renewal: {
    id: 'credits.gyeonggi_renewal',
    description: 'A credit',
    defaultMessage: 'Gyeonggi Province open data portal, renewal projects',
  },
  seoul_construction: {
    id: 'credits.seoul_construction',
    description: 'A credit',
    defaultMessage:
      'Seoul Metropolitan Government, construction notice service',
  },
  asOf: {
    id: 'credits.asOf',
    description: "A dataset's own date",
    defaultMessage: 'Data date: {date}',
  },
  maps: {
    id: 'credits.maps',
    description: 'Heads the credits of map data',
    defaultMessage: 'Maps, parcels and boundaries',
  },
  mapsDetail: {
    id: 'credits.mapsDetail',
    description: 'A credit',
    defaultMessage:
      '© Mapbox, © OpenStreetMap. Cadastre and legal areas: Ministry of Land, Infrastructure and Transport. Boundaries: Statistics Korea (SGIS), through vuski/admdongkor (CC BY 4.0).',
  },
});

export function Credits(): ReactNode {
  const intl = useIntl();
  const datasets = useDatasets();
  const openSource = useOpenSource();

  return (
    <Section flush title={intl.formatMessage(m.title)}>
      {DATASETS.map(dataset => {
        const first = datasets[dataset].data?.projects[0];
        const asOf = first
          ? `\n${intl.formatMessage(m.asOf, {date: describeDataDate(intl, first)})}`
          : '';
        return (
          <Row
            key={dataset}
            role="link"
            title={datasetLabel(intl, dataset)}
            detail={intl.formatMessage(m[dataset]) + asOf}
            trailing={<Icon name="chevron-right" color={colors.muted} />}
            onPress={() => openSource(DATASET_PAGES[dataset])}
          />
        );
      })}
      <Row
        title={intl.formatMessage(m.maps)}
        detail={intl.formatMessage(m.mapsDetail)}
      />
    </Section>
  );
}
