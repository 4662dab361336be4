use super::client::{ADMIN_TOKEN, THREAD_ID};
use super::inbox::{get_pages, start_signed_in};
use crate::support::TestApp;

async fn assert_signed_out(app: &TestApp, cookie: &str) {
    for page in get_pages(app, cookie).await {
        assert_eq!(page.get_header("location"), Some("/admin/sign-in"));
    }
}

#[tokio::test]
async fn pages_require_a_session() {
    let (app, _) = start_signed_in().await;
    assert_signed_out(&app, "").await;
    assert_signed_out(&app, "cierzo_session=unknown").await;
}

#[tokio::test]
async fn wrong_token_creates_no_session() {
    let app = TestApp::start_with_admin().await;
    let response = app.submit_token("wrong", "https://cierzo.test").await;
    assert_eq!(
        (response.status, response.get_header("set-cookie")),
        (403, None)
    );
}

#[tokio::test]
async fn token_pasted_with_white_space_is_accepted() {
    let app = TestApp::start_with_admin().await;
    let response = app
        .submit_token(&format!(" {ADMIN_TOKEN}\n"), "https://cierzo.test")
        .await;
    assert_eq!(response.get_header("location"), Some("/admin"));
}

#[tokio::test]
async fn cookie_is_secure_except_on_plain_http() {
    let app = TestApp::start_with_admin().await;
    for (origin, expected_attributes) in [
        (
            "https://cierzo.test",
            "; HttpOnly; SameSite=Lax; Secure; Path=/admin",
        ),
        (
            "http://127.0.0.1:3000",
            "; HttpOnly; SameSite=Lax; Path=/admin",
        ),
    ] {
        let response = app.submit_token(ADMIN_TOKEN, origin).await;
        let cookie = response.get_header("set-cookie").unwrap();
        assert!(cookie.ends_with(expected_attributes), "{cookie}");
    }
}

#[tokio::test]
async fn session_expires_after_twelve_hours() {
    let (app, cookie) = start_signed_in().await;
    app.clock.advance_seconds(12 * 3600);
    assert_signed_out(&app, &cookie).await;
}

#[tokio::test]
async fn sign_out_revokes_the_session() {
    let (app, cookie) = start_signed_in().await;
    app.send_text("POST", "/admin/sign-out", &[("cookie", &cookie)], "")
        .await;
    assert_signed_out(&app, &cookie).await;
}

#[tokio::test]
async fn reply_without_a_session_is_returned_unsent() {
    let (app, _) = start_signed_in().await;
    let response = app.submit_reply_form(&[], "draft").await;
    assert!(response.get_text().contains("draft</textarea>"));
    assert_eq!(app.list_bodies(THREAD_ID).await, ["hello"]);
}
