use std::time::Duration;

use reqwest::StatusCode;

use crate::error::ApiError;

/// Why a source gave no usable data. Logged, and never sent to a client.
#[derive(Debug, thiserror::Error)]
pub enum UpstreamError {
    #[error("request failed")]
    Transport(#[from] reqwest::Error),
    #[error("no complete response within {0:?}")]
    Timeout(Duration),
    #[error("HTTP status {0}")]
    Status(StatusCode),
    #[error("response body exceeds {0} bytes")]
    BodyTooLarge(usize),
    #[error("response body is not the expected JSON")]
    Json(#[from] serde_json::Error),
    #[error("the newest timestamp in the response is {age_s} s old")]
    Frozen { age_s: i64 },
    #[error("{0}")]
    InvalidData(String),
    #[error("no request slot became free in time")]
    QueueTimeout,
    #[error("the circuit breaker is open")]
    CircuitOpen,
    #[error("the response cannot be interpreted")]
    MissingNetwork(#[from] ApiError),
}
