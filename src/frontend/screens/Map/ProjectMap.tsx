import {type ReactNode, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useStore} from 'zustand';

import {MapCanvas} from '../../components/MapCanvas';
import type {MapHandle} from '../../components/MapCanvas/props';
import {useServices} from '../../contexts/ServicesContext';
import {useProjectQuery} from '../../hooks/useCatalogue';
import {useOutlines} from '../../hooks/useDatasets';
import {useFilter} from '../../hooks/useFilter';
import {useLocation} from '../../hooks/useLocation';
import {useMapBase} from '../../hooks/useMapBase';
import {STREET_ZOOM} from '../../lib/map/camera';
import {toMarkers} from '../../lib/map/markers';
import {namesOverlay} from '../../lib/map/namesOverlay';
import {
  projectsOverlay,
  selectionOverlay,
  userOverlay,
} from '../../lib/map/overlays';
import {colors} from '../../lib/theme';
import {MapButtons} from './MapButtons';
import {MapHeader} from './MapHeader';
import {MarkerCard} from './MarkerCard';
import {useCamera} from './useCamera';
import {useFollowFilter} from './useFollowFilter';
import {useParcels} from './useParcels';
import {useReveal} from './useReveal';
import {useSelection} from './useSelection';

/** Room for a marker and its ring at the edge of the clear part of the map. */
const MARGIN = 28;

export function ProjectMap(): ReactNode {
  const {settings} = useServices();
  const layer = useStore(settings.state, state => state.mapLayer);
  const mapBase = useMapBase(layer === 'satellite' ? 'satellite' : 'streets');
  const outlines = useOutlines();
  const {position} = useLocation();

  const filter = useFilter();
  const {catalogue, ...query} = useProjectQuery();
  const matches = query.matches(filter);
  const markers = useMemo(
    () => toMarkers(matches.map(at => catalogue.projects[at]!)),
    [catalogue, matches],
  );

  const window = useWindowDimensions();
  const [size, setSize] = useState({
    width: window.width,
    height: window.height,
  });
  const [headerHeight, setHeaderHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);

  const map = useRef<MapHandle>(null);
  const insets = {
    top: headerHeight + MARGIN,
    bottom: cardHeight + MARGIN,
    side: MARGIN,
  };
  const {initial, settled, camera} = useCamera({
    map,
    size,
    insets,
    user: position,
  });
  const selection = useSelection(map, camera, markers);
  const selected = selection.projects[0] ?? null;
  const parcels = useParcels(layer === 'cadastral', settled, camera);
  useFollowFilter(camera, filter, markers, outlines);
  useReveal({
    camera,
    catalogue,
    markers,
    ready: settled !== null,
    select: selection.select,
  });

  useEffect(() => {
    if (selected && cardHeight > 0) camera.keepClear(selected);
  }, [selected, cardHeight, camera]);

  // Each is kept while its own input is, so panning and selecting redraw no other.
  const nearStreets = (settled?.zoom ?? 0) >= STREET_ZOOM - 1;
  const ring = useMemo(() => selectionOverlay(selected), [selected]);
  const user = useMemo(() => userOverlay(position), [position]);
  const projects = useMemo(() => projectsOverlay(markers), [markers]);
  const named = nearStreets ? markers : null;
  const names = useMemo(() => namesOverlay(named), [named]);

  return (
    <View
      style={styles.screen}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setSize(layout)
      }>
      <MapCanvas
        ref={map}
        {...mapBase}
        overlays={[...parcels.overlays, user, ring, projects, names]}
        initialCamera={initial}
        bottomInset={cardHeight}
        onTap={selection.onTap}
        onMove={camera.onMove}
      />
      <MapHeader
        criteria={filter}
        catalogue={catalogue}
        matches={matches}
        base={mapBase.base}
        parcelNote={parcels.note}
        onHeight={setHeaderHeight}
      />
      <MapButtons camera={camera} bottom={cardHeight} />
      {selected && (
        <MarkerCard
          projects={selection.projects}
          origin={position}
          maxHeight={size.height * 0.45}
          onHeight={setCardHeight}
          onClose={selection.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, overflow: 'hidden', backgroundColor: colors.beyond},
});
