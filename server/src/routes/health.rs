use axum::Json;
use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::bike::BikeSource;
use crate::bus::BusService;
use crate::error::{ApiError, ErrorResponse};
use crate::state::SharedState;
use crate::tram::TramSource;
use crate::upstream::cache::{Source, SourceStatus};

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

/// Outcome of the latest request to a source; `idle` before the first. One failing pole does not
/// make `bus` fail.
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
pub async fn get_health(State(state): State<SharedState>) -> Result<Json<Health>, ApiError> {
    // The server listens only after the streets are loaded, so readiness depends on the network.
    state.network.get_snapshot()?;
    let now = state.clock.now();
    let statuses = [
        ("gtfs", state.network.get_status()),
        (TramSource::NAME, state.tram.get_status()),
        (BusService::SOURCE_NAME, state.bus.get_status()),
        (BikeSource::NAME, state.bike.get_status()),
    ];
    let sources = statuses
        .map(|(name, status)| describe_source(name, status, now))
        .into();
    Ok(Json(Health { sources }))
}

fn describe_source(name: &'static str, status: SourceStatus, now: DateTime<Utc>) -> SourceHealth {
    let state = match (status.is_failing, status.fetched_at) {
        (true, _) => SourceState::Failing,
        (false, Some(_)) => SourceState::Ok,
        (false, None) => SourceState::Idle,
    };
    SourceHealth {
        name,
        state,
        fetched_at: status.fetched_at,
        age_s: status
            .fetched_at
            .map(|fetched_at| (now - fetched_at).num_seconds()),
    }
}
