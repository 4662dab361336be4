use axum::extract::State;
use axum::response::Response;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::extract::ApiQuery;
use crate::error::{ApiError, ErrorResponse};
use crate::prepared_response::Negotiation;
use crate::state::SharedState;
use crate::timetable::Timetable;
use crate::upstream::gtfs::RouteType;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TimetableMode {
    Tram,
    Bus,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TimetableQuery {
    #[param(inline)]
    pub mode: TimetableMode,
    /// Id of a tram stop or a bus pole, according to `mode`.
    pub stop_id: String,
}

/// Get the scheduled service at a stop, from yesterday through 7 days ahead.
#[utoipa::path(
    get,
    path = "/timetable",
    tag = "timetable",
    params(TimetableQuery),
    responses(
        (status = 200, description = "The timetable of each line and direction", body = Timetable),
        (status = 304, description = "`If-None-Match` is current"),
        (status = 400, description = "Invalid parameter", body = ErrorResponse),
        (status = 404, description = "Unknown `stopId`", body = ErrorResponse),
        (status = 503, description = "No network has been imported yet", body = ErrorResponse),
    )
)]
pub async fn get_timetable(
    State(state): State<SharedState>,
    ApiQuery(query): ApiQuery<TimetableQuery>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let snapshot = state.network.get_snapshot()?;
    let route_type = match query.mode {
        TimetableMode::Tram => RouteType::Tram,
        TimetableMode::Bus => RouteType::Bus,
    };
    let response = snapshot
        .timetables
        .get(
            &snapshot.network,
            route_type,
            query.stop_id,
            state.clock.now(),
        )
        .await?;
    Ok(response.respond(&negotiation))
}
