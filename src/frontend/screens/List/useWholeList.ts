import {useCallback, useEffect, useState} from 'react';

import type {FilterState} from '../../../domain/filter';
import {useLatest} from '../../hooks/useLatest';

/** Long enough for the first rows to be on screen. */
const PAUSE_MS = 300;

/**
 * Whether the rows past the first screenful are wanted: once the user scrolls,
 * and before that in a pause, unless a keystroke may come next.
 */
export function useWholeList(
  filter: FilterState,
  typing: boolean,
): {whole: boolean; onScroll: () => void} {
  const [scrolled, setScrolled] = useState<FilterState | null>(null);
  const [paused, setPaused] = useState<FilterState | null>(null);
  const latest = useLatest(filter);

  useEffect(() => {
    if (typing) return;
    const timer = setTimeout(() => setPaused(filter), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [filter, typing]);

  return {
    whole: scrolled === filter || (paused === filter && !typing),
    onScroll: useCallback(() => setScrolled(latest.current), [latest]),
  };
}
