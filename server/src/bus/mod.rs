//! Bus estimates: the city's for each pole, or a projection from the preceding poles.

mod circuit_breaker;
mod client;
mod model;
mod projection;
mod resolution;
mod service;
mod source;

pub use model::*;
pub use service::BusService;
