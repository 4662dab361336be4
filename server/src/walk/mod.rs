//! Pedestrian routing over OpenStreetMap streets.

mod component;
mod contraction;
mod import;
mod model;
mod search;
mod segment_index;
mod street_graph;
mod topology;
mod way_filter;

pub use model::{Walk, WalkError, WalkSample};
pub use street_graph::StreetGraph;
