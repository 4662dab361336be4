//! Tram arrivals as the API publishes them.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::network::TramDirection;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TramArrivals {
    /// When the city last confirmed the data.
    pub fetched_at: DateTime<Utc>,
    /// The latest upstream request failed, so this is the last valid data.
    pub has_source_error: bool,
    /// Ordered by `eta`. Trams that end their trip at the stop are not listed.
    pub arrivals: Vec<TramArrival>,
    /// Service notices from the platform displays.
    pub notices: Vec<String>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TramArrival {
    pub stop_id: String,
    pub direction: TramDirection,
    /// Name of the stop at which the trip ends.
    pub destination: String,
    pub eta: DateTime<Utc>,
    /// 2 for two coupled trams, otherwise 1.
    #[schema(minimum = 1, maximum = 2)]
    pub units: u8,
    pub fetched_at: DateTime<Utc>,
    pub source: EstimateSource,
}

/// `live` is the city's own estimate; `projected` adds scheduled running time to an estimate
/// for an earlier stop, or the observed headway to the last known tram.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EstimateSource {
    Live,
    Projected,
}
