use axum::Json;
use axum::extract::State;
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::IntoParams;

use super::extract::ApiQuery;
use crate::error::{ApiError, ErrorResponse};
use crate::geography::Point;
use crate::network::TransportMode;
use crate::state::SharedState;
use crate::walk::Walk;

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
        (status = 502, description = "`mode` is `bike`, and no list of stations is available", body = ErrorResponse),
        (status = 503, description = "No network has been imported yet, or too many searches are queued", body = ErrorResponse),
    )
)]
pub async fn get_walk(
    State(state): State<SharedState>,
    ApiQuery(query): ApiQuery<WalkQuery>,
) -> Result<Json<Walk>, ApiError> {
    let origin = Point {
        lat: validate_coordinate("fromLat", query.from_lat, 90.0)?,
        lon: validate_coordinate("fromLon", query.from_lon, 180.0)?,
    };
    let destination = find_destination(&state, query.mode, &query.to_stop).await?;
    Ok(Json(state.walk.compute_walk(origin, destination).await?))
}

/// `NaN` and `inf` deserialise as valid numbers, and both fail the range check.
fn validate_coordinate(parameter: &str, degrees: f64, limit: f64) -> Result<f64, ApiError> {
    if (-limit..=limit).contains(&degrees) {
        Ok(degrees)
    } else {
        Err(ApiError::InvalidParameter(format!(
            "{parameter} must be a number from -{limit} to {limit}"
        )))
    }
}

async fn find_destination(
    state: &SharedState,
    mode: TransportMode,
    id: &str,
) -> Result<Point, ApiError> {
    let (resource, position) = match mode {
        TransportMode::Tram => {
            let network = &state.network.get_snapshot()?.network;
            let platform = network.find_tram_platform(id);
            (
                "tram platform",
                platform.map(|platform| (platform.lat, platform.lon)),
            )
        }
        TransportMode::Bus => {
            let network = &state.network.get_snapshot()?.network;
            let pole = network.find_bus_pole(id);
            ("bus pole", pole.map(|pole| (pole.lat, pole.lon)))
        }
        TransportMode::Bike => {
            // Stations do not move, so a list of any age serves.
            let output = match state.bike.get_recent(TimeDelta::MAX) {
                Some(output) => output,
                None => state.bike.get().await?,
            };
            let station = output.stations.iter().find(|station| station.id == id);
            (
                "bike station",
                station.map(|station| (station.lat, station.lon)),
            )
        }
    };
    let (lat, lon) = position.ok_or(ApiError::UnknownId {
        parameter: "toStop",
        resource,
    })?;
    Ok(Point { lat, lon })
}
