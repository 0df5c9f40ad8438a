import {type ReactNode, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '../../components/IconButton';
import {useLocation} from '../../hooks/useLocation';
import {common} from '../../lib/commonMessages';
import {defineMessages} from '../../lib/defineMessages';
import {NEIGHBOURHOOD_ZOOM} from '../../lib/map/camera';
import {colors} from '../../lib/theme';
import {showToast} from '../../lib/toast';
import {LayerSheet, layersTitle} from './LayerSheet';
import {LegendSheet, legendTitle} from './LegendSheet';
import type {CameraControl} from './useCamera';

const m = defineMessages({
  locate: {
    id: 'map.locate',
    description: "Moves the map to the user's position",
    defaultMessage: 'Go to my location',
  },
});

export function MapButtons({
  camera,
  bottom,
}: {
  camera: CameraControl;
  bottom: number;
}): ReactNode {
  const intl = useIntl();
  const {granted, locate} = useLocation();
  const [sheet, setSheet] = useState<'legend' | 'layers' | null>(null);
  const close = () => setSheet(null);

  async function goToUser() {
    const position = await locate();
    if (position)
      camera.goTo(position, Math.max(camera.zoom(), NEIGHBOURHOOD_ZOOM));
    else showToast(intl.formatMessage(common.noFix));
  }

  return (
    <View style={[styles.column, {bottom: bottom + 20}]}>
      <IconButton
        variant="floating"
        icon="information-outline"
        label={intl.formatMessage(legendTitle)}
        onPress={() => setSheet('legend')}
      />
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={intl.formatMessage(layersTitle)}
        onPress={() => setSheet('layers')}
      />
      {granted && (
        <IconButton
          variant="floating"
          icon="crosshairs-gps"
          color={colors.accent}
          label={intl.formatMessage(m.locate)}
          onPress={goToUser}
        />
      )}
      {sheet === 'legend' && <LegendSheet onClose={close} />}
      {sheet === 'layers' && <LayerSheet onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {position: 'absolute', right: 14, gap: 10, pointerEvents: 'box-none'},
});
