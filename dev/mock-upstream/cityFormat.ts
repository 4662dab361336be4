import type { Coordinates } from '@/domain/geo';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 500;

/** The city reports a failure of the operator's backend with HTTP 400. */
export const BACKEND_ERROR = {
  status: 400,
  mensaje: '; nested exception is: \n\tjava.net.SocketTimeoutException: Read timed out',
};

export const NOT_FOUND_ERROR = { status: 404, mensaje: 'Registro no encontrado' };

/** The city omits an empty collection. */
export function omitIfEmpty<T>(items: T[]): T[] | undefined {
  return items.length > 0 ? items : undefined;
}

export function formatGeometry({ lat, lon }: Coordinates): object {
  return { type: 'Point', coordinates: [lon, lat] };
}

export function formatPage(items: object[], query: { start?: unknown; rows?: unknown }): object {
  const start = Number(query.start ?? 0);
  const rows = Math.min(Number(query.rows ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  return { totalCount: items.length, start, rows, result: omitIfEmpty(items.slice(start, start + rows)) };
}
