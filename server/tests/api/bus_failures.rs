use std::sync::Arc;

use serde_json::json;
use tokio::task::JoinSet;
use wiremock::matchers::path;
use wiremock::{Mock, ResponseTemplate};

use crate::support::{
    GtfsBuilder, PoleRow, START_TIME, TestApp, build_hanging_response, get_pole_path,
};

const URI: &str = "/bus/estimates?poleId=11";
const LINE_21: PoleRow = ["21", "SIGLO XXI,", "5 minutos.", "15 minutos."];

fn get_uri(pole_id: impl std::fmt::Display) -> String {
    format!("/bus/estimates?poleId={pole_id}")
}

/// Adds poles 1 to 8. Line `5n` runs from pole `n` through pole 11 to pole 688.
async fn start_with_feeder_lines() -> TestApp {
    let gtfs = (1..=8).fold(GtfsBuilder::new(), |gtfs, number| {
        let id = format!("x{number}");
        gtfs.edit_file("stops.txt", |text| {
            format!("{text}{id},PA{number},Coso,,41.65,-0.88\n")
        })
        .edit_file("routes.txt", |text| {
            format!("{text}{id},5{number},,,704,\n")
        })
        .add_trip(&id, 0, "Siglo Xxi", &[&id, "p2", "p3"])
    });
    TestApp::start_with_gtfs(gtfs).await
}

async fn request_poles(app: &TestApp, numbers: impl Iterator<Item = u32>) {
    for number in numbers {
        app.get(&get_uri(number)).await;
    }
}

#[tokio::test]
async fn two_hundred_concurrent_riders_share_one_upstream_request() {
    let app = Arc::new(TestApp::start().await);
    app.mock_pole("11", &[LINE_21]).await;
    let requests = (0..200)
        .map(|_| app.clone())
        .map(|app| async move { app.get_json(URI).await });
    requests.collect::<JoinSet<_>>().join_all().await;
    assert_eq!(app.count_pole_requests("11").await, 1);
}

#[tokio::test]
async fn intermittent_failure_is_retried() {
    let app = TestApp::start().await;
    app.mock_pole("11", &[LINE_21]).await;
    Mock::given(path(get_pole_path("11")))
        .respond_with(ResponseTemplate::new(400))
        .up_to_n_times(1)
        .with_priority(1)
        .mount(&app.upstream)
        .await;
    assert_eq!(app.get_json(URI).await["estimates"][0]["source"], "live");
}

#[tokio::test]
async fn failure_of_a_pole_is_cached() {
    let app = TestApp::start().await;
    app.get(URI).await.assert_error(502, "source_unavailable");
    app.clock.advance_seconds(14);
    app.get(URI).await.assert_error(502, "source_unavailable");
    assert_eq!(app.count_pole_requests("11").await, 2);
}

#[tokio::test]
async fn failing_pole_is_projected_from_the_preceding_pole() {
    let app = TestApp::start().await;
    app.mock_pole("10", &[LINE_21]).await;
    let expected = json!([{
        "poleId": "11", "lineId": "21", "dir": 0, "destination": "Siglo XXI",
        "minutes": [7, 17], "etas": ["2027-01-15T07:07:00Z", "2027-01-15T07:17:00Z"],
        "source": "projected", "fetchedAt": START_TIME,
    }]);
    assert_eq!(app.get_json(URI).await["estimates"], expected);
}

#[tokio::test]
async fn projection_omits_buses_that_cannot_be_boarded_at_the_pole() {
    let app = TestApp::start().await;
    let rows = [
        // The other direction, a line that ends at pole 11, and a short working to pole 10.
        ["21", "PASEO DE LA RIBERA,", "1 minutos.", ""],
        ["C1", "COMPLEJO,", "1 minutos.", ""],
        ["CI3", "Paseo de la Ribera n. 2", "1 minutos.", ""],
    ];
    app.mock_pole("10", &rows).await;
    app.get(URI).await.assert_error(502, "source_unavailable");
}

#[tokio::test]
async fn projection_makes_at_most_two_extra_requests() {
    let app = start_with_feeder_lines().await;
    app.upstream.reset().await;
    app.get(URI).await;
    let request_count = app.upstream.received_requests().await.unwrap().len();
    assert_eq!(request_count - app.count_pole_requests("11").await, 2);
}

#[tokio::test]
async fn six_failing_poles_suspend_the_requests() {
    let app = start_with_feeder_lines().await;
    request_poles(&app, 1..=7).await;
    assert_eq!(app.count_pole_requests("6").await, 2);
    assert_eq!(app.count_pole_requests("7").await, 0);
}

#[tokio::test]
async fn failing_poles_are_no_outage_while_another_answers() {
    let app = start_with_feeder_lines().await;
    app.mock_pole("4", &[]).await;
    request_poles(&app, 1..=8).await;
    assert_eq!(app.count_pole_requests("8").await, 2);
    assert_eq!(app.get_json("/health").await["sources"][2]["state"], "ok");
}

#[tokio::test]
async fn outage_is_probed_by_one_pole_in_each_interval() {
    let app = start_with_feeder_lines().await;
    request_poles(&app, 1..=6).await;
    app.clock.advance_seconds(15);
    request_poles(&app, 7..=8).await;
    assert_eq!(app.count_pole_requests("7").await, 2);
    assert_eq!(app.count_pole_requests("8").await, 0);
}

#[tokio::test]
async fn successful_probe_resumes_the_requests() {
    let app = start_with_feeder_lines().await;
    request_poles(&app, 1..=6).await;
    app.clock.advance_seconds(15);
    for pole_id in ["7", "8"] {
        app.mock_pole(pole_id, &[]).await;
        assert_eq!(app.get(&get_uri(pole_id)).await.status, 200);
    }
}

#[tokio::test]
async fn cached_estimates_are_served_while_every_slot_is_in_use() {
    let app = Arc::new(start_with_feeder_lines().await);
    app.mock_pole("11", &[LINE_21]).await;
    let expected = app.get_json(URI).await;
    app.clock.advance_seconds(40);
    for pole_id in ["1", "2", "3", "4"] {
        let path = get_pole_path(pole_id);
        app.mock_upstream(&path, build_hanging_response()).await;
        let rider = app.clone();
        tokio::spawn(async move { rider.get(&get_uri(pole_id)).await });
        app.wait_for_upstream_request(&path).await;
    }
    assert_eq!(app.get_json(URI).await, expected);
    assert_eq!(app.count_pole_requests("11").await, 1);
}
