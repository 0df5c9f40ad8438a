import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {ChoiceRow} from '../../components/ChoiceRow';
import type {IconName} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {useServices} from '../../contexts/ServicesContext';
import {defineMessages} from '../../lib/defineMessages';
import {MAP_LAYERS, type MapLayer} from '../../lib/stores/settings';

const m = defineMessages({
  title: {
    id: 'layers.title',
    description: 'The layer sheet and its button',
    defaultMessage: 'Map layers',
  },
  standard: {
    id: 'layers.standard',
    description: 'The street map',
    defaultMessage: 'Standard',
  },
  satellite: {
    id: 'layers.satellite',
    description: 'Satellite imagery',
    defaultMessage: 'Satellite',
  },
  cadastral: {
    id: 'layers.cadastral',
    description: 'Land parcels over the street map',
    defaultMessage: 'Cadastral',
  },
});

export const layersTitle = m.title;

const ICONS: Record<MapLayer, IconName> = {
  standard: 'map-outline',
  satellite: 'satellite-variant',
  cadastral: 'vector-polygon',
};

export function LayerSheet({onClose}: {onClose: () => void}): ReactNode {
  const intl = useIntl();
  const {settings} = useServices();
  const current = useStore(settings.state, state => state.mapLayer);

  return (
    <Sheet title={intl.formatMessage(m.title)} onClose={onClose}>
      {MAP_LAYERS.map(layer => (
        <ChoiceRow
          key={layer}
          role="radio"
          icon={ICONS[layer]}
          title={intl.formatMessage(m[layer])}
          checked={layer === current}
          onPress={() => {
            settings.chooseLayer(layer);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
