use serde_json::{Value, json};
use uuid::Uuid;

use super::client::{AUTHORIZATION, JSON_TYPE, THREAD_ID};
use crate::support::TestApp;

async fn get_thread_page(app: &TestApp, page: u32) -> Value {
    let uri = format!("/admin/feedback/threads?page={page}");
    app.get_with_headers(&uri, &[AUTHORIZATION])
        .await
        .parse_json()
}

#[tokio::test]
async fn reply_reaches_the_rider_as_the_team() {
    let app = TestApp::start_with_admin().await;
    let message = app.add_message(THREAD_ID, "hello").await;
    let reply = app
        .post_reply(THREAD_ID, json!({"body": "Gracias"}))
        .await
        .parse_json();
    assert_eq!(
        (&reply["from"], &reply["context"]),
        (&json!("team"), &Value::Null)
    );
    assert_eq!(app.list_messages(THREAD_ID, Some(&message)).await, [reply]);
}

#[tokio::test]
async fn reply_with_an_id_is_idempotent() {
    let app = TestApp::start_with_admin().await;
    app.add_message(THREAD_ID, "hello").await;
    let reply = json!({"id": Uuid::new_v4(), "body": "reply"});
    app.post_reply(THREAD_ID, reply.clone()).await;
    app.post_reply(THREAD_ID, reply).await;
    assert_eq!(app.list_bodies(THREAD_ID).await, ["hello", "reply"]);
}

#[tokio::test]
async fn missing_or_wrong_token_is_unauthorized() {
    let app = TestApp::start_with_admin().await;
    let reply_uri = format!("/admin/feedback/threads/{THREAD_ID}/replies");
    for (method, uri) in [("GET", "/admin/feedback/threads"), ("POST", &reply_uri)] {
        for header in [
            JSON_TYPE,
            ("authorization", "Bearer "),
            ("authorization", "Bearer test-admin"),
            ("authorization", "Bearer test-admin-token2"),
        ] {
            let response = app.send_text(method, uri, &[header], "").await;
            response.assert_error(401, "unauthorized");
        }
    }
}

#[tokio::test]
async fn unanswered_threads_come_first() {
    let app = TestApp::start_with_admin().await;
    let answered_thread_id = Uuid::new_v4();
    app.add_message(THREAD_ID, "first").await;
    app.post_reply(THREAD_ID, json!({"body": "reply"})).await;
    let follow_up = app.add_message(THREAD_ID, "follow-up").await;
    let answered = app.add_message(answered_thread_id, "other").await;
    app.post_reply(answered_thread_id, json!({"body": "reply"}))
        .await;

    let expected_threads = json!([
        {"threadId": THREAD_ID, "isAnswered": false, "messageCount": 3, "lastUserMessage": follow_up},
        {"threadId": answered_thread_id, "isAnswered": true, "messageCount": 2, "lastUserMessage": answered},
    ]);
    assert_eq!(
        get_thread_page(&app, 1).await,
        json!({"threads": expected_threads, "unansweredCount": 1, "hasNextPage": false})
    );
}

#[tokio::test]
async fn threads_are_paged() {
    let app = TestApp::start_with_admin().await;
    for _ in 0..26 {
        app.add_message(Uuid::new_v4(), "hello").await;
    }
    for (page, thread_count, has_next_page) in [(1, 25, true), (2, 1, false), (u32::MAX, 0, false)]
    {
        let body = get_thread_page(&app, page).await;
        assert_eq!(body["threads"].as_array().unwrap().len(), thread_count);
        assert_eq!(body["hasNextPage"], has_next_page);
    }
}

#[tokio::test]
async fn admin_paths_equal_unknown_routes_without_a_token() {
    let app = TestApp::start().await;
    let reply_uri = format!("/admin/feedback/threads/{THREAD_ID}/replies");
    for method in ["GET", "POST", "PUT"] {
        let expected = app.send_text(method, "/unknown", &[], "").await;
        for uri in [
            "/admin",
            "/admin/sign-in",
            "/admin/style.css",
            "/admin/feedback/threads",
            &reply_uri,
        ] {
            let response = app.send_text(method, uri, &[], "").await;
            assert_eq!(
                (response.status, &response.headers, &response.body),
                (404, &expected.headers, &expected.body),
                "{method} {uri}"
            );
        }
    }
}
