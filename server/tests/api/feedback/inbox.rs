use serde_json::json;
use uuid::Uuid;

use super::client::{THREAD_ID, build_message};
use crate::support::{TestApp, TestResponse};

/// Returns an app whose `THREAD_ID` has one message, and the session cookie.
pub async fn start_signed_in() -> (TestApp, String) {
    let app = TestApp::start_with_admin().await;
    app.add_message(THREAD_ID, "hello").await;
    let cookie = app.sign_in().await;
    (app, cookie)
}

/// The inbox and the page of `THREAD_ID`.
pub async fn get_pages(app: &TestApp, cookie: &str) -> [TestResponse; 2] {
    let headers = [("cookie", cookie)];
    let thread_uri = format!("/admin/thread?threadId={THREAD_ID}");
    [
        app.get_with_headers("/admin", &headers).await,
        app.get_with_headers(&thread_uri, &headers).await,
    ]
}

async fn assert_pages_contain(app: &TestApp, cookie: &str, expected: &str) {
    for page in get_pages(app, cookie).await {
        assert!(
            page.get_text().contains(expected),
            "{expected}: {}",
            page.get_text()
        );
    }
}

#[tokio::test]
async fn pages_show_the_app_version() {
    let (app, cookie) = start_signed_in().await;
    assert_pages_contain(&app, &cookie, "App 1.2.3").await;
}

#[tokio::test]
async fn pages_show_times_in_europe_madrid() {
    let app = TestApp::start_with_admin().await;
    app.clock.set_time("2027-07-01T22:30:00Z");
    app.add_message(THREAD_ID, "summer").await;
    assert_pages_contain(&app, &app.sign_in().await, "2 Jul 2027, 00:30").await;
}

#[tokio::test]
async fn pages_name_the_attached_stop() {
    let (app, cookie) = start_signed_in().await;
    let network = app.get_json("/static/network").await;
    let (stop, pole) = (&network["tramStops"][0], &network["busPoles"][0]);
    let describe_item = |kind, item: &serde_json::Value, field: &str| {
        format!("{kind} {} · {}", item["id"], item[field]).replace('"', "")
    };
    for (mode, stop_id, expected) in [
        (
            "tram",
            &stop["id"],
            describe_item("Tram stop", stop, "name"),
        ),
        (
            "bus",
            &pole["id"],
            describe_item("Bus pole", pole, "street"),
        ),
        ("bus", &json!("99999"), "Bus pole 99999<".to_owned()),
        ("bike", &json!("279"), "Bike station 279<".to_owned()),
    ] {
        let mut message = build_message(THREAD_ID, "hello");
        message["context"] = json!({"appVersion": "1", "stopId": stop_id, "mode": mode});
        app.post_message(&message).await;
        assert_pages_contain(&app, &cookie, &expected).await;
    }
}

#[tokio::test]
async fn text_from_riders_is_escaped() {
    let (app, cookie) = start_signed_in().await;
    let mut message = build_message(THREAD_ID, "<script>");
    message["context"] = json!({"appVersion": "<script>", "stopId": "<script>"});
    app.post_message(&message).await;
    for page in get_pages(&app, &cookie).await {
        assert_eq!(page.get_text().matches("&#60;script&#62;").count(), 3);
    }
}

#[tokio::test]
async fn pages_forbid_scripts_and_framing() {
    let (app, cookie) = start_signed_in().await;
    for page in get_pages(&app, &cookie).await {
        let policy = page.get_header("content-security-policy").unwrap();
        assert!(policy.contains("default-src 'none'") && policy.contains("frame-ancestors 'none'"));
    }
}

#[tokio::test]
async fn inbox_links_to_the_next_page() {
    let (app, cookie) = start_signed_in().await;
    for _ in 0..25 {
        app.add_message(Uuid::new_v4(), "hello").await;
    }
    let [inbox, _] = get_pages(&app, &cookie).await;
    assert!(inbox.get_text().contains(r#"href="/admin?page=2""#));
}

#[tokio::test]
async fn double_submit_stores_one_reply() {
    let (app, cookie) = start_signed_in().await;
    for _ in 0..2 {
        assert_eq!(
            app.submit_reply_form(&[("cookie", &cookie)], "reply")
                .await
                .status,
            303
        );
    }
    assert_eq!(app.list_bodies(THREAD_ID).await, ["hello", "reply"]);
}

#[tokio::test]
async fn same_form_with_edited_text_stores_a_second_reply() {
    let (app, cookie) = start_signed_in().await;
    for body in ["first", "second"] {
        app.submit_reply_form(&[("cookie", &cookie)], body).await;
    }
    assert_eq!(
        app.list_bodies(THREAD_ID).await,
        ["hello", "first", "second"]
    );
}

#[tokio::test]
async fn reply_form_counts_crlf_as_one_character() {
    let (app, cookie) = start_signed_in().await;
    let body = format!("a{}b", "\r\n".repeat(1998));
    assert_eq!(
        app.submit_reply_form(&[("cookie", &cookie)], &body)
            .await
            .status,
        303
    );
}

#[tokio::test]
async fn overlong_reply_returns_to_the_form_with_its_text() {
    let (app, cookie) = start_signed_in().await;
    let body = "ñ".repeat(2001);
    let response = app.submit_reply_form(&[("cookie", &cookie)], &body).await;
    assert_eq!(response.status, 400);
    assert!(response.get_text().contains(&format!("{body}</textarea>")));
    assert!(
        response
            .get_text()
            .contains("This reply has 2001 characters")
    );
}

#[tokio::test]
async fn reply_to_a_deleted_thread_returns_its_text() {
    let (app, cookie) = start_signed_in().await;
    app.delete_thread(THREAD_ID).await;
    let response = app.submit_reply_form(&[("cookie", &cookie)], "late").await;
    assert_eq!(response.status, 404);
    assert!(response.get_text().contains("late</textarea>"));
}

#[tokio::test]
async fn cross_site_form_post_is_refused() {
    let (app, cookie) = start_signed_in().await;
    for header in [
        ("sec-fetch-site", "cross-site"),
        ("sec-fetch-site", "same-site"),
        ("origin", "https://other.test"),
        ("origin", "null"),
    ] {
        let headers = [("cookie", cookie.as_str()), ("host", "cierzo.test"), header];
        assert_eq!(app.submit_reply_form(&headers, "forged").await.status, 403);
    }
    assert_eq!(app.list_bodies(THREAD_ID).await, ["hello"]);
}
