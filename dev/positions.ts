import type { Position } from '@/domain/geo';

/** 200 m east of the Plaza España tram stop. */
export const DEFAULT_POSITION: Position = { lat: 41.6508, lon: -0.8793, accuracyMeters: 10 };

export const POSITION_PRESETS = {
  nearStop: { label: '200 m from Plaza España', position: DEFAULT_POSITION },
  atStop: { label: 'At the stop', position: { lat: 41.6514, lon: -0.8815, accuracyMeters: 10 } },
  longWalk: { label: 'A long walk away', position: { lat: 41.6492, lon: -0.8741, accuracyMeters: 10 } },
  approximate: { label: 'Approximate', position: { ...DEFAULT_POSITION, accuracyMeters: 1500 } },
  farFromCity: { label: 'Far from the city', position: { lat: 42.1401, lon: -0.4089, accuracyMeters: 10 } },
  noFix: { label: 'No fix', position: null },
} satisfies Record<string, { label: string; position: Position | null }>;

export type PositionPresetName = keyof typeof POSITION_PRESETS;
