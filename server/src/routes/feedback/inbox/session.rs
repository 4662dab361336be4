//! Sessions of signed-in staff. They live in memory, so a restart ends all of them.

use axum::http::HeaderMap;
use axum_extra::extract::CookieJar;
use axum_extra::extract::cookie::{Cookie, SameSite};
use axum_extra::headers::{HeaderMapExt, Origin};
use chrono::{DateTime, TimeDelta, Utc};
use moka::future::Cache;
use moka::policy::EvictionPolicy;
use uuid::Uuid;

use super::INBOX_PATH;

const COOKIE_NAME: &str = "cierzo_session";
const SESSION_DURATION: TimeDelta = TimeDelta::hours(12);
const MAX_SESSIONS: u64 = 256;

#[derive(Clone)]
pub struct SessionStore {
    expiry_by_id: Cache<String, DateTime<Utc>>,
}

impl SessionStore {
    pub fn new() -> Self {
        let expiry_by_id = Cache::builder()
            .max_capacity(MAX_SESSIONS)
            .eviction_policy(EvictionPolicy::lru())
            .build();
        Self { expiry_by_id }
    }

    pub async fn create_session(&self, headers: &HeaderMap, now: DateTime<Utc>) -> CookieJar {
        let id = Uuid::new_v4().to_string();
        self.expiry_by_id
            .insert(id.clone(), now + SESSION_DURATION)
            .await;
        // TLS ends at the proxy, so only `Origin` tells which scheme the browser used.
        let is_plain_http = headers
            .typed_get::<Origin>()
            .is_some_and(|origin| origin.scheme() == "http");
        let cookie = Cookie::build((COOKIE_NAME, id))
            .path(INBOX_PATH)
            .http_only(true)
            .same_site(SameSite::Lax)
            .secure(!is_plain_http);
        CookieJar::new().add(cookie)
    }

    pub async fn is_signed_in(&self, cookies: &CookieJar, now: DateTime<Utc>) -> bool {
        let Some(cookie) = cookies.get(COOKIE_NAME) else {
            return false;
        };
        let expires_at = self.expiry_by_id.get(cookie.value()).await;
        expires_at.is_some_and(|expires_at| now < expires_at)
    }

    pub async fn delete_session(&self, cookies: CookieJar) -> CookieJar {
        if let Some(cookie) = cookies.get(COOKIE_NAME) {
            self.expiry_by_id.invalidate(cookie.value()).await;
        }
        cookies.remove(Cookie::build(COOKIE_NAME).path(INBOX_PATH))
    }
}
