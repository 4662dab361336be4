use std::sync::Arc;

use serde_json::json;
use tokio::task::JoinSet;
use uuid::Uuid;

use super::client::{THREAD_ID, build_message};
use crate::support::TestApp;

#[tokio::test]
async fn posted_message_is_listed_with_its_context_and_the_server_time() {
    let app = TestApp::start().await;
    let mut message = build_message(THREAD_ID, "El poste 688 no existe");
    message["context"] = json!({"appVersion": "1.2.3", "stopId": "688", "mode": "bus"});
    let response = app.post_message(&message).await;

    message["from"] = json!("user");
    message["sentAt"] = json!("2027-01-15T07:00:00.000Z");
    assert_eq!(
        (response.status, response.parse_json()),
        (201, message.clone())
    );
    assert_eq!(app.list_messages(THREAD_ID, None).await, [message]);
}

#[tokio::test]
async fn retry_returns_the_stored_message() {
    let app = TestApp::start().await;
    let mut message = build_message(THREAD_ID, "first");
    let first = app.post_message(&message).await;
    app.clock.advance_seconds(60);
    message["body"] = json!("edited");

    let retry = app.post_message(&message).await;
    assert_eq!((retry.status, retry.body), (201, first.body));
}

#[tokio::test(flavor = "multi_thread")]
async fn concurrent_retries_store_one_message() {
    let app = Arc::new(TestApp::start().await);
    let message = build_message(THREAD_ID, "once");
    let requests: JoinSet<_> = (0..8)
        .map(|_| {
            let (app, message) = (app.clone(), message.clone());
            async move { app.post_message(&message).await.status }
        })
        .collect();
    assert_eq!(requests.join_all().await, [201; 8]);
    assert_eq!(app.list_bodies(THREAD_ID).await, ["once"]);
}

#[tokio::test]
async fn id_of_another_thread_is_refused_without_revealing_it() {
    let app = TestApp::start().await;
    let mut message = build_message(Uuid::new_v4(), "other");
    message["id"] = app.add_message(THREAD_ID, "private").await["id"].clone();

    let response = app.post_message(&message).await;
    assert_eq!(response.status, 409);
    assert_eq!(
        response.parse_json(),
        json!({"code": "id_conflict", "message": "id has already been used; generate a new one"})
    );
}

#[tokio::test]
async fn rider_cannot_post_as_the_team() {
    let app = TestApp::start().await;
    let mut message = build_message(THREAD_ID, "hello");
    message["from"] = json!("team");
    assert_eq!(
        app.post_message(&message).await.parse_json()["from"],
        "user"
    );
}

#[tokio::test]
async fn list_holds_only_the_requested_thread() {
    let app = TestApp::start().await;
    app.add_message(THREAD_ID, "mine").await;
    app.add_message(Uuid::new_v4(), "other").await;
    assert_eq!(app.list_bodies(THREAD_ID).await, ["mine"]);
}

#[tokio::test]
async fn list_requires_a_thread_id() {
    let app = TestApp::start().await;
    app.get("/feedback")
        .await
        .assert_error(400, "invalid_parameter");
}

#[tokio::test]
async fn list_is_never_cached() {
    let app = TestApp::start().await;
    let response = app.get(&format!("/feedback?threadId={THREAD_ID}")).await;
    assert_eq!(response.get_header("cache-control"), Some("no-store"));
}

#[tokio::test]
async fn since_returns_a_later_message_of_the_same_millisecond() {
    let app = TestApp::start().await;
    let first = app.add_message(THREAD_ID, "first").await;
    let second = app.add_message(THREAD_ID, "second").await;
    assert_eq!(app.list_messages(THREAD_ID, Some(&first)).await, [second]);
}

#[tokio::test]
async fn since_returns_a_message_stored_after_the_clock_went_backwards() {
    let app = TestApp::start().await;
    app.clock.advance_seconds(3600);
    let first = app.add_message(THREAD_ID, "first").await;
    // The restart resets the clock.
    let app = app.restart(&[]).await;
    let second = app.add_message(THREAD_ID, "second").await;
    assert_eq!(app.list_messages(THREAD_ID, Some(&first)).await, [second]);
}

#[tokio::test(flavor = "multi_thread")]
async fn polling_with_since_skips_nothing_during_concurrent_writes() {
    let app = Arc::new(TestApp::start_with_admin().await);
    let mut received = vec![app.add_message(THREAD_ID, "first").await];
    let mut writers = JoinSet::new();
    for _ in 0..3 {
        let app = app.clone();
        writers.spawn(async move {
            for _ in 0..10 {
                app.post_reply(THREAD_ID, json!({"body": "reply"})).await;
            }
        });
    }
    while !writers.is_empty() {
        writers.try_join_next();
        received.extend(app.list_messages(THREAD_ID, received.last()).await);
    }
    assert_eq!(received.len(), 31);
    assert_eq!(received, app.list_messages(THREAD_ID, None).await);
}

#[tokio::test]
async fn preflight_allows_post_and_delete_with_json() {
    let origin = "http://127.0.0.1:8081";
    let app = TestApp::start_with_flags(&[&format!("--allowed-origins={origin}")]).await;
    let headers = [
        ("origin", origin),
        ("access-control-request-method", "DELETE"),
    ];
    let response = app.send_text("OPTIONS", "/feedback", &headers, "").await;

    let get_allowed = |name| {
        response
            .get_header(&format!("access-control-allow-{name}"))
            .unwrap()
    };
    assert_eq!(get_allowed("origin"), origin);
    assert_eq!(get_allowed("methods"), "GET,POST,DELETE");
    assert!(get_allowed("headers").contains("content-type"));
}
