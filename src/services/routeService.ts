import { getResponseData, type ApiClient } from './apiClient';
import type { RouteService } from './types';

export function createRouteService(api: ApiClient): RouteService {
  return {
    async getWalkSamples({ lat, lon }, { mode, id }) {
      const query = { fromLat: lat, fromLon: lon, toStop: id, mode };
      return getResponseData(await api.GET('/walk', { params: { query } })).samples;
    },
  };
}
