//! Stops, lines and poles, derived from the GTFS file.

mod bus;
mod geometry;
mod import;
mod model;
mod names;
mod patterns;
mod store;
mod tram;

pub use geometry::round_coordinate;
pub use import::import_network;
pub use model::*;
pub use names::normalize_name;
pub use store::{NetworkSnapshot, NetworkStore};
