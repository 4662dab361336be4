//! The requests of riders and staff.

use axum::body::Body;
use axum::http::Request;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{TestApp, TestResponse};

pub const ADMIN_TOKEN: &str = "test-admin-token";
pub const THREAD_ID: Uuid = Uuid::from_u128(0x5b1e_77c0_93aa_4d02_8c41_e6f0_1a2b_3c4d);
pub const JSON_TYPE: (&str, &str) = ("content-type", "application/json");
pub const FORM_TYPE: (&str, &str) = ("content-type", "application/x-www-form-urlencoded");
pub const AUTHORIZATION: (&str, &str) = ("authorization", "Bearer test-admin-token");

pub fn build_message(thread_id: Uuid, body: &str) -> Value {
    json!({"id": Uuid::new_v4(), "threadId": thread_id, "body": body, "context": {"appVersion": "1.2.3"}})
}

pub fn encode_form(fields: &[(&str, &str)]) -> String {
    let url = reqwest::Url::parse_with_params("http://127.0.0.1", fields).unwrap();
    url.query().unwrap().to_owned()
}

impl TestResponse {
    pub fn get_text(&self) -> &str {
        str::from_utf8(&self.body).unwrap()
    }
}

impl TestApp {
    pub async fn start_with_admin() -> Self {
        Self::start_with_flags(&[&format!("--admin-token={ADMIN_TOKEN}")]).await
    }

    pub fn get_database_path(&self) -> &str {
        self.state
            .config
            .database_url
            .trim_start_matches("sqlite://")
    }

    pub async fn send_text(
        &self,
        method: &str,
        uri: &str,
        headers: &[(&str, &str)],
        body: &str,
    ) -> TestResponse {
        let mut builder = Request::builder().method(method).uri(uri);
        for (name, value) in headers {
            builder = builder.header(*name, *value);
        }
        self.send(builder.body(Body::from(body.to_owned())).unwrap())
            .await
    }

    pub async fn post_message(&self, message: &Value) -> TestResponse {
        self.send_text("POST", "/feedback", &[JSON_TYPE], &message.to_string())
            .await
    }

    /// Asserts status 201 and returns the stored message.
    pub async fn add_message(&self, thread_id: Uuid, body: &str) -> Value {
        let response = self.post_message(&build_message(thread_id, body)).await;
        assert_eq!(response.status, 201, "{}", response.get_text());
        response.parse_json()
    }

    pub async fn post_reply(&self, thread_id: Uuid, reply: Value) -> TestResponse {
        let uri = format!("/admin/feedback/threads/{thread_id}/replies");
        self.send_text(
            "POST",
            &uri,
            &[JSON_TYPE, AUTHORIZATION],
            &reply.to_string(),
        )
        .await
    }

    pub async fn delete_thread(&self, thread_id: Uuid) -> TestResponse {
        self.send_text(
            "DELETE",
            &format!("/feedback?threadId={thread_id}"),
            &[],
            "",
        )
        .await
    }

    pub async fn list_messages(&self, thread_id: Uuid, after: Option<&Value>) -> Vec<Value> {
        let mut uri = format!("/feedback?threadId={thread_id}");
        if let Some(message) = after {
            uri += &format!("&since={}", message["sentAt"].as_str().unwrap());
        }
        self.get_json(&uri).await["messages"]
            .as_array()
            .unwrap()
            .clone()
    }

    pub async fn list_bodies(&self, thread_id: Uuid) -> Vec<Value> {
        let messages = self.list_messages(thread_id, None).await;
        messages
            .iter()
            .map(|message| message["body"].clone())
            .collect()
    }

    pub async fn submit_token(&self, token: &str, origin: &str) -> TestResponse {
        let headers = [
            FORM_TYPE,
            ("origin", origin),
            ("sec-fetch-site", "same-origin"),
        ];
        self.send_text(
            "POST",
            "/admin/sign-in",
            &headers,
            &encode_form(&[("token", token)]),
        )
        .await
    }

    /// Returns the value for the `Cookie` header.
    pub async fn sign_in(&self) -> String {
        let response = self.submit_token(ADMIN_TOKEN, "https://cierzo.test").await;
        let cookie = response.get_header("set-cookie").unwrap();
        cookie.split(';').next().unwrap().to_owned()
    }

    /// Submits the reply form of `THREAD_ID`, always with the same form id.
    pub async fn submit_reply_form(&self, headers: &[(&str, &str)], body: &str) -> TestResponse {
        let uri = format!("/admin/thread?threadId={THREAD_ID}");
        let form = encode_form(&[("formId", &Uuid::max().to_string()), ("body", body)]);
        self.send_text("POST", &uri, &[headers, &[FORM_TYPE]].concat(), &form)
            .await
    }
}
