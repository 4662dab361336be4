use std::io::read_to_string;

use axum::body::Body;
use axum::http::Request;
use flate2::read::GzDecoder;

use crate::support::TestApp;

const ORIGIN: &str = "http://127.0.0.1:8081";

#[tokio::test]
async fn unknown_route_has_the_error_shape() {
    TestApp::start()
        .await
        .get("/missing")
        .await
        .assert_error(404, "route_not_found");
}

#[tokio::test]
async fn unsupported_method_has_the_error_shape() {
    let app = TestApp::start().await;
    for uri in ["/tram/arrivals", "/walk"] {
        let request = Request::put(uri).body(Body::empty()).unwrap();
        app.send(request)
            .await
            .assert_error(405, "method_not_allowed");
    }
}

#[tokio::test]
async fn gzip_body_decodes_to_the_identity_body() {
    let app = TestApp::start().await;
    // The two timetables are compressed one after the other on this thread.
    for uri in [
        "/static/network",
        "/timetable?mode=bus&stopId=10",
        "/timetable?mode=bus&stopId=11",
    ] {
        let response = app
            .get_with_headers(uri, &[("accept-encoding", "br, GZIP;q=0.8")])
            .await;
        assert_eq!(response.get_header("content-encoding"), Some("gzip"));
        assert_eq!(
            read_to_string(GzDecoder::new(&*response.body)).unwrap(),
            app.get(uri).await.body
        );
    }
}

#[tokio::test]
async fn gzip_with_zero_quality_is_not_used() {
    let app = TestApp::start().await;
    let response = app
        .get_with_headers("/static/network", &[("accept-encoding", "gzip; q=0")])
        .await;
    assert_eq!(response.get_header("content-encoding"), None);
}

#[tokio::test]
async fn matching_etag_answers_not_modified() {
    let app = TestApp::start().await;
    let first_response = app.get("/static/network").await;
    let etags = format!("\"other\", {}", first_response.get_header("etag").unwrap());
    let response = app
        .get_with_headers("/static/network", &[("if-none-match", &etags)])
        .await;
    assert_eq!((response.status, response.body.len()), (304, 0));
}

#[tokio::test]
async fn outdated_etag_answers_with_the_body() {
    let app = TestApp::start().await;
    let response = app
        .get_with_headers("/static/network", &[("if-none-match", "W/\"other\"")])
        .await;
    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn cached_read_is_reusable_only_by_shared_caches() {
    let response = TestApp::start().await.get("/static/network").await;
    assert_eq!(
        response.get_header("cache-control"),
        Some("max-age=0, s-maxage=300")
    );
    assert_eq!(response.get_header("vary"), Some("accept-encoding"));
}

#[tokio::test]
async fn cors_is_off_by_default() {
    let response = TestApp::start()
        .await
        .get_with_headers("/health", &[("origin", ORIGIN)])
        .await;
    assert_eq!(response.get_header("access-control-allow-origin"), None);
}

#[tokio::test]
async fn allowed_origin_can_read_the_clock_headers_of_every_response() {
    let app = TestApp::start_with_flags(&[&format!("--allowed-origins={ORIGIN}")]).await;
    for (uri, expected_status) in [
        ("/health", 200),
        ("/static/network", 304),
        ("/missing", 404),
        ("/tram/arrivals", 502),
    ] {
        let response = app
            .get_with_headers(uri, &[("origin", ORIGIN), ("if-none-match", "*")])
            .await;
        assert_eq!(response.status, expected_status);
        assert_eq!(
            response.get_header("access-control-allow-origin"),
            Some(ORIGIN)
        );
        assert!(
            response
                .get_header("access-control-expose-headers")
                .unwrap()
                .contains("date,age,etag")
        );
    }
}

#[tokio::test]
async fn other_origin_is_not_allowed() {
    let app = TestApp::start_with_flags(&[&format!("--allowed-origins={ORIGIN}")]).await;
    let response = app
        .get_with_headers("/health", &[("origin", "http://127.0.0.1:8082")])
        .await;
    assert_eq!(response.get_header("access-control-allow-origin"), None);
}
