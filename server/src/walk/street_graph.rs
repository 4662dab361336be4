use std::path::Path;
use std::sync::{Mutex, MutexGuard, PoisonError};

use anyhow::{Context, Result, ensure};

use super::component::retain_largest_component;
use super::contraction::contract_chains;
use super::import::read_streets;
use super::model::{Walk, WalkError, WalkSample};
use super::search::{Search, SearchState};
use super::segment_index::SegmentIndex;
use super::topology::{EdgePoint, Topology};
use crate::geography::Point;
use crate::geography::projection::{
    Position, is_inside_city, measure_distance, project_point, unproject_position,
};

/// Farther than this from every street, the straight line to one says little about the walk.
const MAX_SNAP_DISTANCE_M: f32 = 500.0;

/// Offsets of the sample lattice in degrees, on both axes. They cover the 0.001° cell to which the
/// app rounds the rider's position.
const SAMPLE_OFFSETS: [f64; 5] = [-0.0004, -0.0002, 0.0, 0.0002, 0.0004];

/// The largest connected network of walkable streets in the city.
pub struct StreetGraph {
    topology: Topology,
    segment_index: SegmentIndex,
    /// Grows to the highest number of concurrent searches.
    idle_search_states: Mutex<Vec<SearchState>>,
}

/// A requested point and its nearest street point.
struct Endpoint {
    position: Position,
    street_point: EdgePoint,
    snap_distance_m: f32,
}

impl StreetGraph {
    /// Reads an `.osm.pbf` file of the city, or of a region that contains it.
    pub fn load(path: &Path) -> Result<Self> {
        read_streets(path)
            .and_then(|(positions, node_pairs)| Self::build(positions, node_pairs))
            .with_context(|| format!("cannot load the street data at {}", path.display()))
    }

    fn build(positions: Vec<Position>, mut node_pairs: Vec<[u32; 2]>) -> Result<Self> {
        // Overlapping ways repeat segments, and a way can list a node twice in a row.
        node_pairs.retain(|[from, to]| from != to);
        node_pairs.iter_mut().for_each(|pair| pair.sort_unstable());
        node_pairs.sort_unstable();
        node_pairs.dedup();
        ensure!(
            !node_pairs.is_empty(),
            "the file has no walkable way inside Zaragoza"
        );
        retain_largest_component(&mut node_pairs, positions.len());
        let (topology, segments) = contract_chains(&positions, &node_pairs);
        // Building the index is the memory peak of the load.
        drop((positions, node_pairs));
        Ok(Self {
            topology,
            segment_index: SegmentIndex::new(segments),
            idle_search_states: Mutex::default(),
        })
    }

    /// Finds the shortest walk to `destination` from `origin` and from the 25 samples around it,
    /// which are ordered south to north, then west to east.
    pub fn compute_walk(&self, origin: Point, destination: Point) -> Result<Walk, WalkError> {
        let start = self
            .snap_endpoint(origin)
            .ok_or(WalkError::OriginOutsideCoverage)?;
        let end = self
            .snap_endpoint(destination)
            .ok_or(WalkError::DestinationOutsideCoverage)?;
        let sample_points = self.segment_index.snap_positions(
            &create_sample_lattice(origin),
            start.position,
            start.snap_distance_m,
        );

        let idle_state = self.lock_idle_search_states().pop();
        let mut state = idle_state.unwrap_or_else(|| SearchState::new(&self.topology));
        // Searching from the destination makes one search serve every sample.
        let mut search = Search::new(&self.topology, &mut state, end.street_point, start.position);
        let mut measure_walk = |point| search.find_distance(point) + end.snap_distance_m;
        let walk = Walk {
            distance_m: (start.snap_distance_m + measure_walk(start.street_point)).round() as u32,
            samples: sample_points
                .into_iter()
                .map(|point| create_sample(point.position, measure_walk(point)))
                .collect(),
        };
        self.lock_idle_search_states().push(state);
        Ok(walk)
    }

    /// `None` when `point` is outside the covered area.
    fn snap_endpoint(&self, point: Point) -> Option<Endpoint> {
        if !is_inside_city(point) {
            return None;
        }
        let position = project_point(point);
        let street_point = self.segment_index.snap_position(position)?;
        let snap_distance_m = measure_distance(position, street_point.position);
        (snap_distance_m <= MAX_SNAP_DISTANCE_M).then_some(Endpoint {
            position,
            street_point,
            snap_distance_m,
        })
    }

    fn lock_idle_search_states(&self) -> MutexGuard<'_, Vec<SearchState>> {
        self.idle_search_states
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }
}

fn create_sample_lattice(center: Point) -> Vec<Position> {
    SAMPLE_OFFSETS
        .iter()
        .flat_map(|lat_offset| {
            SAMPLE_OFFSETS.map(|lon_offset| {
                project_point(Point {
                    lat: center.lat + lat_offset,
                    lon: center.lon + lon_offset,
                })
            })
        })
        .collect()
}

fn create_sample(position: Position, distance_m: f32) -> WalkSample {
    // Six decimals resolve 0.1 m.
    let round_coordinate = |degrees: f64| (degrees * 1e6).round() / 1e6;
    let point = unproject_position(position);
    WalkSample {
        lat: round_coordinate(point.lat),
        lon: round_coordinate(point.lon),
        distance_m: distance_m.round() as u32,
    }
}

#[cfg(test)]
mod tests;
