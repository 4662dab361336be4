use serde_json::json;

use super::client::{JSON_TYPE, THREAD_ID, build_message};
use crate::support::TestApp;

#[tokio::test]
async fn body_is_trimmed_and_has_lf_line_ends() {
    let app = TestApp::start().await;
    let message = app
        .add_message(THREAD_ID, "\u{FEFF} a\r\nb\rc\u{A0}\n")
        .await;
    assert_eq!(message["body"], "a\nb\nc");
}

#[tokio::test]
async fn body_is_stored_as_text() {
    let app = TestApp::start().await;
    let body = "'); DROP TABLE feedback_messages; -- ñ\0🚋";
    app.add_message(THREAD_ID, body).await;
    assert_eq!(app.list_bodies(THREAD_ID).await, [body]);
}

#[tokio::test]
async fn body_of_2000_escaped_surrogate_pairs_is_accepted() {
    let app = TestApp::start().await;
    let message = build_message(THREAD_ID, &"🚋".repeat(2000));
    let text = message.to_string().replace('🚋', r"\ud83d\ude8b");
    let response = app
        .send_text("POST", "/feedback", &[JSON_TYPE], &text)
        .await;
    assert_eq!(response.status, 201);
}

#[tokio::test]
async fn blank_or_overlong_body_is_rejected() {
    let app = TestApp::start().await;
    for body in ["", " \r\n", &"a".repeat(2001)] {
        let response = app.post_message(&build_message(THREAD_ID, body)).await;
        response.assert_error(400, "invalid_parameter");
    }
}

#[tokio::test]
async fn invalid_field_is_named_in_the_error() {
    let app = TestApp::start().await;
    for (field, value, expected_name) in [
        ("threadId", json!("1"), "threadId"),
        ("context", json!({}), "appVersion"),
        ("context", json!({"appVersion": " "}), "appVersion"),
        (
            "context",
            json!({"appVersion": "1", "stopId": "1".repeat(65)}),
            "stopId",
        ),
        (
            "context",
            json!({"appVersion": "1", "mode": "ferry"}),
            "mode",
        ),
    ] {
        let mut message = build_message(THREAD_ID, "hello");
        message[field] = value;
        let response = app.post_message(&message).await;
        response.assert_error(400, "invalid_parameter");
        assert!(response.get_text().contains(expected_name), "{message}");
    }
}

#[tokio::test]
async fn oversized_request_is_rejected() {
    let app = TestApp::start().await;
    let message = build_message(THREAD_ID, &"a".repeat(33_000));
    app.post_message(&message)
        .await
        .assert_error(413, "payload_too_large");
}

#[tokio::test]
async fn malformed_json_is_rejected() {
    let app = TestApp::start().await;
    let response = app.send_text("POST", "/feedback", &[JSON_TYPE], "{").await;
    response.assert_error(400, "invalid_parameter");
}

#[tokio::test]
async fn request_without_the_json_content_type_is_rejected() {
    let app = TestApp::start().await;
    let text = build_message(THREAD_ID, "hello").to_string();
    let response = app.send_text("POST", "/feedback", &[], &text).await;
    response.assert_error(415, "unsupported_media_type");
}
