//! The HTTP client that all sources share.

use std::time::Duration;

use reqwest::Url;
use serde::de::DeserializeOwned;

use super::UpstreamError;

const USER_AGENT: &str = concat!(env!("CARGO_PKG_NAME"), "/", env!("CARGO_PKG_VERSION"));
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
/// The largest JSON response, the bike list, has 250 kB.
const MAX_JSON_BYTES: usize = 2 * 1024 * 1024;
const BYTE_ORDER_MARK: &[u8] = "\u{feff}".as_bytes();

/// Callers set the total deadline, so that it also covers their retries and fallbacks.
#[derive(Clone)]
pub struct UpstreamClient(reqwest::Client);

impl UpstreamClient {
    pub fn new() -> reqwest::Result<Self> {
        let builder = reqwest::Client::builder()
            .user_agent(USER_AGENT)
            .connect_timeout(CONNECT_TIMEOUT);
        builder.build().map(Self)
    }

    /// `max_bytes` applies to the body after content decoding.
    pub async fn fetch_bytes(&self, url: Url, max_bytes: usize) -> Result<Vec<u8>, UpstreamError> {
        // A URL can hold an API key, which must not reach the log.
        let mut response = self
            .0
            .get(url)
            .send()
            .await
            .map_err(reqwest::Error::without_url)?;
        if !response.status().is_success() {
            return Err(UpstreamError::Status(response.status()));
        }
        let mut body = Vec::new();
        while let Some(chunk) = response
            .chunk()
            .await
            .map_err(reqwest::Error::without_url)?
        {
            if body.len() + chunk.len() > max_bytes {
                return Err(UpstreamError::BodyTooLarge(max_bytes));
            }
            body.extend_from_slice(&chunk);
        }
        Ok(body)
    }

    pub async fn fetch_json<T: DeserializeOwned>(&self, url: Url) -> Result<T, UpstreamError> {
        let body = self.fetch_bytes(url, MAX_JSON_BYTES).await?;
        Ok(serde_json::from_slice(
            body.strip_prefix(BYTE_ORDER_MARK).unwrap_or(&body),
        )?)
    }
}
