use axum::extract::State;
use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;

use super::extract::ApiQuery;
use crate::error::{ApiError, ErrorResponse};
use crate::prepared_response::Negotiation;
use crate::state::SharedState;
use crate::tram::{TramArrivals, TramSource};
use crate::upstream::cache::Source;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TramArrivalsQuery {
    /// Without it, the response has the next arrival per direction at every stop.
    pub stop_id: Option<String>,
}

/// Get the trams of the next 30 minutes.
#[utoipa::path(
    get,
    path = "/tram/arrivals",
    tag = "tram",
    params(TramArrivalsQuery),
    responses(
        (status = 200, description = "Current arrivals, or the last valid ones with `hasSourceError`", body = TramArrivals),
        (status = 304, description = "`If-None-Match` is current"),
        (status = 400, description = "Invalid parameter", body = ErrorResponse),
        (status = 404, description = "Unknown `stopId`", body = ErrorResponse),
        (status = 502, description = "The source failed and nothing is cached", body = ErrorResponse),
        (status = 503, description = "No network has been imported yet", body = ErrorResponse),
    )
)]
pub async fn get_tram_arrivals(
    State(state): State<SharedState>,
    ApiQuery(query): ApiQuery<TramArrivalsQuery>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let snapshot = state.network.get_snapshot()?;
    let Some(stop_id) = query.stop_id else {
        return Ok(state.tram.get().await?.overview.respond(&negotiation));
    };
    snapshot
        .network
        .find_tram_stop(&stop_id)
        .ok_or(ApiError::UnknownId {
            parameter: "stopId",
            resource: "tram stop",
        })?;
    let responses = state.tram.get().await?;
    // A stop that a network refresh has just added is absent until the next fetch.
    let response = responses
        .by_stop_id
        .get(&stop_id)
        .ok_or(ApiError::SourceUnavailable(TramSource::NAME))?;
    Ok(response.respond(&negotiation))
}
