use axum::extract::State;
use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;

use super::extract::ApiQuery;
use crate::bus::BusEstimates;
use crate::error::{ApiError, ErrorResponse};
use crate::prepared_response::Negotiation;
use crate::state::SharedState;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct BusEstimatesQuery {
    pub pole_id: String,
}

/// Get the next two buses of each line at a pole.
#[utoipa::path(
    get,
    path = "/bus/estimates",
    tag = "bus",
    params(BusEstimatesQuery),
    responses(
        (status = 200, description = "Current estimates, or the last valid ones with `hasSourceError`", body = BusEstimates),
        (status = 304, description = "`If-None-Match` is current"),
        (status = 400, description = "Invalid parameter", body = ErrorResponse),
        (status = 404, description = "Unknown `poleId`", body = ErrorResponse),
        (status = 502, description = "The source failed and nothing is cached", body = ErrorResponse),
        (status = 503, description = "No network has been imported yet", body = ErrorResponse),
    )
)]
pub async fn get_bus_estimates(
    State(state): State<SharedState>,
    ApiQuery(query): ApiQuery<BusEstimatesQuery>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let network = &state.network.get_snapshot()?.network;
    let pole = network
        .find_bus_pole(&query.pole_id)
        .ok_or(ApiError::UnknownId {
            parameter: "poleId",
            resource: "bus pole",
        })?;
    Ok(state.bus.get_estimates(pole).await?.respond(&negotiation))
}
