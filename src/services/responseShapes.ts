import type { components } from '@/types/api';

type Schemas = components['schemas'];

/** The JSON type of each field that the app cannot work without. A list has the shape of its items. */
export type Shape = 'string' | 'number' | 'boolean' | readonly [Shape] | { readonly [field: string]: Shape };

/** Ties a shape to the generated types, so that a renamed field fails the type check. */
type ShapeOf<Value> = Value extends readonly (infer Item)[]
  ? readonly [ShapeOf<Item>]
  : Value extends object
    ? { [Field in keyof Value]?: ShapeOf<Value[Field]> }
    : 'string' | 'number' | 'boolean';

/**
 * Whether `value` is a response of this API, as opposed to a captive portal's or a damaged one. Unknown
 * fields and enum values pass. One serializer writes every item of a list, so only the first is checked,
 * which keeps the check off the critical path of a launch.
 */
export function matchesShape(value: unknown, shape: Shape): boolean {
  if (typeof shape === 'string') return typeof value === shape;
  if (Array.isArray(shape)) {
    return Array.isArray(value) && (value.length === 0 || matchesShape(value[0], shape[0]));
  }
  const fields: Record<string, unknown> = Object(value);
  return Object.entries(shape).every(([name, fieldShape]) => matchesShape(fields[name], fieldShape));
}

const COORDINATES = { lat: 'number', lon: 'number' } as const;
const NAMED_POINT = { id: 'string', name: 'string', ...COORDINATES } as const;
const FEED = { fetchedAt: 'string', hasSourceError: 'boolean' } as const;
const MESSAGE = { id: 'string', threadId: 'string', body: 'string', sentAt: 'string' } as const;

export const RESPONSE_SHAPES = {
  Network: {
    version: 'string',
    tramStops: [{ ...NAMED_POINT, platforms: [NAMED_POINT] }],
    busLines: [
      {
        id: 'string',
        code: 'string',
        color: 'string',
        directions: [{ headsign: 'string', poleIds: ['string'], shape: [['number']] }],
      },
    ],
    busPoles: [{ id: 'string', street: 'string', lineIds: ['string'], ...COORDINATES }],
  },
  TramArrivals: { ...FEED, arrivals: [{ stopId: 'string', eta: 'string' }], notices: ['string'] },
  BusEstimates: { ...FEED, estimates: [{ lineId: 'string', etas: ['string'] }] },
  BikeStations: { ...FEED, stations: [{ ...NAMED_POINT, bikes: 'number', docks: 'number' }] },
  Timetable: {
    services: [
      {
        lineId: 'string',
        days: [{ firstDeparture: 'string', lastDeparture: 'string', departureOffsets_min: ['number'] }],
      },
    ],
  },
  Walk: { samples: [{ ...COORDINATES, distance_m: 'number' }] },
  FeedbackMessage: MESSAGE,
  FeedbackMessages: { messages: [MESSAGE] },
  ErrorResponse: { code: 'string' },
} as const satisfies { [Name in keyof Schemas]?: ShapeOf<Schemas[Name]> };
