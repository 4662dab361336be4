import { number, object, string } from 'yup';

import type { SavedLine } from '@/domain/busLines';

import { createPersistedStore } from './createPersistedStore';
import { createListParser } from './storedFields';

const savedLineSchema = object({
  lineId: string().required(),
  lastDir: number().oneOf([0, 1]).required(),
  order: number().required(),
});

/** `lines` is in ascending `order`. */
export const useSavedLineStore = createPersistedStore<{ lines: SavedLine[] }>({
  name: 'savedLines',
  version: 1,
  fields: { lines: createListParser(savedLineSchema) },
});

export function toggleSavedLine(lineId: string, lastDir: number): void {
  useSavedLineStore.setState(({ lines }) => {
    const others = lines.filter((line) => line.lineId !== lineId);
    if (others.length < lines.length) return { lines: others };
    return { lines: [...lines, { lineId, lastDir, order: (lines.at(-1)?.order ?? 0) + 1 }] };
  });
}

/** Has no effect on a line that is not saved. */
export function rememberLineDirection(lineId: string, lastDir: number): void {
  useSavedLineStore.setState(({ lines }) => ({
    lines: lines.map((line) => (line.lineId === lineId ? { ...line, lastDir } : line)),
  }));
}
