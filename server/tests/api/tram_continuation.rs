//! The test clock starts at 08:00.

use crate::support::{GtfsBuilder, TestApp, TramFeedBuilder};

const SOUTHBOUND_IDS: [&str; 6] = ["0101", "0501", "1001", "1301", "1401", "2501"];

/// Returns the minute of the hour of each projected tram at `stop_id`. Southbound service runs
/// from 05:00 to `last_departure`, and the origin lists trams in `origin_minutes`.
async fn list_projected_minutes(
    last_departure: &str,
    origin_minutes: &[i64],
    stop_id: &str,
) -> Vec<u32> {
    list_projected_minutes_to("MAGO DE OZ", last_departure, origin_minutes, stop_id).await
}

async fn list_projected_minutes_to(
    destination: &str,
    last_departure: &str,
    origin_minutes: &[i64],
    stop_id: &str,
) -> Vec<u32> {
    let gtfs = GtfsBuilder::new()
        .edit_file("trips.txt", |text| {
            text.replace("tram,daily,1,", "tram,undefined,1,")
        })
        .set_schedule("daily", "05:00")
        .add_trip("tram", 0, "", &SOUTHBOUND_IDS)
        .set_schedule("daily", last_departure)
        .add_trip("tram", 0, "", &SOUTHBOUND_IDS);
    let app = TestApp::start_with_gtfs(gtfs).await;
    let arrivals: Vec<_> = origin_minutes
        .iter()
        .map(|minutes| (destination, *minutes))
        .collect();
    app.mock_tram_feed(TramFeedBuilder::new().set_arrivals("101", &arrivals))
        .await;

    let body = app
        .get_json(&format!("/tram/arrivals?stopId={stop_id}"))
        .await;
    let arrivals = body["arrivals"].as_array().unwrap().iter();
    arrivals
        .filter(|arrival| arrival["source"] == "projected")
        .map(|arrival| arrival["eta"].as_str().unwrap()[14..16].parse().unwrap())
        .collect()
}

#[tokio::test]
async fn headway_continues_to_the_horizon() {
    assert_eq!(
        list_projected_minutes("23:00", &[2, 9], "101").await,
        [16, 23, 30]
    );
}

#[tokio::test]
async fn continued_trams_follow_the_known_ones_down_the_line() {
    assert_eq!(
        list_projected_minutes("23:00", &[2, 9], "1001").await,
        [6, 13, 20, 27]
    );
}

#[tokio::test]
async fn nothing_is_projected_after_the_last_scheduled_tram() {
    assert_eq!(list_projected_minutes("08:22", &[2, 9], "101").await, [16]);
}

#[tokio::test]
async fn listed_trams_are_projected_outside_the_scheduled_service() {
    assert_eq!(
        list_projected_minutes("06:00", &[2, 9], "1001").await,
        [6, 13]
    );
}

#[tokio::test]
async fn single_or_bunched_trams_give_no_headway() {
    for origin_minutes in [&[2][..], &[2, 3]] {
        assert!(
            list_projected_minutes("23:00", origin_minutes, "101")
                .await
                .is_empty()
        );
    }
}

#[tokio::test]
async fn no_tram_continues_beyond_the_destination_of_all_the_known_ones() {
    let minutes = list_projected_minutes_to("LA CHIMENEA", "23:00", &[2, 9], "1301").await;
    assert!(minutes.is_empty(), "{minutes:?}");
}
