//! Scheduled departures by service date, derived from the GTFS file.

mod calendar;
mod day;
mod index;
mod model;
mod responses;
mod schedule;

pub use model::*;
pub use responses::TimetableResponses;
pub use schedule::Schedule;
