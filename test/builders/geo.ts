const METERS_PER_DEGREE = 111_195;

/** The point `north` and `east` metres from `origin`. */
export function offsetBy(origin, { north = 0, east = 0 }) {
  return {
    lat: origin.lat + north / METERS_PER_DEGREE,
    lon: origin.lon + east / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
  };
}

export function buildPosition(origin, { north = 0, east = 0, accuracyMeters = 10 } = {}) {
  return { ...offsetBy(origin, { north, east }), accuracyMeters };
}

export const CITY_CENTER = { lat: 41.651, lon: -0.881 };
