//! Positions, the bounds of the city and its planar projection.

mod point;
pub mod projection;

pub use point::Point;
pub use projection::is_inside_city;
