use axum::response::Response;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::extract::ApiQuery;
use crate::error::{ApiError, ErrorResponse};
use crate::walk::Walk;

#[derive(Clone, Copy, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TransportMode {
    #[default]
    Tram,
    Bus,
    Bike,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct WalkQuery {
    /// Latitude of the origin. Clients round it to 0.001°.
    #[param(minimum = -90, maximum = 90)]
    pub from_lat: f64,
    /// Longitude of the origin. Clients round it to 0.001°.
    #[param(minimum = -180, maximum = 180)]
    pub from_lon: f64,
    /// Id of a tram platform, a bus pole or a bike station, according to `mode`.
    pub to_stop: String,
    /// Defaults to `tram`.
    #[serde(default)]
    pub mode: TransportMode,
}

/// Get the walking distance along streets.
#[utoipa::path(
    get,
    path = "/walk",
    tag = "walk",
    params(WalkQuery),
    responses(
        (status = 200, description = "The walk from the origin and from samples around it", body = Walk),
        (status = 400, description = "Invalid parameter", body = ErrorResponse),
        (status = 404, description = "Unknown `toStop`", body = ErrorResponse),
        (status = 422, description = "An endpoint is outside the street data", body = ErrorResponse),
        (status = 503, description = "No network has been imported yet, or too many searches are queued", body = ErrorResponse),
    )
)]
pub async fn get_walk(ApiQuery(_query): ApiQuery<WalkQuery>) -> Result<Response, ApiError> {
    Err(ApiError::NetworkUnavailable)
}
