//! Tests of the real binary.

use std::process::{ExitStatus, Stdio};

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::Command;

use crate::support::{STREET_FIXTURE_PATH, TestApp};

fn build_command() -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_cierzo-server"));
    command.env_clear().kill_on_drop(true);
    command
}

/// Starts the binary on a stored network, requests `uri`, sends SIGTERM and returns the exit
/// status and the log that follows the start.
async fn serve_one_request(uri: &str) -> (ExitStatus, String) {
    let app = TestApp::start().await;
    let config = &app.state.config;
    let mut child = build_command()
        .envs([
            ("LISTEN_ADDRESS", "127.0.0.1:0"),
            ("DATABASE_URL", &config.database_url),
            ("CITY_API_URL", config.city_api_url.as_str()),
            ("GBFS_URL", config.gbfs_url.as_str()),
            ("GTFS_URL", config.gtfs_url.as_str()),
            ("STREET_DATA_PATH", STREET_FIXTURE_PATH),
            ("RUST_LOG", "info,tower_http=debug"),
        ])
        .stdout(Stdio::piped())
        .spawn()
        .unwrap();

    let mut lines = BufReader::new(child.stdout.take().unwrap()).lines();
    let base_url = loop {
        let line = lines
            .next_line()
            .await
            .unwrap()
            .expect("the server exited before listening");
        if let Some((_, url)) = line.split_once("listening on ") {
            break url.to_owned();
        }
    };
    reqwest::get(format!("{base_url}{uri}"))
        .await
        .unwrap()
        .error_for_status()
        .unwrap();

    let kill_command = format!("kill -TERM {}", child.id().unwrap());
    Command::new("sh")
        .args(["-c", &kill_command])
        .status()
        .await
        .unwrap();
    let mut log = String::new();
    lines.into_inner().read_to_string(&mut log).await.unwrap();
    (child.wait().await.unwrap(), log)
}

#[tokio::test]
async fn sigterm_causes_a_clean_exit() {
    let (status, _) = serve_one_request("/health").await;
    assert!(status.success(), "{status}");
}

#[tokio::test]
async fn request_log_has_no_query_string_or_client_address() {
    let (_, log) = serve_one_request("/walk?fromLat=41.647&fromLon=-0.882&toStop=1301").await;
    assert!(log.contains("route=\"/walk\""), "{log}");
    assert!(
        !log.contains("fromLat") && !log.contains("127.0.0.1"),
        "{log}"
    );
}

#[tokio::test]
async fn openapi_command_needs_no_configuration() {
    let output = build_command().arg("openapi").output().await.unwrap();
    let document: serde_json::Value = serde_json::from_slice(&output.stdout).unwrap();
    assert_eq!(document["info"]["title"], "Cierzo API");
}
