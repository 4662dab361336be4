//! Requests to the data sources. Their wire formats do not leave this module.

pub mod bike;
pub mod bus;
pub mod cache;
pub mod city;
pub mod client;
mod error;
pub mod gtfs;
pub mod tram;

use std::time::Duration;

pub use error::UpstreamError;
use reqwest::Url;
use serde::de::DeserializeOwned;
use serde_json::Value;

pub async fn run_with_timeout<T>(
    timeout: Duration,
    fetch: impl Future<Output = Result<T, UpstreamError>>,
) -> Result<T, UpstreamError> {
    tokio::time::timeout(timeout, fetch)
        .await
        .unwrap_or(Err(UpstreamError::Timeout(timeout)))
}

/// `base_url` ends in a slash. Unlike `Url::join`, this keeps its query, which can hold an API key.
fn append_path(base_url: &Url, path: &str) -> Url {
    let mut url = base_url.clone();
    url.set_path(&format!("{}{path}", base_url.path()));
    url
}

/// Skips malformed rows, so that one of them does not fail the list.
fn parse_rows<T: DeserializeOwned>(rows: Vec<Value>) -> impl Iterator<Item = T> {
    rows.into_iter().filter_map(|row| {
        serde_json::from_value(row)
            .inspect_err(|error| tracing::debug!("skipping a malformed row: {error}"))
            .ok()
    })
}
