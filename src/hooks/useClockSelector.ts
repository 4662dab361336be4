import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';

import { useClockStore } from '@/stores/clockStore';

/** A value derived from the corrected time. The component renders only when the value changes deeply. */
export function useClockSelector<T>(select: (nowMs: number) => T): T {
  const previousValue = useRef<T>(undefined);
  return useClockStore(({ nowMs }) => {
    const value: T = replaceEqualDeep(previousValue.current, select(nowMs));
    previousValue.current = value;
    return value;
  });
}
