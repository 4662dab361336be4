use axum::extract::State;
use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;

use super::extract::ApiQuery;
use crate::error::{ApiError, ErrorResponse};
use crate::network::Network;
use crate::prepared_response::Negotiation;
use crate::state::SharedState;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NetworkQuery {
    /// The `version` of the client's copy.
    pub version: Option<String>,
}

/// Get the stops, lines and poles.
#[utoipa::path(
    get,
    path = "/static/network",
    tag = "network",
    params(NetworkQuery),
    responses(
        (status = 200, description = "The current network", body = Network),
        (status = 304, description = "`version` or `If-None-Match` is current"),
        (status = 400, description = "Invalid parameter", body = ErrorResponse),
        (status = 503, description = "No network has been imported yet", body = ErrorResponse),
    )
)]
pub async fn get_network(
    State(state): State<SharedState>,
    ApiQuery(query): ApiQuery<NetworkQuery>,
    negotiation: Negotiation,
) -> Result<Response, ApiError> {
    let snapshot = state.network.get_snapshot()?;
    if query.version.as_ref() == Some(&snapshot.network.version) {
        return Ok(snapshot.response.respond_not_modified());
    }
    Ok(snapshot.response.respond(&negotiation))
}
