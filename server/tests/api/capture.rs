//! Tests on real data. `CAPTURE_DIRECTORY` names the directory that holds it.

use std::collections::HashMap;
use std::path::PathBuf;
use std::{env, fs};

use chrono::{DateTime, Utc};
use cierzo_server::text::fold_text;
use serde_json::Value;

use crate::support::{TRAM_LIST_PATH, TestApp};

/// `lastUpdated` of the tram capture.
pub const CAPTURE_TIME: &str = "2026-11-09T12:40:02Z";

fn read_capture(relative_path: &str) -> Vec<u8> {
    let directory =
        PathBuf::from(env::var_os("CAPTURE_DIRECTORY").expect("CAPTURE_DIRECTORY is not set"));
    fs::read(directory.join(relative_path)).unwrap()
}

pub fn read_json(relative_path: &str) -> Value {
    serde_json::from_slice(&read_capture(relative_path)).unwrap()
}

pub fn read_csv(relative_path: &str) -> Vec<HashMap<String, String>> {
    let content = read_capture(relative_path);
    csv::Reader::from_reader(content.as_slice())
        .deserialize()
        .map(Result::unwrap)
        .collect()
}

pub fn iter_array(value: &Value) -> impl DoubleEndedIterator<Item = &Value> {
    value.as_array().into_iter().flatten()
}

pub async fn start_app() -> TestApp {
    let app = TestApp::start_without_network().await;
    app.import_gtfs(read_capture("gtfs/nap_1176_20260623.zip"))
        .await
        .unwrap();
    app
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn tram_platforms_equal_the_reference() {
    let network = start_app().await.get_json("/static/network").await;
    let southbound = iter_array(&network["tramStops"]).map(|stop| &stop["platforms"][0]);
    let northbound = iter_array(&network["tramStops"])
        .rev()
        .map(|stop| &stop["platforms"][1]);
    let platforms: Vec<_> = southbound.chain(northbound).collect();
    let rows = read_csv("derived/tram_platforms.csv");

    assert_eq!(platforms.len(), rows.len());
    for (platform, row) in platforms.iter().zip(rows) {
        assert_eq!(platform["id"], row["platform_id"]);
        assert_eq!(
            platform["name"],
            row["name"].replace("La chimenea", "La Chimenea")
        );
        assert_eq!(platform["trackPos_m"].to_string(), row["shape_distance_m"]);
        assert_eq!(
            platform["runningTime_s"].to_string(),
            row["scheduled_offset_s"]
        );
    }
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn network_has_the_date_of_the_source_file() {
    let network = start_app().await.get_json("/static/network").await;
    assert_eq!(network["validFrom"], "2026-06-23");
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn bus_directions_equal_the_reference() {
    let snapshot = start_app().await.state.network.get_snapshot().unwrap();
    let lines = &snapshot.network.bus_lines;
    let rows = read_csv("derived/bus_line_directions.csv");

    assert_eq!(
        lines
            .iter()
            .map(|line| line.directions.len())
            .sum::<usize>(),
        rows.len()
    );
    for row in rows {
        let line = lines
            .iter()
            .find(|line| line.code == row["line_code"])
            .unwrap();
        let direction = line
            .directions
            .iter()
            .find(|direction| direction.dir.to_string() == row["direction_id"])
            .unwrap();
        assert_eq!(line.color, format!("#{}", row["color"]));
        assert_eq!(direction.pole_ids.join(" "), row["pole_numbers"]);
        assert_eq!(direction.source_headsign, row["headsign"]);
        // Both directions of N2 have one headsign, so they are named after their termini.
        if line.code != "N2" {
            assert_eq!(fold_text(&direction.headsign), fold_text(&row["headsign"]));
        }
    }
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn compressed_network_is_under_65_kilobytes() {
    let response = start_app()
        .await
        .get_with_headers("/static/network", &[("accept-encoding", "gzip")])
        .await;
    assert!(
        response.body.len() < 65_000,
        "{} bytes",
        response.body.len()
    );
}

struct PlatformMinutes {
    captured: Vec<i64>,
    live: Vec<i64>,
    projected: Vec<i64>,
}

/// Serves the tram capture and returns the minutes of all 50 platforms.
async fn collect_platform_minutes() -> Vec<PlatformMinutes> {
    let app = start_app().await;
    let capture = read_json("city/parada_tranvia_20261109.json");
    app.mock_json(TRAM_LIST_PATH, &capture).await;
    app.clock.set_time(CAPTURE_TIME);
    let parse_time = |text: &str| text.parse::<DateTime<Utc>>().unwrap();

    let mut platforms = Vec::new();
    for stop in iter_array(&app.get_json("/static/network").await["tramStops"]) {
        let response = app
            .get_json(&format!(
                "/tram/arrivals?stopId={}",
                stop["id"].as_str().unwrap()
            ))
            .await;
        for platform in iter_array(&stop["platforms"]) {
            let row = iter_array(&capture["result"])
                .find(|row| row["id"] == platform["id"])
                .unwrap();
            let collect_minutes = |source: &str| {
                iter_array(&response["arrivals"])
                    .filter(|arrival| {
                        arrival["direction"] == platform["direction"] && arrival["source"] == source
                    })
                    .map(|arrival| {
                        (parse_time(arrival["eta"].as_str().unwrap()) - parse_time(CAPTURE_TIME))
                            .num_minutes()
                    })
                    .collect()
            };
            platforms.push(PlatformMinutes {
                captured: iter_array(&row["destinos"])
                    .map(|entry| entry["minutos"].as_i64().unwrap())
                    .collect(),
                live: collect_minutes("live"),
                projected: collect_minutes("projected"),
            });
        }
    }
    assert_eq!(platforms.len(), 50);
    platforms
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn live_arrivals_are_unaltered() {
    for platform in collect_platform_minutes().await {
        assert_eq!(platform.live, platform.captured);
    }
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn fifteen_minute_walk_finds_a_tram_at_every_departure_platform() {
    let platforms = collect_platform_minutes().await;
    // The verdict adds a margin of one minute to the walk.
    let reachable_platforms = platforms
        .iter()
        .filter(|platform| platform.projected.iter().any(|minutes| *minutes >= 16));
    assert_eq!(reachable_platforms.count(), 48);
}
