//! Pedestrian routing over OpenStreetMap streets.

mod component;
mod contraction;
mod import;
mod model;
mod point;
mod projection;
mod search;
mod segment_index;
mod street_graph;
mod topology;
mod way_filter;

pub use model::{Walk, WalkError, WalkSample};
pub use point::Point;
pub use street_graph::StreetGraph;
