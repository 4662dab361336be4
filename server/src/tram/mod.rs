//! Tram arrivals: the city's estimates, extended by projecting each tram down the line.

mod board;
mod continuation;
mod destination;
mod model;
pub mod reconstruction;
mod source;

pub use model::*;
pub use source::TramSource;
