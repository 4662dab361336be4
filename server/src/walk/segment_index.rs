//! Snaps positions to the nearest street.

use rstar::{AABB, PointDistance, RStarInsertionStrategy, RTree, RTreeObject, RTreeParams};

use super::topology::EdgePoint;
use crate::geography::projection::{Position, measure_distance, measure_squared_distance};

/// A straight part of an edge.
#[derive(Clone, Copy)]
pub struct Segment {
    pub start: Position,
    pub end: Position,
    pub edge_index: u32,
    /// Distance along the edge from its start junction to `start`.
    pub offset_m: f32,
}

impl Segment {
    fn find_nearest_position(&self, position: Position) -> Position {
        let [x, y] = self.start;
        let (delta_x, delta_y) = (self.end[0] - x, self.end[1] - y);
        let dot_product = (position[0] - x) * delta_x + (position[1] - y) * delta_y;
        // Distinct nodes can share their coordinates, which gives a segment of zero length.
        let squared_length = measure_squared_distance(self.start, self.end).max(f32::EPSILON);
        let fraction = (dot_product / squared_length).clamp(0.0, 1.0);
        [x + fraction * delta_x, y + fraction * delta_y]
    }

    fn snap_position(&self, position: Position) -> EdgePoint {
        let position = self.find_nearest_position(position);
        EdgePoint {
            edge_index: self.edge_index,
            offset_m: self.offset_m + measure_distance(self.start, position),
            position,
        }
    }
}

impl RTreeObject for Segment {
    type Envelope = AABB<Position>;

    fn envelope(&self) -> Self::Envelope {
        AABB::from_corners(self.start, self.end)
    }
}

impl PointDistance for Segment {
    fn distance_2(&self, position: &Position) -> f32 {
        measure_squared_distance(*position, self.find_nearest_position(*position))
    }
}

/// Nodes of 16 children build and query faster than the default of 6 on the city's streets.
struct TreeParams;

impl RTreeParams for TreeParams {
    const MIN_SIZE: usize = 4;
    const MAX_SIZE: usize = 16;
    const REINSERTION_COUNT: usize = 2;
    type DefaultInsertionStrategy = RStarInsertionStrategy;
}

pub struct SegmentIndex(RTree<Segment, TreeParams>);

impl SegmentIndex {
    pub fn new(segments: Vec<Segment>) -> Self {
        Self(RTree::bulk_load_with_params(segments))
    }

    /// The street point nearest to `position`; `None` only for an empty index.
    pub fn snap_position(&self, position: Position) -> Option<EdgePoint> {
        let segment = self.0.nearest_neighbor(position)?;
        Some(segment.snap_position(position))
    }

    /// The street point nearest to each of `positions`, from one range query around `center`.
    /// `center_snap_m` is the distance from `center` to its nearest street.
    pub fn snap_positions(
        &self,
        positions: &[Position],
        center: Position,
        center_snap_m: f32,
    ) -> Vec<EdgePoint> {
        // A position at `spread_m` from `center` has a street within `spread_m + center_snap_m`.
        let spread_m = positions
            .iter()
            .map(|&position| measure_distance(center, position))
            .fold(0.0, f32::max);
        let radius_m = center_snap_m + 2.0 * spread_m;
        let candidates: Vec<&Segment> = self
            .0
            .locate_within_distance(center, radius_m * radius_m)
            .collect();
        positions
            .iter()
            .filter_map(|position| {
                // The bits of non-negative floats have the same order as their values.
                let nearest = candidates
                    .iter()
                    .min_by_key(|segment| segment.distance_2(position).to_bits())?;
                Some(nearest.snap_position(*position))
            })
            .collect()
    }
}
