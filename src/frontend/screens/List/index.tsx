import {type RouteProp, useRoute} from '@react-navigation/native';
import {type ReactNode, useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {Point} from '../../../domain/geo';
import {ActiveFilters} from '../../components/ActiveFilters';
import {DatasetChips} from '../../components/DatasetChips';
import {EmptyState} from '../../components/EmptyState';
import {FilterButton} from '../../components/Filter/FilterButton';
import {Notice} from '../../components/Notice';
import {RequireData} from '../../components/RequireData';
import {ResultCount} from '../../components/ResultCount';
import {SearchField} from '../../components/SearchField';
import {useServices} from '../../contexts/ServicesContext';
import {useProjectQuery} from '../../hooks/useCatalogue';
import {useFilter} from '../../hooks/useFilter';
import {useLocation} from '../../hooks/useLocation';
import {useResultNotes} from '../../hooks/useResultNotes';
import {defineMessages} from '../../lib/defineMessages';
import type {TabRoutes} from '../../lib/routes';
import {colors} from '../../lib/theme';
import {ProjectList} from './ProjectList';
import {SortButton} from './SortButton';

const m = defineMessages({
  search: {
    id: 'list.search',
    description: "Label of the list's search field",
    defaultMessage: 'Search name, district or dong',
  },
});

type Props = {
  query: ReturnType<typeof useProjectQuery>;
  position: Point | null;
};

function Results({query, position}: Props) {
  const intl = useIntl();
  const store = useServices().filter;
  const {params} = useRoute<RouteProp<TabRoutes, 'List'>>();
  const filter = useFilter();
  const {catalogue} = query;
  const [typing, setTyping] = useState(false);

  // "Near me" lapses when the permission is taken away.
  const sort = filter.sort === 'distance' && !position ? 'stage' : filter.sort;
  const matches = query.matches(filter);
  const {uncovered, empty} = useResultNotes(catalogue, filter, matches);

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <SearchField
          label={intl.formatMessage(m.search)}
          text={filter.query}
          focusRequest={params?.search}
          onFocusChange={setTyping}
          onChange={text => store.change({query: text})}
        />
        <DatasetChips active={filter.datasets} />
        <ActiveFilters catalogue={catalogue} criteria={filter} />
        <View style={styles.tools}>
          <ResultCount
            catalogue={catalogue}
            matches={matches}
            style={styles.count}
          />
          <View style={styles.buttons}>
            <SortButton sort={sort} />
            <FilterButton catalogue={catalogue} criteria={filter} />
          </View>
        </View>
      </View>
      {uncovered && !empty && (
        <Notice icon="information-outline" text={uncovered} />
      )}
      <View style={styles.screen}>
        <ProjectList
          projects={query.sorted(matches, sort, position)}
          filter={filter}
          origin={position}
          typing={typing}
        />
        {/* Over the list, since mounting one anew is slow. */}
        {empty && (
          <View style={StyleSheet.absoluteFill}>
            <EmptyState icon="magnify" {...empty} />
          </View>
        )}
      </View>
    </View>
  );
}

export function ListScreen(): ReactNode {
  // Read up here, where a keystroke renders nothing.
  const query = useProjectQuery();
  const {position} = useLocation();

  // Ready before the first keystroke, but after the first rows.
  const {prepareSearch} = query;
  useEffect(() => {
    const idle = setTimeout(prepareSearch, 100);
    return () => clearTimeout(idle);
  }, [prepareSearch]);

  return (
    <RequireData>
      <Results query={query} position={position} />
    </RequireData>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    paddingTop: 10,
    paddingBottom: 2,
    gap: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  tools: {
    paddingHorizontal: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  count: {flexGrow: 1, flexBasis: 96, paddingLeft: 4},
  buttons: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
  },
});
