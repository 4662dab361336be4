//! Measurement and simplification of route shapes.

use geo::{
    Coord, Distance, Euclidean, InterpolatePoint, Line, LineLocatePoint, LineString, Simplify,
};

use crate::geography::Point;
use crate::geography::projection::{project_point, unproject_position};

/// Less than half the width of a street, so a route stays on the road at any zoom.
const SIMPLIFICATION_TOLERANCE_M: f64 = 3.0;
/// The tram shapes continue past the terminus and return along the same track. This cost per
/// metre travelled makes the first pass by a platform win over the second.
const TRAVEL_COST_RATIO: f64 = 0.02;

fn project_to_plane(point: Point) -> Coord {
    project_point(point).map(f64::from).into()
}

/// Rounds to 5 decimal places, about a metre.
pub fn round_coordinate(degrees: f64) -> f64 {
    (degrees * 1e5).round() / 1e5
}

/// Returns the simplified shape as rounded `(lat, lon)` pairs.
pub fn simplify_shape(shape: &[Point]) -> Vec<(f64, f64)> {
    let line: LineString = shape.iter().copied().map(project_to_plane).collect();
    line.simplify(SIMPLIFICATION_TOLERANCE_M)
        .into_iter()
        .map(|Coord { x, y }| unproject_position([x as f32, y as f32]))
        .map(|point| (round_coordinate(point.lat), round_coordinate(point.lon)))
        .collect()
}

/// Returns the distance along `shape` from the first of `stops` to each one; never decreasing.
pub fn measure_track_positions(shape: &[Point], stops: impl Iterator<Item = Point>) -> Vec<u32> {
    let mut position_m = 0.0;
    let mut origin_m = None;
    stops
        .map(|stop| {
            position_m = locate_stop(shape, stop, position_m);
            (position_m - *origin_m.get_or_insert(position_m)).round() as u32
        })
        .collect()
}

/// Returns the distance along `shape`, at least `min_position_m`, at which it passes `stop`.
fn locate_stop(shape: &[Point], stop: Point, min_position_m: f64) -> f64 {
    let stop = geo::Point(project_to_plane(stop));
    let mut end_m = 0.0;
    let candidates = shape.windows(2).filter_map(|ends| {
        let length_m = ends[0].measure_distance_m(ends[1]);
        let start_m = end_m;
        end_m += length_m;
        if end_m < min_position_m {
            return None;
        }
        let segment = Line::new(project_to_plane(ends[0]), project_to_plane(ends[1]));
        let ratio = segment.line_locate_point(&stop)?;
        let nearest =
            Euclidean.point_at_ratio_between(segment.start_point(), segment.end_point(), ratio);
        let position_m = (start_m + ratio * length_m).max(min_position_m);
        Some((
            position_m,
            Euclidean.distance(nearest, stop) + position_m * TRAVEL_COST_RATIO,
        ))
    });
    candidates
        .min_by(|(_, left_cost), (_, right_cost)| left_cost.total_cmp(right_cost))
        .map_or(min_position_m, |(position_m, _)| position_m)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_points(coordinates: &[(f64, f64)]) -> Vec<Point> {
        coordinates
            .iter()
            .map(|&(lat, lon)| Point { lat, lon })
            .collect()
    }

    #[test]
    fn stop_is_located_on_the_first_pass_of_a_reversing_shape() {
        let shape = build_points(&[
            (41.66, -0.88),
            (41.64, -0.88),
            (41.64, -0.88004),
            (41.655, -0.88004),
        ]);
        let stops = build_points(&[(41.66, -0.88), (41.65, -0.88005)]);
        assert_eq!(
            measure_track_positions(&shape, stops.into_iter()),
            [0, 1112]
        );
    }

    #[test]
    fn simplification_keeps_corners_and_drops_collinear_points() {
        let shape = build_points(&[
            (41.66, -0.88),
            (41.655, -0.880_001),
            (41.650_001_2, -0.88),
            (41.65, -0.87),
        ]);
        assert_eq!(
            simplify_shape(&shape),
            [(41.66, -0.88), (41.65, -0.88), (41.65, -0.87)]
        );
    }
}
