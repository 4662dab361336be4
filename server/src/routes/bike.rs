use axum::extract::State;
use axum::response::Response;

use crate::bike::BikeStations;
use crate::error::{ApiError, ErrorResponse};
use crate::prepared_response::Negotiation;
use crate::state::SharedState;

/// Get every bike station with its counts.
#[utoipa::path(
    get,
    path = "/bike/stations",
    tag = "bike",
    responses(
        (status = 200, description = "Current stations, or the last valid ones with `hasSourceError`", body = BikeStations),
        (status = 304, description = "`If-None-Match` is current"),
        (status = 502, description = "Both sources failed and nothing is cached", body = ErrorResponse),
    )
)]
pub async fn get_bike_stations(
    State(state): State<SharedState>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    Ok(state.bike.get().await?.response.respond(&negotiation))
}
