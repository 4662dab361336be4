//! Pedestrian routing over OpenStreetMap streets.

mod model;
mod point;

pub use model::{Walk, WalkError, WalkSample};
pub use point::Point;
