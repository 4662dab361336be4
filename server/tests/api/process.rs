//! Tests of the real binary.

use crate::support::{GtfsBuilder, ServerProcess, TestApp, build_server_command};

#[tokio::test]
async fn sigterm_causes_a_clean_exit() {
    let app = TestApp::start().await;
    let (status, _) = ServerProcess::spawn(&app, "info").await.terminate().await;
    assert!(status.success(), "{status}");
}

#[tokio::test]
async fn request_log_has_no_query_string_or_client_address() {
    let app = TestApp::start().await;
    let server = ServerProcess::spawn(&app, "info,tower_http=debug").await;
    let uri = "/walk?fromLat=41.647&fromLon=-0.882&toStop=1301";
    assert_eq!(server.get_status(uri).await, 200);
    let (_, log) = server.terminate().await;
    assert!(log.contains("route=\"/walk\""), "{log}");
    assert!(
        !log.contains("fromLat") && !log.contains("127.0.0.1"),
        "{log}"
    );
}

#[tokio::test]
async fn openapi_command_needs_no_configuration() {
    let output = build_server_command().arg("openapi").output().await;
    let document: serde_json::Value = serde_json::from_slice(&output.unwrap().stdout).unwrap();
    assert_eq!(document["info"]["title"], "Cierzo API");
}

/// Inverts the first byte of the checksum in the last entry of the central directory.
fn corrupt_checksum(mut archive: Vec<u8>) -> Vec<u8> {
    const CHECKSUM_OFFSET: usize = 16;
    let entry_index = archive.windows(4).rposition(|bytes| bytes == b"PK\x01\x02");
    archive[entry_index.unwrap() + CHECKSUM_OFFSET] ^= 0xff;
    archive
}

#[tokio::test]
async fn invalid_gtfs_file_is_logged_with_its_cause_and_not_used() {
    let archive = GtfsBuilder::new().build();
    let expanding_gtfs = GtfsBuilder::new().edit_file("routes.txt", |text| {
        text.to_owned() + &",\n".repeat(1 << 20)
    });
    for (content, expected_cause) in [
        (Vec::new(), "not a valid ZIP archive"),
        (
            archive[..archive.len() / 2].to_vec(),
            "not a valid ZIP archive",
        ),
        (corrupt_checksum(archive), "trips.txt: Invalid checksum"),
        (expanding_gtfs.build(), "routes.txt: more than 2000 rows"),
    ] {
        let app = TestApp::start().await;
        app.mock_gtfs(content).await;
        let mut server = ServerProcess::spawn(&app, "info").await;
        let message = server.wait_for_log("GTFS refresh failed").await;
        assert!(message.contains(expected_cause), "{message}");
        assert_eq!(server.get_status("/static/network").await, 200);
    }
}

#[tokio::test]
async fn first_start_during_an_outage_becomes_ready_when_the_source_recovers() {
    let app = TestApp::start_without_network().await;
    let mut server = ServerProcess::spawn(&app, "info").await;
    server.wait_for_log("GTFS refresh failed").await;
    assert_eq!(server.get_status("/health").await, 503);

    app.mock_gtfs(GtfsBuilder::new().build()).await;
    server.wait_for_log("imported the network").await;
    assert_eq!(server.get_status("/health").await, 200);
}
