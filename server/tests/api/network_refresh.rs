use std::time::Duration;

use crate::support::{GtfsBuilder, START_TIME, TestApp, TramFeedBuilder};

#[tokio::test]
async fn routes_are_unavailable_before_the_first_import() {
    let app = TestApp::start_without_network().await;
    for uri in [
        "/health",
        "/static/network",
        "/tram/arrivals",
        "/bus/estimates?poleId=11",
        "/timetable?mode=bus&stopId=11",
        "/walk?fromLat=41.65&fromLon=-0.88&toStop=1301",
    ] {
        app.get(uri).await.assert_error(503, "network_unavailable");
    }
}

#[tokio::test]
async fn unchanged_file_keeps_its_version() {
    let app = TestApp::start().await;
    let previous = app.get_json("/static/network").await;
    app.clock.advance_seconds(60);
    app.import_gtfs(GtfsBuilder::new().build()).await.unwrap();
    let current = app.get_json("/static/network").await;
    assert_eq!(current["version"], previous["version"]);
    assert_eq!(current["fetchedAt"], "2027-01-15T07:01:00Z");
}

#[tokio::test]
async fn changed_file_gets_a_new_version() {
    let app = TestApp::start().await;
    let previous = app.get_json("/static/network").await;
    let gtfs = GtfsBuilder::new().add_trip("unused", 0, "Cementerio", &["p1", "p4"]);
    app.import_gtfs(gtfs.build()).await.unwrap();
    assert_ne!(
        app.get_json("/static/network").await["version"],
        previous["version"]
    );
}

#[tokio::test]
async fn periodic_refresh_imports_each_new_file() {
    let app = TestApp::start().await;
    let interval = Duration::from_millis(10);
    tokio::spawn(app.state.network.clone().refresh_periodically(interval));
    for headsign in ["Cementerio", "Torrero"] {
        let previous = app.get_json("/static/network").await;
        let gtfs = GtfsBuilder::new().add_trip("unused", 0, headsign, &["p1", "p4"]);
        app.mock_gtfs(gtfs.build()).await;
        let wait_for_import = async {
            while app.get_json("/static/network").await == previous {
                tokio::time::sleep(interval).await;
            }
        };
        let result = tokio::time::timeout(Duration::from_mins(1), wait_for_import).await;
        assert!(result.is_ok(), "the file with {headsign} was not imported");
    }
}

#[tokio::test]
async fn invalid_download_leaves_the_network_in_service() {
    let app = TestApp::start().await;
    let expected = app.get_json("/static/network").await;
    app.import_gtfs(b"corrupt".to_vec()).await.unwrap_err();
    assert_eq!(app.get_json("/static/network").await, expected);
}

#[tokio::test]
async fn partial_download_replaces_neither_the_network_nor_the_stored_file() {
    let app = TestApp::start().await;
    let expected = app.get_json("/static/network").await;
    let gtfs = GtfsBuilder::new().edit_file("routes.txt", |text| text.replacen(",704,", ",2,", 3));
    let error = app.import_gtfs(gtfs.build()).await.unwrap_err();
    assert!(error.to_string().contains("1 bus lines"), "{error}");
    let app = app.restart(&[]).await;
    assert_eq!(app.get_json("/static/network").await, expected);
}

#[tokio::test]
async fn restart_during_an_outage_serves_the_last_valid_network() {
    let app = TestApp::start().await;
    let expected = app.get_json("/static/network").await;
    app.import_gtfs(b"corrupt".to_vec()).await.unwrap_err();
    let app = app.restart(&[]).await;
    assert_eq!(app.get_json("/static/network").await, expected);
}

#[tokio::test]
async fn health_reports_the_age_and_state_of_each_source() {
    let app = TestApp::start().await;
    app.clock.advance_seconds(90);
    app.import_gtfs(Vec::new()).await.unwrap_err();
    let expected = serde_json::json!([
        {"name": "gtfs", "state": "failing", "fetchedAt": START_TIME, "age_s": 90},
        {"name": "tram", "state": "idle", "fetchedAt": null, "age_s": null},
    ]);
    assert_eq!(
        app.get_json("/health").await["sources"].as_array().unwrap()[..2],
        expected.as_array().unwrap()[..]
    );
}

async fn assert_arrivals_are_served(app: &TestApp) {
    app.mock_tram_feed(TramFeedBuilder::new()).await;
    assert_eq!(
        app.get_json("/tram/arrivals").await["hasSourceError"],
        false
    );
}

#[tokio::test]
async fn read_only_database_serves_its_stored_network_and_arrivals() {
    let app = TestApp::start().await;
    let flag = format!("--database-url={}?mode=ro", app.state.config.database_url);
    assert_arrivals_are_served(&app.restart(&[&flag]).await).await;
}

#[tokio::test]
async fn database_that_cannot_be_opened_leaves_arrivals_working() {
    let directory = tempfile::tempdir().unwrap();
    let flag = format!(
        "--database-url=sqlite://{}/missing/test.db",
        directory.path().display()
    );
    assert_arrivals_are_served(&TestApp::start_with_flags(&[&flag]).await).await;
}

#[tokio::test]
async fn locked_database_leaves_arrivals_working() {
    let app = TestApp::start().await;
    let _transaction = app
        .state
        .database
        .begin_with("BEGIN EXCLUSIVE")
        .await
        .unwrap();
    assert_arrivals_are_served(&app).await;
}
