pub(super) const EARTH_RADIUS_M: f64 = 6_371_008.8;

/// A WGS 84 position in degrees.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Point {
    pub lat: f64,
    pub lon: f64,
}

impl Point {
    /// Great-circle (haversine) distance to `other`, in metres.
    pub fn measure_distance_m(self, other: Point) -> f64 {
        let lat_sine = ((other.lat - self.lat).to_radians() / 2.0).sin();
        let lon_sine = ((other.lon - self.lon).to_radians() / 2.0).sin();
        let lat_cosines = self.lat.to_radians().cos() * other.lat.to_radians().cos();
        let haversine = lat_sine.powi(2) + lat_cosines * lon_sine.powi(2);
        2.0 * EARTH_RADIUS_M * haversine.sqrt().asin()
    }
}
