//! Bike stations: the city's list, with the operator's feed as its fallback.

mod model;
mod source;

pub use model::*;
pub use source::BikeSource;
