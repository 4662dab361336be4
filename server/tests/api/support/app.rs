use std::path::PathBuf;
use std::sync::Arc;
use std::sync::atomic::{AtomicU8, Ordering};
use std::time::Duration;

use axum::Router;
use axum::body::Body;
use axum::http::Request;
use cierzo_server::config::Config;
use cierzo_server::routes::build_router;
use cierzo_server::state::{AppState, SharedState};
use clap::Parser;
use serde_json::Value;
use tempfile::TempDir;
use tower::ServiceExt;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::{GtfsBuilder, TestClock, TestResponse, TramFeedBuilder};

const STREET_FIXTURE_PATH: &str =
    concat!(env!("CARGO_MANIFEST_DIR"), "/tests/walk/fixture.osm.pbf");
pub const TRAM_LIST_PATH: &str = "/city/transporte-urbano/parada-tranvia.json";
pub const GTFS_PATH: &str = "/gtfs.zip";

/// The real router and state, with a temporary database and one mock server for every source.
pub struct TestApp {
    pub state: SharedState,
    pub clock: Arc<TestClock>,
    pub upstream: MockServer,
    router: Router,
    directory: TempDir,
    mock_priority: AtomicU8,
}

impl TestApp {
    /// Starts with the default synthetic network imported.
    pub async fn start() -> Self {
        Self::start_with_flags(&[]).await
    }

    /// Each of `flags` has the form `--name=value` and replaces the default of that setting.
    pub async fn start_with_flags(flags: &[&str]) -> Self {
        let app = Self::load(tempfile::tempdir().unwrap(), flags, None).await;
        app.import_gtfs(GtfsBuilder::new().build()).await.unwrap();
        app
    }

    /// `timeout` replaces the production timeouts of every source.
    pub async fn start_with_upstream_timeout(timeout: Duration) -> Self {
        let app = Self::load(tempfile::tempdir().unwrap(), &[], Some(timeout)).await;
        app.import_gtfs(GtfsBuilder::new().build()).await.unwrap();
        app
    }

    pub async fn start_with_gtfs(gtfs: GtfsBuilder) -> Self {
        let app = Self::start_without_network().await;
        app.import_gtfs(gtfs.build()).await.unwrap();
        app
    }

    pub async fn start_without_network() -> Self {
        Self::load(tempfile::tempdir().unwrap(), &[], None).await
    }

    /// Starts again on the same database, with every source answering 404.
    pub async fn restart(self, flags: &[&str]) -> Self {
        self.state.database.close().await;
        Self::load(self.directory, flags, None).await
    }

    async fn load(directory: TempDir, flags: &[&str], upstream_timeout: Option<Duration>) -> Self {
        let upstream = MockServer::builder().start().await;
        let upstream_url = upstream.uri();
        let defaults = [
            (
                "--database-url=",
                format!("sqlite://{}", get_database_path(&directory).display()),
            ),
            ("--city-api-url=", format!("{upstream_url}/city/")),
            ("--gbfs-url=", format!("{upstream_url}/gbfs/")),
            ("--gtfs-url=", format!("{upstream_url}{GTFS_PATH}")),
            ("--street-data-path=", STREET_FIXTURE_PATH.to_owned()),
            // Explicit, so that the developer's environment has no effect.
            ("--admin-token=", String::new()),
            ("--allowed-origins=", String::new()),
        ];
        let arguments = defaults.map(|(prefix, value)| {
            let flag = flags.iter().find(|flag| flag.starts_with(prefix));
            flag.map_or_else(|| format!("{prefix}{value}"), |flag| flag.to_string())
        });
        let mut config =
            Config::try_parse_from(["cierzo-server".to_owned()].into_iter().chain(arguments))
                .unwrap();
        if let Some(timeout) = upstream_timeout {
            config.upstream_timeout = timeout;
            config.gtfs_timeout = timeout;
        }

        let clock = TestClock::new();
        let state = AppState::load(config, clock.clone()).await.unwrap();
        Self {
            router: build_router(state.clone()),
            state,
            clock,
            upstream,
            directory,
            mock_priority: u8::MAX.into(),
        }
    }

    /// Replaces the response of the mock server at `upstream_path`.
    pub async fn mock_upstream(&self, upstream_path: &str, response: ResponseTemplate) {
        // wiremock prefers the lowest priority value.
        let priority = self.mock_priority.fetch_sub(1, Ordering::Relaxed);
        Mock::given(path(upstream_path))
            .respond_with(response)
            .with_priority(priority)
            .mount(&self.upstream)
            .await;
    }

    pub async fn mock_json(&self, upstream_path: &str, body: &Value) {
        self.mock_upstream(
            upstream_path,
            ResponseTemplate::new(200).set_body_json(body),
        )
        .await;
    }

    pub async fn mock_tram_feed(&self, feed: TramFeedBuilder) {
        self.mock_json(TRAM_LIST_PATH, &feed.build_body()).await;
    }

    pub async fn count_upstream_requests(&self, upstream_path: &str) -> usize {
        let requests = self.upstream.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.url.path() == upstream_path)
            .count()
    }

    pub async fn wait_for_upstream_request(&self, upstream_path: &str) {
        while self.count_upstream_requests(upstream_path).await == 0 {
            tokio::time::sleep(Duration::from_millis(5)).await;
        }
    }

    pub async fn mock_gtfs(&self, archive: Vec<u8>) {
        let response = ResponseTemplate::new(200).set_body_bytes(archive);
        self.mock_upstream(GTFS_PATH, response).await;
    }

    /// Publishes `archive` on the mock server and runs one network refresh.
    pub async fn import_gtfs(&self, archive: Vec<u8>) -> anyhow::Result<()> {
        self.mock_gtfs(archive).await;
        self.state.network.refresh().await
    }

    pub async fn send(&self, request: Request<Body>) -> TestResponse {
        TestResponse::read(self.router.clone().oneshot(request).await.unwrap()).await
    }

    pub async fn get(&self, uri: &str) -> TestResponse {
        self.get_with_headers(uri, &[]).await
    }

    pub async fn get_with_headers(&self, uri: &str, headers: &[(&str, &str)]) -> TestResponse {
        let builder = headers
            .iter()
            .fold(Request::get(uri), |builder, (name, value)| {
                builder.header(*name, *value)
            });
        self.send(builder.body(Body::empty()).unwrap()).await
    }

    /// Asserts status 200.
    pub async fn get_json(&self, uri: &str) -> Value {
        let response = self.get(uri).await;
        assert_eq!(response.status, 200, "{:?}", response.body);
        response.parse_json()
    }
}

fn get_database_path(directory: &TempDir) -> PathBuf {
    directory.path().join("test.db")
}
