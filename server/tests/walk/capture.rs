//! Accuracy on the real streets of Zaragoza.

use std::path::{Path, PathBuf};
use std::sync::LazyLock;

use cierzo_server::geography::Point;
use cierzo_server::walk::StreetGraph;
use geo::{Destination, Haversine};
use proptest::strategy::{Strategy, ValueTree};
use proptest::test_runner::TestRunner;
use serde::Deserialize;
use serde::de::DeserializeOwned;

static GRAPH: LazyLock<StreetGraph> =
    LazyLock::new(|| StreetGraph::load(&get_capture_path("streets/zaragoza.osm.pbf")).unwrap());

#[derive(Deserialize)]
struct ReferenceWalk {
    from_lat: f64,
    from_lon: f64,
    to_lat: f64,
    to_lon: f64,
    distance_m: f64,
}

#[derive(Deserialize)]
struct Platform {
    latitude: f64,
    longitude: f64,
}

fn get_capture_path(relative_path: &str) -> PathBuf {
    let directory = std::env::var("CAPTURE_DIRECTORY").expect("CAPTURE_DIRECTORY must be set");
    Path::new(&directory).join(relative_path)
}

fn read_rows<Row: DeserializeOwned>(relative_path: &str) -> Vec<Row> {
    let mut reader = csv::Reader::from_path(get_capture_path(relative_path)).unwrap();
    reader.deserialize().map(Result::unwrap).collect()
}

fn measure_walk(origin: Point, destination: Point) -> f64 {
    f64::from(GRAPH.compute_walk(origin, destination).unwrap().distance_m)
}

/// The app's method: request the walk from the 0.001° grid point, then add the straight line to
/// the nearest sample.
fn estimate_walk_from_samples(origin: Point, destination: Point) -> f64 {
    let grid_point = Point {
        lat: (origin.lat * 1000.0).round() / 1000.0,
        lon: (origin.lon * 1000.0).round() / 1000.0,
    };
    let walk = GRAPH.compute_walk(grid_point, destination).unwrap();
    let (straight_line_m, street_distance_m) = walk
        .samples
        .iter()
        .map(|sample| {
            let (lat, lon) = (sample.lat, sample.lon);
            (
                origin.measure_distance_m(Point { lat, lon }),
                sample.distance_m,
            )
        })
        .min_by(|first, second| first.0.total_cmp(&second.0))
        .unwrap();
    straight_line_m + f64::from(street_distance_m)
}

/// Uniform over the disc of `radius_m` around `center`.
fn generate_point_near(center: Point, radius_m: f64, runner: &mut TestRunner) -> Point {
    let (area_fraction, bearing) = (0.0..1.0_f64, 0.0..360.0)
        .new_tree(runner)
        .unwrap()
        .current();
    let point = Haversine.destination(
        geo::Point::new(center.lon, center.lat),
        bearing,
        radius_m * area_fraction.sqrt(),
    );
    let (lon, lat) = point.x_y();
    Point { lat, lon }
}

#[test]
#[ignore = "requires CAPTURE_DIRECTORY"]
fn matches_98_percent_of_the_reference_walks() {
    let rows: Vec<ReferenceWalk> = read_rows("streets/reference_walks.csv");

    let is_match = |row: &&ReferenceWalk| {
        let [origin, destination] = [(row.from_lat, row.from_lon), (row.to_lat, row.to_lon)]
            .map(|(lat, lon)| Point { lat, lon });
        let error_m = (measure_walk(origin, destination) - row.distance_m).abs();
        error_m <= f64::max(10.0, 0.02 * row.distance_m)
    };
    let match_count = rows.iter().filter(is_match).count();

    let match_share = match_count as f64 / rows.len() as f64;
    println!("{match_count} of {} walks match", rows.len());
    assert!(match_share >= 0.98);
}

#[test]
#[ignore = "requires CAPTURE_DIRECTORY"]
fn nearest_sample_is_within_80_m_of_the_exact_walk() {
    const POINTS_PER_PLATFORM: usize = 80;
    let platforms: Vec<Platform> = read_rows("derived/tram_platforms.csv");
    let mut runner = TestRunner::deterministic();

    let mut errors_m = Vec::new();
    for platform in platforms {
        let (lat, lon) = (platform.latitude, platform.longitude);
        let destination = Point { lat, lon };
        for _ in 0..POINTS_PER_PLATFORM {
            let origin = generate_point_near(destination, 600.0, &mut runner);
            let estimate_m = estimate_walk_from_samples(origin, destination);
            errors_m.push((estimate_m - measure_walk(origin, destination)).abs());
        }
    }

    let match_count = errors_m.iter().filter(|&&error_m| error_m <= 80.0).count();
    let match_share = match_count as f64 / errors_m.len() as f64;
    println!("{match_count} of {} estimates match", errors_m.len());
    assert!(match_share >= 0.985);
}
