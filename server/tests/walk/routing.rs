//! Walks on the grid drawn in `fixture.osm`, whose blocks measure 415 m by 556 m.

use std::sync::LazyLock;

use cierzo_server::geography::Point;
use cierzo_server::walk::{StreetGraph, WalkError};

use crate::get_fixture_path;

static GRAPH: LazyLock<StreetGraph> =
    LazyLock::new(|| StreetGraph::load(&get_fixture_path("fixture.osm.pbf")).unwrap());

const CENTER: Point = create_point(41.6514, -0.8816);
const WEST: Point = create_point(41.6514, -0.8866);
const EAST: Point = create_point(41.6514, -0.8766);
const NORTH: Point = create_point(41.6564, -0.8816);
const NORTH_EAST: Point = create_point(41.6564, -0.8766);
const SOUTH: Point = create_point(41.6464, -0.8816);
const SOUTH_EAST: Point = create_point(41.6464, -0.8766);

const fn create_point(lat: f64, lon: f64) -> Point {
    Point { lat, lon }
}

/// Asserts that the walk from the first waypoint to the last is as long as the line through all.
#[track_caller]
fn assert_walk_follows(waypoints: &[Point]) {
    let (origin, destination) = (waypoints[0], waypoints[waypoints.len() - 1]);
    let legs = waypoints.windows(2);
    let expected_m: f64 = legs.map(|leg| leg[0].measure_distance_m(leg[1])).sum();

    let actual_m = GRAPH.compute_walk(origin, destination).unwrap().distance_m;

    assert!(
        (f64::from(actual_m) - expected_m).abs() < 1.0,
        "actual {actual_m} m, expected {expected_m} m"
    );
}

#[test]
fn one_degree_of_latitude_measures_111_km() {
    let distance_m = create_point(41.0, -0.88).measure_distance_m(create_point(42.0, -0.88));

    assert_eq!(distance_m.round(), 111_195.0);
}

#[test]
fn follows_streets_around_a_corner() {
    assert_walk_follows(&[SOUTH, CENTER, EAST]);
}

#[test]
fn walks_against_a_one_way_street() {
    assert_walk_follows(&[EAST, WEST]);
}

#[test]
fn avoids_a_private_road() {
    assert_walk_follows(&[CENTER, EAST, NORTH_EAST, NORTH]);
}

#[test]
fn avoids_a_motorway() {
    assert_walk_follows(&[SOUTH_EAST, SOUTH, CENTER, EAST]);
}

#[test]
fn includes_both_snap_distances() {
    assert_walk_follows(&[
        create_point(41.6517, -0.8800),
        create_point(41.6514, -0.8800),
        create_point(41.6514, -0.8790),
        create_point(41.6512, -0.8790),
    ]);
}

#[test]
fn measures_zero_between_equal_points_on_a_street() {
    assert_walk_follows(&[CENTER, CENTER]);
}

#[test]
fn snaps_past_a_path_that_joins_no_street() {
    let courtyard = create_point(41.6504, -0.8841);

    assert_walk_follows(&[courtyard, create_point(41.6514, -0.8841), CENTER]);
}

#[test]
fn samples_are_the_lattice_snapped_to_the_street() {
    let walk = GRAPH.compute_walk(create_point(41.652, -0.879), CENTER);

    let samples = walk.unwrap().samples;
    let actual: Vec<_> = samples
        .iter()
        .map(|sample| (sample.lat, sample.lon, sample.distance_m))
        .collect();
    let expected_row = [
        (41.6514, -0.8794, 183),
        (41.6514, -0.8792, 199),
        (41.6514, -0.8790, 216),
        (41.6514, -0.8788, 233),
        (41.6514, -0.8786, 249),
    ];
    assert_eq!(actual, expected_row.repeat(5));
}

#[test]
fn accepts_an_origin_490_m_from_a_street() {
    assert_walk_follows(&[create_point(41.6420, -0.8816), SOUTH]);
}

#[test]
fn rejects_an_origin_510_m_from_a_street() {
    let result = GRAPH.compute_walk(create_point(41.6418, -0.8816), SOUTH);

    assert_eq!(result, Err(WalkError::OriginOutsideCoverage));
}

#[test]
fn rejects_a_destination_outside_the_city() {
    let result = GRAPH.compute_walk(CENTER, create_point(40.4168, -3.7038));

    assert_eq!(result, Err(WalkError::DestinationOutsideCoverage));
}

#[test]
fn drops_the_part_of_a_way_that_leaves_the_city() {
    let result = GRAPH.compute_walk(create_point(41.6564, -0.80), CENTER);

    assert_eq!(result, Err(WalkError::OriginOutsideCoverage));
}

#[test]
fn rejects_non_finite_coordinates() {
    for value in [f64::NAN, f64::INFINITY, f64::NEG_INFINITY] {
        for origin in [create_point(value, -0.88), create_point(41.65, value)] {
            let result = GRAPH.compute_walk(origin, CENTER);

            assert_eq!(result, Err(WalkError::OriginOutsideCoverage), "{origin:?}");
        }
    }
}
