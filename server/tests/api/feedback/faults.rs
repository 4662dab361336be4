//! A killed process, and a database that is locked or read-only.

use serde_json::Value;
use sqlx::{Connection, SqliteConnection};
use tokio::sync::mpsc;
use uuid::Uuid;

use super::client::{THREAD_ID, build_message};
use crate::support::{ServerProcess, TestApp, TramFeedBuilder};

/// Returns a connection that holds the write lock until it is closed.
async fn lock_database(app: &TestApp) -> SqliteConnection {
    let mut connection = SqliteConnection::connect(&app.state.config.database_url)
        .await
        .unwrap();
    sqlx::raw_sql("BEGIN IMMEDIATE")
        .execute(&mut connection)
        .await
        .unwrap();
    connection
}

/// Uses `mode=ro`, because file permissions do not restrict tests that run as root.
async fn start_read_only() -> TestApp {
    let app = TestApp::start().await;
    let flag = format!("--database-url={}?mode=ro", app.state.config.database_url);
    app.restart(&[&flag]).await
}

async fn assert_only_feedback_fails(app: &TestApp) {
    app.mock_tram_feed(TramFeedBuilder::new()).await;
    let message = build_message(THREAD_ID, "hello");
    let (response, arrivals) = tokio::join!(
        app.post_message(&message),
        app.get("/tram/arrivals?stopId=1301")
    );
    response.assert_error(503, "database_unavailable");
    assert_eq!(response.get_header("retry-after"), Some("30"));
    assert_eq!(arrivals.status, 200);
}

#[tokio::test]
async fn locked_database_fails_feedback_but_not_arrivals() {
    let app = TestApp::start().await;
    let _connection = lock_database(&app).await;
    assert_only_feedback_fails(&app).await;
}

#[tokio::test]
async fn read_only_database_fails_feedback_but_not_arrivals() {
    assert_only_feedback_fails(&start_read_only().await).await;
}

#[tokio::test]
async fn feedback_recovers_when_the_lock_is_released() {
    let app = TestApp::start().await;
    let connection = lock_database(&app).await;
    let message = build_message(THREAD_ID, "hello");
    assert_eq!(app.post_message(&message).await.status, 503);
    connection.close().await.unwrap();
    assert_eq!(app.post_message(&message).await.status, 201);
}

/// Posts until a request fails, and reports each acknowledged message.
async fn write_messages(
    base_url: String,
    acknowledgements: mpsc::UnboundedSender<Value>,
) -> reqwest::Result<()> {
    let client = reqwest::Client::new();
    loop {
        let message = build_message(Uuid::new_v4(), &"a".repeat(2000));
        let request = client.post(format!("{base_url}/feedback")).json(&message);
        request.send().await?.error_for_status()?;
        acknowledgements.send(message).unwrap();
    }
}

#[tokio::test(flavor = "multi_thread")]
async fn sigkill_during_writes_loses_no_acknowledged_message() {
    const MESSAGES_BEFORE_KILL: usize = 40;
    let app = TestApp::start().await;
    app.state.database.close().await;
    let mut server = ServerProcess::spawn(&app, "info").await;
    let (sender, mut receiver) = mpsc::unbounded_channel();
    for sender in vec![sender; 4] {
        tokio::spawn(write_messages(server.base_url.clone(), sender));
    }

    let mut acknowledged = Vec::new();
    while let Some(message) = receiver.recv().await {
        acknowledged.push(message);
        if acknowledged.len() == MESSAGES_BEFORE_KILL {
            server.kill().await;
        }
    }

    assert!(acknowledged.len() >= MESSAGES_BEFORE_KILL);
    let app = app.restart(&[]).await;
    for message in acknowledged {
        let thread_id = message["threadId"].as_str().unwrap().parse().unwrap();
        assert_eq!(app.list_bodies(thread_id).await, [message["body"].clone()]);
    }
}
