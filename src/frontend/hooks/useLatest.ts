import {type RefObject, useLayoutEffect, useRef} from 'react';

/** For listeners that are attached once but must see the newest props. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  });
  return ref;
}
