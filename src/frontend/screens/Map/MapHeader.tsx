import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {Criteria} from '../../../domain/filter';
import type {Catalogue} from '../../../domain/query/catalogue';
import {ActiveFilters} from '../../components/ActiveFilters';
import {DatasetChips} from '../../components/DatasetChips';
import {FilterButton} from '../../components/Filter/FilterButton';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {ResultCount} from '../../components/ResultCount';
import {useServices} from '../../contexts/ServicesContext';
import {useResultNotes} from '../../hooks/useResultNotes';
import {defineMessages} from '../../lib/defineMessages';
import type {Base} from '../../lib/map/types';
import {colors, floating, TOUCH} from '../../lib/theme';
import type {MapNote} from './useParcels';

const m = defineMessages({
  search: {
    id: 'map.search',
    description: "Goes to the list's search field",
    defaultMessage: 'Search',
  },
  needsToken: {
    id: 'map.satelliteNeedsToken',
    description: 'Satellite was chosen in a browser build with no token',
    defaultMessage: 'Satellite imagery needs a Mapbox token.',
  },
  outlinesOnly: {
    id: 'map.outlinesOnly',
    description: 'The base map could not be loaded',
    defaultMessage: "The base map didn't load. Showing district outlines.",
  },
});

type Props = {
  criteria: Criteria;
  catalogue: Catalogue;
  matches: number[];
  base: Base;
  parcelNote: MapNote | null;
  onHeight: (height: number) => void;
};

export function MapHeader({
  criteria,
  catalogue,
  matches,
  base,
  parcelNote,
  onHeight,
}: Props): ReactNode {
  const intl = useIntl();
  const navigation = useNavigation();
  const {config, settings} = useServices();
  const satellite = useStore(
    settings.state,
    state => state.mapLayer === 'satellite',
  );
  const {uncovered, empty} = useResultNotes(catalogue, criteria, matches);

  const baseNote =
    config.mapboxToken === null
      ? satellite && m.needsToken
      : base === 'outline' && m.outlinesOnly;
  const notes = [
    empty
      ? {text: empty.title, action: empty.action}
      : uncovered && {text: uncovered},
    parcelNote,
    baseNote && {text: intl.formatMessage(baseNote)},
  ].filter(note => !!note);

  return (
    <View
      style={styles.header}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && onHeight(layout.height)
      }>
      <DatasetChips active={criteria.datasets} overMap />
      <View style={styles.line}>
        <IconButton
          variant="floating"
          icon="magnify"
          label={intl.formatMessage(m.search)}
          onPress={() =>
            navigation.navigate('Tabs', {screen: 'List', params: {search: {}}})
          }
          style={styles.search}
        />
        <FilterButton catalogue={catalogue} criteria={criteria} overMap />
        <ResultCount
          catalogue={catalogue}
          matches={matches}
          style={styles.count}
        />
      </View>
      <ActiveFilters catalogue={catalogue} criteria={criteria} overMap />
      {notes.map(note => (
        <Notice key={note.text} {...note} tone="dark" style={styles.note} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingTop: 6,
    pointerEvents: 'box-none',
  },
  line: {
    paddingHorizontal: 16,
    paddingVertical: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  search: {width: TOUCH, height: TOUCH},
  count: {
    flexShrink: 1,
    flexDirection: 'column',
    flexWrap: 'nowrap',
    alignItems: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 8,
    backgroundColor: colors.white,
    ...floating,
  },
  note: {marginHorizontal: 16, marginTop: 6, borderRadius: 12},
});
