import {useCallback, useEffect, useState} from 'react';

import {useLatest} from '../../hooks/useLatest';

/** Longer than the gap between two keystrokes. */
const PAUSE_MS = 600;

/** Whether `value` has stopped changing, and a way to say so early. */
export function useSettled(value: object): [boolean, () => void] {
  const [settled, setSettled] = useState<object | null>(null);
  const latest = useLatest(value);
  const settle = useCallback(() => setSettled(latest.current), [latest]);
  useEffect(() => {
    const timer = setTimeout(settle, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value, settle]);
  return [settled === value, settle];
}
