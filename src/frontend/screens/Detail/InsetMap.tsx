import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactNode, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {PlacedProject} from '../../../domain/project';
import {revealing} from '../../../domain/query/revealing';
import {Chip} from '../../components/Chip';
import {MapCanvas} from '../../components/MapCanvas';
import {Touchable} from '../../components/Touchable';
import {useServices} from '../../contexts/ServicesContext';
import {useCatalogue} from '../../hooks/useCatalogue';
import {useMapBase} from '../../hooks/useMapBase';
import {defineMessages} from '../../lib/defineMessages';
import {toMarkers} from '../../lib/map/markers';
import {projectsOverlay} from '../../lib/map/overlays';
import {colors} from '../../lib/theme';

const m = defineMessages({
  show: {
    id: 'detail.showOnMap',
    description: 'Goes to the project on the Map tab',
    defaultMessage: 'Show on map',
  },
});

export function InsetMap({project}: {project: PlacedProject}): ReactNode {
  const label = useIntl().formatMessage(m.show);
  const navigation = useNavigation();
  const {filter} = useServices();
  const catalogue = useCatalogue();
  const mapBase = useMapBase('streets');
  const overlays = useMemo(
    () => [projectsOverlay(toMarkers([project]))],
    [project],
  );
  // Outlines say nothing at street level, and a vague pin deserves no close-up.
  const zoom =
    mapBase.base === 'outline'
      ? 10.5
      : project.precision === 'area'
        ? 12.5
        : 14.5;

  function showOnMap() {
    filter.change(revealing(catalogue, project, filter.state.getState()));
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Map',
        params: {reveal: {projectId: project.id}},
      }),
    );
  }

  return (
    <View style={styles.inset}>
      <MapCanvas
        {...mapBase}
        still
        overlays={overlays}
        initialCamera={{center: {lat: project.lat, lng: project.lng}, zoom}}
      />
      <Touchable
        accessible={false}
        focusable={false}
        aria-hidden
        onPress={showOnMap}
        style={styles.cover}
      />
      <View style={styles.chip}>
        <Chip overMap icon="arrow-expand" label={label} onPress={showOnMap} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {height: 168, backgroundColor: colors.beyond},
  // Leaves the attribution's own links tappable.
  cover: {position: 'absolute', top: 0, left: 0, right: 0, bottom: 36},
  chip: {position: 'absolute', top: 6, right: 12},
});
