use serde_json::json;
use wiremock::ResponseTemplate;

use crate::support::{TRAM_LIST_PATH, TestApp, TramFeedBuilder};

const URI: &str = "/tram/arrivals?stopId=1301";

fn build_valid_feed() -> TramFeedBuilder {
    TramFeedBuilder::new().set_arrivals("1301", &[("MAGO DE OZ", 6)])
}

fn list_failures() -> Vec<(&'static str, ResponseTemplate)> {
    let respond = ResponseTemplate::new;
    let error_body =
        json!({"status": 400, "mensaje": "java.net.SocketTimeoutException: Read timed out"});
    vec![
        ("HTTP 400", respond(400).set_body_json(&error_body)),
        ("HTTP 404", respond(404)),
        ("HTTP 500", respond(500)),
        ("status object", respond(200).set_body_json(&error_body)),
        (
            "error object",
            respond(200).set_body_json(json!({"error": "Parametros incorrectos"})),
        ),
        ("empty body", respond(200)),
        (
            "HTML",
            respond(200).set_body_string("<html>Mantenimiento</html>"),
        ),
        (
            "empty list",
            respond(200).set_body_json(json!({"totalCount": 0})),
        ),
        (
            "truncated list",
            TramFeedBuilder::new().truncate_rows(2).build(),
        ),
        (
            "frozen",
            build_valid_feed()
                .set_last_updated("2027-01-12T08:00:00")
                .build(),
        ),
        (
            "future",
            build_valid_feed()
                .set_last_updated("2027-01-15T09:00:00")
                .build(),
        ),
        (
            "oversized",
            build_valid_feed()
                .set_field("101", "title", "x".repeat(3_000_000).into())
                .build(),
        ),
    ]
}

#[tokio::test]
async fn failure_without_cached_data_is_a_bad_gateway() {
    let app = TestApp::start().await;
    for (name, failure) in list_failures() {
        app.clock.advance_seconds(5);
        app.mock_upstream(TRAM_LIST_PATH, failure).await;
        assert_eq!(
            app.get(URI).await.parse_json()["code"],
            "source_unavailable",
            "{name}"
        );
    }
    app.get(URI).await.assert_error(502, "source_unavailable");
}

#[tokio::test]
async fn failure_serves_the_last_data_with_its_original_time() {
    let app = TestApp::start().await;
    app.mock_tram_feed(build_valid_feed()).await;
    let mut expected = app.get_json(URI).await;
    expected["hasSourceError"] = true.into();
    app.clock.advance_seconds(20);
    for (name, failure) in list_failures() {
        app.clock.advance_seconds(5);
        app.mock_upstream(TRAM_LIST_PATH, failure).await;
        assert_eq!(app.get_json(URI).await, expected, "{name}");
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
async fn recovery_needs_no_restart() {
    let app = TestApp::start().await;
    app.get(URI).await.assert_error(502, "source_unavailable");
    app.mock_tram_feed(build_valid_feed()).await;
    app.clock.advance_seconds(5);
    assert_eq!(app.get_json(URI).await["hasSourceError"], false);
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
