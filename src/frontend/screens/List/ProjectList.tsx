import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactNode, useEffect, useMemo, useRef} from 'react';

import type {FilterState} from '../../../domain/filter';
import type {Point} from '../../../domain/geo';
import type {Project} from '../../../domain/project';
import {parseTerms} from '../../../domain/search/terms';
import {ProjectRow} from '../../components/ProjectRow';
import {useProjectActions} from '../../components/useProjectActions';

/** A new result must start at its top, not stay with a row of the last one. */
const NO_ANCHORING = {disabled: true};

/** As on phones. A browser's default is twice that, which slows every keystroke. */
const DRAW_DISTANCE = 250;

type Props = {projects: Project[]; filter: FilterState; origin: Point | null};

export function ProjectList({projects, filter, origin}: Props): ReactNode {
  const list = useRef<FlashListRef<Project>>(null);
  const {sheet, ...actions} = useProjectActions();
  const terms = useMemo(() => parseTerms(filter.query), [filter.query]);

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [filter]);

  return (
    <>
      <FlashList
        ref={list}
        testID="project-list"
        data={projects}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({item}) => (
          <ProjectRow
            project={item}
            origin={origin}
            terms={terms}
            {...actions}
          />
        )}
      />
      {sheet}
    </>
  );
}
