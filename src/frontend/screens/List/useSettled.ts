import {useEffect, useState} from 'react';

/** Longer than the gap between two keystrokes. */
const PAUSE_MS = 600;

/** Whether `value` has stopped changing, and a way to say so early. */
export function useSettled(value: object): [boolean, () => void] {
  const [settled, setSettled] = useState<object | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return [settled === value, () => setSettled(value)];
}
