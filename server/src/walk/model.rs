use serde::Serialize;
use utoipa::ToSchema;

/// The shortest walk along streets from an origin to a stop.
#[derive(Clone, Debug, PartialEq, Serialize, ToSchema)]
pub struct Walk {
    /// Length in metres, including the straight lines from both ends to their nearest streets.
    pub distance_m: u32,
    /// A 5 × 5 lattice at 0.0002° centred on the origin, each point moved to its nearest street.
    pub samples: Vec<WalkSample>,
}

/// A point on a street near the origin.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
pub struct WalkSample {
    pub lat: f64,
    pub lon: f64,
    /// Length in metres of the walk from this point to the stop.
    pub distance_m: u32,
}

/// Why no walk exists. The messages omit the coordinates, so they are safe to log.
#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum WalkError {
    #[error("the origin is outside the area covered by the street data")]
    OriginOutsideCoverage,
    #[error("the destination is outside the area covered by the street data")]
    DestinationOutsideCoverage,
}
