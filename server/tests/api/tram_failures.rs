use serde_json::json;

use crate::support::{TRAM_LIST_PATH, TestApp, TramFeedBuilder};

const URI: &str = "/tram/arrivals?stopId=1301";

fn build_valid_feed() -> TramFeedBuilder {
    TramFeedBuilder::new().set_arrivals("1301", &[("MAGO DE OZ", 6)])
}

#[tokio::test]
async fn truncated_list_without_arrivals_is_a_failure() {
    let app = TestApp::start().await;
    app.mock_tram_feed(TramFeedBuilder::new().truncate_rows(2))
        .await;
    app.get(URI).await.assert_error(502, "source_unavailable");
}

#[tokio::test]
async fn direction_without_valid_rows_is_a_failure() {
    for (field, value) in [
        ("lastUpdated", json!("2027-01-15T07:50:00")),
        (
            "destinos",
            json!([{"destino": "AVENIDA ACADEMIA", "minutos": -1}]),
        ),
    ] {
        let app = TestApp::start().await;
        let feed = ["502", "1002", "1302"]
            .iter()
            .fold(build_valid_feed(), |feed, id| {
                feed.set_field(id, field, value.clone())
            });
        app.mock_tram_feed(feed).await;
        app.get(URI).await.assert_error(502, "source_unavailable");
    }
}

#[tokio::test]
async fn feed_is_fresh_for_exactly_three_minutes() {
    for (age_s, expected_status) in [(180, 200), (181, 502)] {
        let app = TestApp::start().await;
        app.mock_tram_feed(build_valid_feed()).await;
        app.clock.advance_seconds(age_s);
        assert_eq!(app.get(URI).await.status, expected_status);
    }
}

#[tokio::test]
async fn one_upstream_request_serves_every_stop() {
    let app = TestApp::start().await;
    app.mock_tram_feed(build_valid_feed()).await;
    tokio::join!(
        app.get_json(URI),
        app.get_json("/tram/arrivals?stopId=101"),
        app.get_json("/tram/arrivals")
    );
    assert_eq!(app.count_upstream_requests(TRAM_LIST_PATH).await, 1);
}

#[tokio::test]
async fn unknown_stop_causes_no_upstream_request() {
    let app = TestApp::start().await;
    app.get("/tram/arrivals?stopId=9999")
        .await
        .assert_error(404, "unknown_id");
    assert_eq!(app.count_upstream_requests(TRAM_LIST_PATH).await, 0);
}
