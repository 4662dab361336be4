use serde_json::json;
use uuid::Uuid;

use super::client::{THREAD_ID, build_message};
use crate::support::{TestApp, TestResponse};

const THREAD_LIMIT: usize = 10;
const OVERALL_LIMIT: usize = 200;

async fn add_messages(app: &TestApp, thread_id: Uuid, message_count: usize) {
    for _ in 0..message_count {
        app.add_message(thread_id, "hello").await;
    }
}

/// Returns the threads that were used.
async fn reach_overall_limit(app: &TestApp) -> [Uuid; OVERALL_LIMIT / THREAD_LIMIT] {
    let thread_ids = std::array::from_fn(|_| Uuid::new_v4());
    for thread_id in thread_ids {
        add_messages(app, thread_id, THREAD_LIMIT).await;
    }
    thread_ids
}

async fn start_at_thread_limit() -> TestApp {
    let app = TestApp::start_with_admin().await;
    add_messages(&app, THREAD_ID, THREAD_LIMIT).await;
    app
}

async fn post_next_message(app: &TestApp) -> TestResponse {
    app.post_message(&build_message(THREAD_ID, "next")).await
}

#[tokio::test]
async fn thread_limit_answers_429_with_the_remaining_time() {
    let app = start_at_thread_limit().await;
    app.clock.advance_seconds(599);
    let response = post_next_message(&app).await;
    response.assert_error(429, "rate_limited");
    assert_eq!(response.get_header("retry-after"), Some("1"));
}

#[tokio::test]
async fn thread_limit_ends_with_its_window() {
    let app = start_at_thread_limit().await;
    app.clock.advance_seconds(600);
    assert_eq!(post_next_message(&app).await.status, 201);
}

#[tokio::test]
async fn clock_that_went_backwards_does_not_extend_the_limit() {
    let app = start_at_thread_limit().await;
    app.clock.advance_seconds(-86_400);
    assert_eq!(post_next_message(&app).await.status, 201);
}

#[tokio::test]
async fn thread_limit_does_not_affect_another_thread() {
    let app = start_at_thread_limit().await;
    let message = build_message(Uuid::new_v4(), "other");
    assert_eq!(app.post_message(&message).await.status, 201);
}

#[tokio::test]
async fn thread_limit_does_not_affect_the_team() {
    let app = start_at_thread_limit().await;
    assert_eq!(
        app.post_reply(THREAD_ID, json!({"body": "hello"}))
            .await
            .status,
        201
    );
}

#[tokio::test]
async fn retries_do_not_consume_the_limit() {
    let app = TestApp::start().await;
    let message = build_message(THREAD_ID, "hello");
    for _ in 0..THREAD_LIMIT {
        app.post_message(&message).await;
    }
    assert_eq!(post_next_message(&app).await.status, 201);
}

#[tokio::test]
async fn retry_succeeds_at_the_limit() {
    let app = start_at_thread_limit().await;
    let stored = app.list_messages(THREAD_ID, None).await;
    assert_eq!(app.post_message(&stored[0]).await.status, 201);
}

#[tokio::test]
async fn overall_limit_answers_503_with_the_remaining_time() {
    let app = TestApp::start().await;
    reach_overall_limit(&app).await;
    app.clock.advance_seconds(100);
    let response = post_next_message(&app).await;
    response.assert_error(503, "overloaded");
    assert_eq!(response.get_header("retry-after"), Some("500"));
}

#[tokio::test]
async fn deletion_does_not_reset_the_overall_limit() {
    let app = TestApp::start().await;
    let thread_ids = reach_overall_limit(&app).await;
    app.delete_thread(thread_ids[0]).await;
    post_next_message(&app)
        .await
        .assert_error(503, "overloaded");
}
