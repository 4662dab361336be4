//! Planar coordinates for the city: a sinusoidal projection centred on it. Lengths are within 0.1%
//! of the great-circle distance in the urban area and within 0.2% at the bounds.

use std::ops::RangeInclusive;

use super::point::{EARTH_RADIUS_M, Point};

/// Bounding box of the municipality of Zaragoza.
const CITY_LATITUDES: RangeInclusive<f64> = 41.44..=41.94;
const CITY_LONGITUDES: RangeInclusive<f64> = -1.19..=-0.67;

const CENTER: Point = Point {
    lat: 41.65,
    lon: -0.88,
};
const METRES_PER_DEGREE: f64 = EARTH_RADIUS_M.to_radians();

/// Metres east and north of the city centre. `f32` resolves 4 mm at the bounds.
pub type Position = [f32; 2];

/// False for NaN, infinite and projected coordinates, swapped axes and null positions too.
pub fn is_inside_city(point: Point) -> bool {
    CITY_LATITUDES.contains(&point.lat) && CITY_LONGITUDES.contains(&point.lon)
}

pub fn project_point(point: Point) -> Position {
    let east_m = (point.lon - CENTER.lon) * METRES_PER_DEGREE * point.lat.to_radians().cos();
    let north_m = (point.lat - CENTER.lat) * METRES_PER_DEGREE;
    [east_m as f32, north_m as f32]
}

pub fn unproject_position([east_m, north_m]: Position) -> Point {
    let lat = CENTER.lat + f64::from(north_m) / METRES_PER_DEGREE;
    let lon = CENTER.lon + f64::from(east_m) / (METRES_PER_DEGREE * lat.to_radians().cos());
    Point { lat, lon }
}

pub fn measure_squared_distance(from: Position, to: Position) -> f32 {
    let (east_m, north_m) = (to[0] - from[0], to[1] - from[1]);
    east_m * east_m + north_m * north_m
}

pub fn measure_distance(from: Position, to: Position) -> f32 {
    measure_squared_distance(from, to).sqrt()
}
