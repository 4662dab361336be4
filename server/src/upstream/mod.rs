//! Requests to the data sources. Their wire formats do not leave this module.

pub mod cache;
pub mod city;
pub mod client;
mod error;
pub mod gtfs;
pub mod tram;

pub use error::UpstreamError;

use crate::walk::Point;

/// Rejects swapped axes, projected coordinates and null positions.
pub fn is_within_city(point: Point) -> bool {
    (41.4..=41.9).contains(&point.lat) && (-1.2..=-0.6).contains(&point.lon)
}
