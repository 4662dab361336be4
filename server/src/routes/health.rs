use axum::response::Response;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::error::{ApiError, ErrorResponse};

#[derive(Serialize, ToSchema)]
pub struct Health {
    pub sources: Vec<SourceHealth>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SourceHealth {
    #[schema(example = "tram")]
    pub name: &'static str,
    pub state: SourceState,
    /// Time of the last successful request.
    #[schema(required)]
    pub fetched_at: Option<DateTime<Utc>>,
    /// Seconds since `fetchedAt`.
    #[schema(required)]
    #[serde(rename = "age_s")]
    pub age_s: Option<i64>,
}

/// Outcome of the latest request to a source; `idle` before the first.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SourceState {
    Idle,
    Ok,
    Failing,
}

/// Get the readiness of the server and the state of each source.
#[utoipa::path(
    get,
    path = "/health",
    tag = "operations",
    responses(
        (status = 200, description = "The network and the streets are loaded", body = Health),
        (status = 503, description = "No network has been imported yet", body = ErrorResponse),
    )
)]
pub async fn get_health() -> Result<Response, ApiError> {
    Err(ApiError::NetworkUnavailable)
}
