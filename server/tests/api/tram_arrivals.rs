use serde_json::{Value, json};

use crate::support::{START_TIME, TestApp, TramFeedBuilder};

const SOUTH: &str = "MAGO DE OZ";
const NORTH: &str = "AVENIDA ACADEMIA";

async fn get_response(feed: TramFeedBuilder, query: &str) -> Value {
    let app = TestApp::start().await;
    app.mock_tram_feed(feed).await;
    app.get_json(&format!("/tram/arrivals?{query}")).await
}

/// Describes each arrival as its UTC clock time and the value of `field`.
async fn describe_arrivals(feed: TramFeedBuilder, query: &str, field: &str) -> Vec<String> {
    let response = get_response(feed, query).await;
    let descriptions = response["arrivals"]
        .as_array()
        .unwrap()
        .iter()
        .map(|arrival| {
            format!(
                "{} {}",
                &arrival["eta"].as_str().unwrap()[11..16],
                arrival[field]
            )
            .replace('"', "")
        });
    descriptions.collect()
}

#[tokio::test]
async fn eta_counts_from_the_update_time_of_the_feed() {
    let feed = TramFeedBuilder::new()
        .set_last_updated("2027-01-15T07:58:30")
        .set_arrivals("1302", &[(NORTH, 6)]);
    let expected = json!({
        "fetchedAt": START_TIME,
        "hasSourceError": false,
        "arrivals": [{
            "stopId": "1301", "direction": "B", "destination": "Avenida de la Academia",
            "eta": "2027-01-15T07:04:30Z", "units": 1, "fetchedAt": START_TIME, "source": "live",
        }],
        "notices": [],
    });
    assert_eq!(get_response(feed, "stopId=1301").await, expected);
}

#[tokio::test]
async fn both_directions_are_ordered_by_eta() {
    let feed = TramFeedBuilder::new()
        .set_arrivals("1301", &[(SOUTH, 7), (SOUTH, 2)])
        .set_arrivals("1302", &[(NORTH, 4)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "direction").await,
        ["07:02 A", "07:04 B", "07:07 A"]
    );
}

#[tokio::test]
async fn tram_of_an_earlier_platform_is_projected_after_the_live_ones() {
    let feed = TramFeedBuilder::new()
        .set_arrivals("1001", &[(SOUTH, 4), (SOUTH, 9)])
        .set_arrivals("1301", &[(SOUTH, 1), (SOUTH, 6)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "source").await,
        ["07:01 live", "07:06 live", "07:11 projected"]
    );
}

#[tokio::test]
async fn projection_ends_thirty_minutes_ahead() {
    let feed = TramFeedBuilder::new().set_arrivals("1001", &[(SOUTH, 28), (SOUTH, 29)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "source").await,
        ["07:30 projected"]
    );
}

#[tokio::test]
async fn live_arrival_beyond_thirty_minutes_is_listed() {
    let feed = TramFeedBuilder::new().set_arrivals("1301", &[(SOUTH, 40)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "source").await,
        ["07:40 live"]
    );
}

#[tokio::test]
async fn double_unit_is_recognised_in_any_spelling() {
    let feed = TramFeedBuilder::new().set_arrivals(
        "1301",
        &[
            ("MAGO DE OZ - Tranvia doble", 1),
            ("Mago de Oz - TRANVÍA DOBLE", 6),
        ],
    );
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "units").await,
        ["07:01 2", "07:06 2"]
    );
}

#[tokio::test]
async fn double_unit_suffix_is_not_part_of_the_destination() {
    let feed = TramFeedBuilder::new().set_arrivals("1301", &[("MAGO DE OZ - Tranvia doble", 1)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "destination").await,
        ["07:01 Mago de Oz"]
    );
}

#[tokio::test]
async fn projected_double_unit_keeps_its_units() {
    let feed = TramFeedBuilder::new()
        .set_arrivals("1001", &[(SOUTH, 1), ("MAGO DE OZ - Tranvia doble", 6)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "units").await,
        ["07:03 1", "07:08 2"]
    );
}

fn build_short_working_feed() -> TramFeedBuilder {
    TramFeedBuilder::new().set_arrivals("501", &[("PLAZA ESPANA", 1), (SOUTH, 6)])
}

#[tokio::test]
async fn short_working_is_projected_with_its_destination() {
    let arrivals =
        describe_arrivals(build_short_working_feed(), "stopId=1001", "destination").await;
    assert_eq!(arrivals, ["07:03 Plaza España", "07:08 Mago de Oz"]);
}

#[tokio::test]
async fn short_working_is_not_projected_past_its_destination() {
    let arrivals =
        describe_arrivals(build_short_working_feed(), "stopId=1401", "destination").await;
    assert_eq!(arrivals, ["07:12 Mago de Oz"]);
}

#[tokio::test]
async fn unknown_destination_keeps_its_text() {
    let feed = TramFeedBuilder::new().set_arrivals("1301", &[("COCHERAS DE VALDESPARTERA", 3)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "destination").await,
        ["07:03 Cocheras de Valdespartera"]
    );
}

#[tokio::test]
async fn tram_that_ends_its_trip_at_the_stop_is_not_listed() {
    let feed = TramFeedBuilder::new()
        .set_arrivals("2501", &[(SOUTH, 2)])
        .set_arrivals("2502", &[(SOUTH, 2), (NORTH, 7)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=2501", "destination").await,
        ["07:07 Avenida de la Academia"]
    );
}

#[tokio::test]
async fn sentinel_minutes_are_ignored() {
    let feed =
        TramFeedBuilder::new().set_arrivals("1301", &[(SOUTH, -1), (SOUTH, i64::MAX), (SOUTH, 5)]);
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "source").await,
        ["07:05 live"]
    );
}

#[tokio::test]
async fn malformed_platform_is_projected_from_the_previous_one() {
    let feed = TramFeedBuilder::new()
        .set_arrivals("1001", &[(SOUTH, 3)])
        .set_field("1301", "destinos", json!("error"));
    assert_eq!(
        describe_arrivals(feed, "stopId=1301", "source").await,
        ["07:05 projected"]
    );
}

#[tokio::test]
async fn frozen_platform_is_ignored() {
    let feed = TramFeedBuilder::new()
        .set_arrivals("1301", &[(SOUTH, 3)])
        .set_field("1301", "lastUpdated", json!("2027-01-14T08:00:00"));
    assert_eq!(
        get_response(feed, "stopId=1301").await["arrivals"],
        json!([])
    );
}

#[tokio::test]
async fn fresh_feed_without_trams_is_not_an_error() {
    let response = get_response(TramFeedBuilder::new(), "stopId=1301").await;
    assert_eq!(
        (&response["arrivals"], &response["hasSourceError"]),
        (&json!([]), &json!(false))
    );
}

#[tokio::test]
async fn notice_on_both_platforms_is_listed_once() {
    let feed = TramFeedBuilder::new()
        .set_field("1301", "mensajes", json!([".HUELGA  DE 8 A 10 H.", " "]))
        .set_field("1302", "mensajes", json!(["HUELGA DE 8 A 10 H."]));
    assert_eq!(
        get_response(feed, "stopId=1301").await["notices"],
        json!(["HUELGA DE 8 A 10 H."])
    );
}

#[tokio::test]
async fn overview_lists_the_next_arrival_per_direction_at_every_stop() {
    let feed = TramFeedBuilder::new()
        .set_arrivals("1301", &[(SOUTH, 1), (SOUTH, 6)])
        .set_arrivals("502", &[(NORTH, 2), (NORTH, 8)]);
    assert_eq!(
        describe_arrivals(feed, "", "stopId").await,
        ["07:01 1301", "07:02 501", "07:03 1401"]
    );
}

#[tokio::test]
async fn overview_skips_a_tram_that_has_departed() {
    let feed = TramFeedBuilder::new()
        .set_last_updated("2027-01-15T07:58:00")
        .set_arrivals("1401", &[(SOUTH, 0), (SOUTH, 5)]);
    assert_eq!(describe_arrivals(feed, "", "stopId").await, ["07:03 1401"]);
}

#[tokio::test]
async fn notice_that_names_the_phone_line_is_kept() {
    let notice = "HUELGA. INFORMACION EN EL TELEFONO ATENCION AL CLIENTE";
    let app = TestApp::start().await;
    let feed = TramFeedBuilder::new().set_field("1301", "mensajes", [notice].into());
    app.mock_tram_feed(feed).await;
    let body = app.get_json("/tram/arrivals?stopId=1301").await;
    assert_eq!(body["notices"][0], notice);
}
