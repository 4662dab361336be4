//! Every live source against every form of failure.

use std::time::Duration;

use wiremock::ResponseTemplate;

use crate::support::LiveSource::{self, Bus, CityBike, Gbfs, Tram};
use crate::support::{
    BIKE_LIST_PATH, GTFS_PATH, GtfsBuilder, TestApp, TestClock, build_hanging_response,
    list_immediate_faults, list_stalling_faults,
};

const SOURCES: [LiveSource; 4] = [Tram, Bus, CityBike, Gbfs];
/// Longer than the TTL of every source.
const EXPIRY_S: i64 = 30;
/// Replaces the production timeout where a source stalls.
const SHORT_TIMEOUT: Duration = Duration::from_secs(3);
/// The API's limit, which a stalled request must not reach.
const RESPONSE_DEADLINE: Duration = Duration::from_secs(7);

/// Adds the failures that have an otherwise valid body.
async fn list_source_faults(source: LiveSource) -> Vec<(&'static str, ResponseTemplate)> {
    let build_body_at = |time| {
        let clock = TestClock::new();
        clock.set_time(time);
        source.build_body(&clock)
    };
    let mut oversized_body = source.build_body(&TestClock::new());
    oversized_body["padding"] = "x".repeat(3_000_000).into();
    let bodies = [
        ("oversized", oversized_body),
        ("frozen", build_body_at("2027-01-12T07:00:00Z")),
        ("future", build_body_at("2027-01-16T07:00:00Z")),
    ];
    let responses =
        bodies.map(|(name, body)| (name, ResponseTemplate::new(200).set_body_json(body)));
    responses
        .into_iter()
        .chain(list_immediate_faults().await)
        .collect()
}

/// Checks that each fault leaves the last data in service, and that the source then recovers.
async fn assert_faults_are_survived(
    app: &TestApp,
    source: LiveSource,
    faults: Vec<(&str, ResponseTemplate)>,
) {
    app.mock_valid_source(source).await;
    let mut expected = app.get_json(source.get_uri()).await;
    for (name, fault) in faults {
        app.clock.advance_seconds(EXPIRY_S);
        app.mock_upstream(&source.get_upstream_path(), fault).await;
        let response =
            tokio::time::timeout(RESPONSE_DEADLINE, app.get_json(source.get_uri())).await;
        expected["hasSourceError"] = true.into();
        assert_eq!(response.unwrap(), expected, "{source:?}, {name}");

        app.clock.advance_seconds(EXPIRY_S);
        app.mock_valid_source(source).await;
        expected = app.get_json(source.get_uri()).await;
        assert_eq!(
            expected["hasSourceError"], false,
            "{source:?}, after {name}"
        );
    }
}

#[tokio::test]
async fn failure_without_cached_data_is_a_bad_gateway() {
    for source in SOURCES {
        let app = TestApp::start().await;
        app.mock_valid_source(source).await;
        for (name, fault) in list_source_faults(source).await {
            app.clock.advance_seconds(EXPIRY_S);
            app.mock_upstream(&source.get_upstream_path(), fault).await;
            assert_eq!(
                app.get(source.get_uri()).await.status,
                502,
                "{source:?}, {name}"
            );
        }
    }
}

#[tokio::test]
async fn failure_serves_the_last_data_until_the_source_recovers() {
    for source in SOURCES {
        let app = TestApp::start().await;
        assert_faults_are_survived(&app, source, list_source_faults(source).await).await;
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn stalled_source_serves_the_last_data_before_the_deadline() {
    let mut tasks = tokio::task::JoinSet::new();
    for source in SOURCES {
        for fault in list_stalling_faults().await {
            let app = TestApp::start_with_upstream_timeout(SHORT_TIMEOUT).await;
            tasks.spawn(async move { assert_faults_are_survived(&app, source, vec![fault]).await });
        }
    }
    tasks.join_all().await;
}

#[tokio::test]
async fn other_modes_answer_while_one_source_hangs() {
    for hanging_source in [Tram, Bus, CityBike] {
        let app = TestApp::start().await;
        let path = hanging_source.get_upstream_path();
        app.mock_upstream(&path, build_hanging_response()).await;
        let read_other_modes = async {
            app.wait_for_upstream_request(&path).await;
            for source in [Tram, Bus, CityBike]
                .into_iter()
                .filter(|source| *source != hanging_source)
            {
                app.mock_valid_source(source).await;
                assert_eq!(
                    app.get_json(source.get_uri()).await["hasSourceError"],
                    false
                );
            }
        };
        tokio::select! {
            _ = app.get(hanging_source.get_uri()) => panic!("{hanging_source:?} delayed the other modes"),
            () = read_other_modes => {}
        }
    }
}

#[tokio::test]
async fn every_failure_of_the_city_bike_list_falls_back_to_gbfs() {
    let app = TestApp::start_with_upstream_timeout(SHORT_TIMEOUT).await;
    let faults = list_source_faults(CityBike).await;
    for (name, fault) in faults.into_iter().chain(list_stalling_faults().await) {
        app.clock.advance_seconds(EXPIRY_S);
        app.mock_valid_source(Gbfs).await;
        app.mock_upstream(BIKE_LIST_PATH, fault).await;
        let body = app.get_json("/bike/stations").await;
        assert_eq!(body["hasSourceError"], false, "{name}");
        assert_eq!(body["stations"][0]["bikes"], 7, "{name}");
    }
}

#[tokio::test]
async fn failed_gtfs_download_leaves_the_network_in_service() {
    let app = TestApp::start().await;
    let expected = app.get_json("/static/network").await;
    let oversized = ResponseTemplate::new(200).set_body_bytes(vec![0; 33 * 1024 * 1024]);
    for (name, fault) in list_immediate_faults()
        .await
        .into_iter()
        .chain([("oversized", oversized)])
    {
        app.mock_upstream(GTFS_PATH, fault).await;
        assert!(app.state.network.refresh().await.is_err(), "{name}");
        assert_eq!(app.get_json("/static/network").await, expected, "{name}");
    }
}

#[tokio::test]
async fn stalled_gtfs_download_times_out() {
    let app = TestApp::start_with_upstream_timeout(SHORT_TIMEOUT).await;
    for (name, fault) in list_stalling_faults().await {
        app.mock_upstream(GTFS_PATH, fault).await;
        let message = app.state.network.refresh().await.unwrap_err().to_string();
        assert!(
            message.starts_with("no complete response"),
            "{name}: {message}"
        );
    }
}

#[tokio::test]
async fn start_during_a_total_outage_serves_the_stored_network_and_timetable() {
    let app = TestApp::start().await.restart(&[]).await;
    app.state.network.refresh().await.unwrap_err();
    for source in SOURCES {
        app.get(source.get_uri())
            .await
            .assert_error(502, "source_unavailable");
    }
    app.get_json("/static/network").await;
    app.get_json("/timetable?mode=bus&stopId=11").await;
    let health = app.get_json("/health").await;
    for (index, name) in ["gtfs", "tram", "bus", "bike"].into_iter().enumerate() {
        assert_eq!(health["sources"][index]["name"], name);
        assert_eq!(health["sources"][index]["state"], "failing");
    }
}

#[tokio::test]
async fn first_start_during_a_total_outage_recovers_without_a_restart() {
    let app = TestApp::start_without_network().await;
    app.state.network.refresh().await.unwrap_err();
    for (source, expected_status) in [(Tram, 503), (Bus, 503), (CityBike, 502)] {
        assert_eq!(app.get(source.get_uri()).await.status, expected_status);
    }
    app.clock.advance_seconds(EXPIRY_S);
    app.import_gtfs(GtfsBuilder::new().build()).await.unwrap();
    for source in [Tram, Bus, CityBike] {
        app.mock_valid_source(source).await;
        assert_eq!(
            app.get_json(source.get_uri()).await["hasSourceError"],
            false
        );
    }
}
