//! Bus estimates as the API publishes them.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::tram::EstimateSource;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusEstimates {
    /// When the city last confirmed the data.
    pub fetched_at: DateTime<Utc>,
    /// The latest upstream request failed, so this is the last valid data.
    pub has_source_error: bool,
    /// Ordered by the first of `etas`. A line without an estimate is not listed.
    pub estimates: Vec<BusEstimate>,
}

/// The next buses of one line to one destination. A short working has its own entry.
#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusEstimate {
    pub pole_id: String,
    /// The id of a `BusLine`, or the normalised code of a line that the network does not have.
    pub line_id: String,
    /// 0 or 1; null when unknown.
    #[schema(required, maximum = 1)]
    pub dir: Option<u8>,
    pub destination: String,
    /// Whole minutes from `fetchedAt` to each of `etas`, never below 0.
    pub minutes: Vec<u32>,
    /// One or two, in ascending order.
    pub etas: Vec<DateTime<Utc>>,
    pub source: EstimateSource,
    pub fetched_at: DateTime<Utc>,
}
