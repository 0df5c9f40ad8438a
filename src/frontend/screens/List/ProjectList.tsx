import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {FilterState} from '../../../domain/filter';
import type {Point} from '../../../domain/geo';
import type {Project} from '../../../domain/project';
import {parseTerms} from '../../../domain/search/terms';
import {ProjectRow, ROW_HEIGHT} from '../../components/ProjectRow';
import {useProjectActions} from '../../components/useProjectActions';
import {useWholeList} from './useWholeList';

/** A new result must start at its top, not stay with a row of the last one. */
const NO_ANCHORING = {disabled: true};

/** As on phones. A browser's default is twice that. */
const DRAW_DISTANCE = 250;

const NONE: Project[] = [];

/** By context, so that a keystroke changes no prop of the list itself. */
const FirstRowsContext = createContext<ReactNode>(null);

function FirstRows() {
  return use(FirstRowsContext);
}

type Props = {
  projects: Project[];
  filter: FilterState;
  origin: Point | null;
  /** The search field has the focus. */
  typing: boolean;
};

/**
 * The first screenful is plain rows, and the recycled rest follows
 * later. Recycling measures its rows in several passes and keeps a layout
 * for every project, which a keystroke should not wait for.
 */
export function ProjectList({
  projects,
  filter,
  origin,
  typing,
}: Props): ReactNode {
  const list = useRef<FlashListRef<Project>>(null);
  const {sheet, onOpen, onViewOnSite} = useProjectActions();
  const terms = useMemo(() => parseTerms(filter.query), [filter.query]);
  const {whole, onScroll} = useWholeList(filter, typing);

  const [height, setHeight] = useState(useWindowDimensions().height);
  // Always past the bottom edge, so that there is something to scroll to.
  const screenful = Math.floor(height / ROW_HEIGHT) + 1;
  const rest = useMemo(
    () => (whole ? projects.slice(screenful) : NONE),
    [whole, projects, screenful],
  );

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  const row = (project: Project, key?: number) => (
    <ProjectRow
      key={key}
      project={project}
      origin={origin}
      terms={terms}
      onOpen={onOpen}
      onViewOnSite={onViewOnSite}
    />
  );

  return (
    <View
      style={styles.list}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setHeight(layout.height)
      }>
      <FirstRowsContext value={projects.slice(0, screenful).map(row)}>
        <FlashList
          ref={list}
          testID="project-list"
          ListHeaderComponent={FirstRows}
          data={rest}
          renderItem={whole ? ({item}) => row(item) : null}
          onScroll={onScroll}
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={NO_ANCHORING}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      </FirstRowsContext>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({list: {flex: 1}});
