//! Tests of the bus, bike and timetable routes on real data.

use serde_json::{Value, json};

use crate::capture::{CAPTURE_TIME, iter_array, read_csv, read_json, start_app};
use crate::support::{BikeFeeds, TestApp, get_pole_path};

async fn start_bike_app(has_city_list: bool) -> TestApp {
    let app = TestApp::start_without_network().await;
    app.clock.set_time(CAPTURE_TIME);
    let feeds = BikeFeeds {
        city: read_json("city/estacion_bicicleta_20261109.json"),
        information: read_json("gbfs/station_information_20261109.json"),
        status: read_json("gbfs/station_status_20261109.json"),
    };
    if has_city_list {
        app.mock_city_stations(&feeds).await;
    } else {
        app.mock_gbfs_stations(&feeds).await;
    }
    app
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn both_bike_feeds_give_the_same_276_stations() {
    let mut lists = Vec::new();
    for has_city_list in [true, false] {
        let body = start_bike_app(has_city_list)
            .await
            .get_json("/bike/stations")
            .await;
        let iter_stations = || iter_array(&body["stations"]);
        assert!(
            iter_stations()
                .map(|station| station["postNumber"].as_u64().unwrap())
                .eq(1..=276)
        );
        lists.push(
            iter_stations()
                .map(|station| json!([station["id"], station["name"]]))
                .collect::<Value>(),
        );
    }
    assert_eq!(lists[0], lists[1]);
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn compressed_bike_list_is_under_12_kilobytes() {
    for has_city_list in [true, false] {
        let app = start_bike_app(has_city_list).await;
        let response = app
            .get_with_headers("/bike/stations", &[("accept-encoding", "gzip")])
            .await;
        assert_eq!(response.status, 200);
        assert!(
            response.body.len() < 12_000,
            "{} bytes",
            response.body.len()
        );
    }
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn captured_pole_gives_its_line_and_minutes() {
    let app = start_app().await;
    app.clock.set_time("2026-11-09T12:41:19Z");
    let body = read_json("city/poste_autobus_tuzsa_688_20261109.json");
    app.mock_json(&get_pole_path("688"), &body).await;
    let estimate = &app.get_json("/bus/estimates?poleId=688").await["estimates"][0];
    assert_eq!(
        json!([estimate["lineId"], estimate["dir"], estimate["minutes"]]),
        json!(["58", 0, [24, 48]])
    );
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn recorded_destinations_resolve_to_their_line_and_direction() {
    let app = start_app().await;
    let snapshot = app.state.network.get_snapshot().unwrap();
    for row in read_csv("derived/bus_destination_counts.csv") {
        let counts = ["direction_0_pole_count", "direction_1_pole_count"]
            .map(|column| row[column].parse::<u32>().unwrap());
        if counts == [0, 0] {
            continue;
        }
        let dir = usize::from(counts[1] > counts[0]);
        let code = &row["line_code"];
        let mut lines = snapshot.network.bus_lines.iter();
        let line = lines
            .find(|line| line.code.eq_ignore_ascii_case(&code.replace("N0", "N")))
            .unwrap();
        let pole_id = &line.directions[dir].pole_ids[1];
        let destination: String = row["destination"].chars().filter(char::is_ascii).collect();

        app.clock.advance_seconds(25);
        app.mock_pole(pole_id, &[[code, &destination, "5 minutos.", ""]])
            .await;
        let estimate = &app
            .get_json(&format!("/bus/estimates?poleId={pole_id}"))
            .await["estimates"][0];
        assert_eq!(
            json!([estimate["lineId"], estimate["dir"]]),
            json!([line.id, dir]),
            "{row:?}"
        );
    }
}

#[tokio::test]
#[ignore = "requires CAPTURE_DIRECTORY"]
async fn expired_timetable_gives_every_direction_its_service_days() {
    let app = start_app().await;
    for line in iter_array(&app.get_json("/static/network").await["busLines"]) {
        for direction in iter_array(&line["directions"]) {
            let pole_id = direction["poleIds"][0].as_str().unwrap();
            let timetable = app
                .get_json(&format!("/timetable?mode=bus&stopId={pole_id}"))
                .await;
            let dir = direction["dir"].to_string();
            let service = iter_array(&timetable["services"])
                .find(|service| service["lineId"] == line["id"] && service["direction"] == dir)
                .unwrap();
            // Thursday to the next Friday has one weekend.
            let expected_day_count = if line["kind"] == "night" { 2 } else { 9 };
            assert_eq!(
                iter_array(&service["days"]).count(),
                expected_day_count,
                "{} {dir}",
                line["id"]
            );
        }
    }
}
