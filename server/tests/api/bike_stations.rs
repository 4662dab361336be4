use serde_json::{Value, json};
use wiremock::matchers::{path, query_param};
use wiremock::{Mock, ResponseTemplate};

use crate::support::{BIKE_LIST_PATH, BikeFeeds, GBFS_STATUS_PATH, START_TIME, TestApp};

const URI: &str = "/bike/stations";

async fn get_stations(app: &TestApp) -> Vec<Value> {
    serde_json::from_value(app.get_json(URI).await["stations"].take()).unwrap()
}

/// Serves the city's list of two stations, with `fields` replacing those of the first.
async fn get_city_stations(fields: Value) -> Vec<Value> {
    let app = TestApp::start_without_network().await;
    let mut feeds = BikeFeeds::new(2, &app.clock);
    for (name, value) in fields.as_object().unwrap() {
        feeds.city["result"][0][name] = value.clone();
    }
    app.mock_city_stations(&feeds).await;
    get_stations(&app).await
}

fn get_availability(station: &Value) -> Value {
    json!([
        station["status"],
        station["isRenting"],
        station["isReturning"]
    ])
}

async fn get_gbfs_availability(false_flag: &str) -> Value {
    let app = TestApp::start_without_network().await;
    let mut feeds = BikeFeeds::new(1, &app.clock);
    feeds.status["data"]["stations"][0][false_flag] = false.into();
    app.mock_gbfs_stations(&feeds).await;
    get_availability(&get_stations(&app).await[0])
}

/// Caches ten stations, then `interval_s` later the city lists only four.
async fn start_with_truncated_list(interval_s: i64) -> TestApp {
    let app = TestApp::start_without_network().await;
    app.mock_city_stations(&BikeFeeds::new(10, &app.clock))
        .await;
    app.get_json(URI).await;
    app.clock.advance_seconds(interval_s);
    app.mock_city_stations(&BikeFeeds::new(4, &app.clock)).await;
    app
}

#[tokio::test]
async fn city_row_becomes_a_station() {
    let expected = json!({
        "id": "101", "postNumber": 1, "name": "Pza. España", "lat": 41.6514, "lon": -0.8816,
        "bikes": 5, "docks": 4, "status": "active", "isRenting": true, "isReturning": true,
        "updatedAt": START_TIME,
    });
    assert_eq!(get_city_stations(json!({})).await[0], expected);
}

#[tokio::test]
async fn title_gives_the_post_number_and_a_tidy_name() {
    for title in [
        "193-Parq. La Paz",
        "193- Parq.La Paz ",
        " 193 - PARQ.  LA PAZ",
    ] {
        let station = &get_city_stations(json!({"title": title})).await[1];
        assert_eq!(
            json!([station["postNumber"], station["name"]]),
            json!([193, "Parq. La Paz"])
        );
    }
}

#[tokio::test]
async fn station_in_maintenance_or_without_counts_is_out_of_service() {
    for fields in [
        json!({"estado": "MAINTENANCE"}),
        json!({"bicisDisponibles": null, "anclajesDisponibles": null}),
    ] {
        let stations = get_city_stations(fields).await;
        assert_eq!(
            get_availability(&stations[0]),
            json!(["out_of_service", false, false])
        );
    }
}

#[tokio::test]
async fn bad_row_does_not_fail_the_list() {
    for fields in [
        json!({"geometry": {"coordinates": [676_000.0, 4_613_000.0]}}),
        json!({"bicisDisponibles": -1}),
        json!({"title": "Taller"}),
        json!({"lastUpdated": "ayer"}),
    ] {
        assert_eq!(get_city_stations(fields).await.len(), 1);
    }
}

#[tokio::test]
async fn station_that_is_not_renting_still_accepts_returns() {
    assert_eq!(
        get_gbfs_availability("is_renting").await,
        json!(["active", false, true])
    );
}

#[tokio::test]
async fn station_that_is_not_installed_is_out_of_service() {
    assert_eq!(
        get_gbfs_availability("is_installed").await,
        json!(["out_of_service", false, false])
    );
}

#[tokio::test]
async fn every_page_is_read() {
    let app = TestApp::start_without_network().await;
    let rows = BikeFeeds::new(3, &app.clock).city["result"].take();
    for (start, page_rows) in [("0", json!([rows[0], rows[1]])), ("2", json!([rows[2]]))] {
        let page = json!({"totalCount": 3, "result": page_rows});
        Mock::given(path(BIKE_LIST_PATH))
            .and(query_param("start", start))
            .respond_with(ResponseTemplate::new(200).set_body_json(page))
            .mount(&app.upstream)
            .await;
    }
    assert_eq!(get_stations(&app).await.len(), 3);
}

#[tokio::test]
async fn gbfs_is_not_requested_again_while_the_city_lists_every_station() {
    let app = TestApp::start_without_network().await;
    app.mock_city_stations(&BikeFeeds::new(2, &app.clock)).await;
    app.mock_gbfs_stations(&BikeFeeds::new(2, &app.clock)).await;
    for _ in 0..2 {
        assert_eq!(get_stations(&app).await[0]["bikes"], 5);
        app.clock.advance_seconds(30);
    }
    assert_eq!(app.count_upstream_requests(GBFS_STATUS_PATH).await, 1);
}

#[tokio::test]
async fn truncated_first_list_falls_back_to_gbfs() {
    let app = TestApp::start_without_network().await;
    app.mock_city_stations(&BikeFeeds::new(4, &app.clock)).await;
    app.mock_gbfs_stations(&BikeFeeds::new(10, &app.clock))
        .await;
    assert_eq!(get_stations(&app).await.len(), 10);
}

#[tokio::test]
async fn list_of_mostly_frozen_or_inactive_stations_falls_back_to_gbfs() {
    for (field, value) in [
        ("lastUpdated", "2027-01-12T08:00:00"),
        ("estado", "UNKNOWN"),
    ] {
        let app = start_with_truncated_list(60).await;
        let mut feeds = BikeFeeds::new(10, &app.clock);
        for index in 1..10 {
            feeds.city["result"][index][field] = value.into();
        }
        app.mock_city_stations(&feeds).await;
        app.mock_gbfs_stations(&feeds).await;
        assert_eq!(get_stations(&app).await[9]["bikes"], 7);
    }
}

#[tokio::test]
async fn list_is_limited_to_2000_stations() {
    let app = TestApp::start_without_network().await;
    app.mock_city_stations(&BikeFeeds::new(2001, &app.clock))
        .await;
    assert_eq!(get_stations(&app).await.len(), 2000);
}

#[tokio::test]
async fn truncated_list_falls_back_to_gbfs() {
    let app = start_with_truncated_list(60).await;
    app.mock_gbfs_stations(&BikeFeeds::new(10, &app.clock))
        .await;
    assert_eq!(get_stations(&app).await[9]["bikes"], 7);
}

#[tokio::test]
async fn omitted_station_keeps_its_last_report() {
    let stations = get_stations(&start_with_truncated_list(60).await).await;
    assert_eq!(stations[3]["updatedAt"], "2027-01-15T07:01:00Z");
    assert_eq!(stations[9]["updatedAt"], START_TIME);
}

#[tokio::test]
async fn station_omitted_for_over_a_day_is_removed() {
    let app = start_with_truncated_list(24 * 3600 + 1).await;
    assert_eq!(get_stations(&app).await.len(), 4);
}

#[tokio::test]
async fn walk_to_a_station_loads_the_list_once() {
    let app = TestApp::start_without_network().await;
    app.mock_city_stations(&BikeFeeds::new(1, &app.clock)).await;
    for _ in 0..2 {
        let walk = app
            .get_json("/walk?fromLat=41.6464&fromLon=-0.8816&toStop=101&mode=bike")
            .await;
        assert_eq!(walk["distance_m"], 556);
        app.clock.advance_seconds(3600);
    }
    assert_eq!(app.count_upstream_requests(BIKE_LIST_PATH).await, 1);
}
