//! A resumable A* search from one source to several targets that lie close together.

use std::cmp::Reverse;
use std::collections::BinaryHeap;

use super::topology::{EdgePoint, Topology};
use crate::geography::projection::{Position, measure_distance};

/// The memory of a search, reusable so that a search costs only what it visits.
pub struct SearchState {
    /// Shortest known distance from the source per junction; infinite when not reached.
    distances_m: Vec<f32>,
    is_settled: Vec<bool>,
    reached_junctions: Vec<u32>,
    queue: BinaryHeap<Reverse<QueueEntry>>,
}

impl SearchState {
    pub fn new(topology: &Topology) -> Self {
        let junction_count = topology.junction_positions.len();
        Self {
            distances_m: vec![f32::INFINITY; junction_count],
            is_settled: vec![false; junction_count],
            reached_junctions: Vec::new(),
            queue: BinaryHeap::new(),
        }
    }

    fn reset(&mut self) {
        for junction in self.reached_junctions.drain(..) {
            self.distances_m[junction as usize] = f32::INFINITY;
            self.is_settled[junction as usize] = false;
        }
        self.queue.clear();
    }
}

/// A priority in the high half and a junction in the low half, so that the heap compares one
/// integer. The bits of non-negative floats have the same order as their values.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct QueueEntry(u64);

impl QueueEntry {
    fn new(priority_m: f32, junction: u32) -> Self {
        Self(u64::from(priority_m.to_bits()) << 32 | u64::from(junction))
    }

    fn get_priority_m(self) -> f32 {
        f32::from_bits((self.0 >> 32) as u32)
    }

    fn get_junction(self) -> u32 {
        self.0 as u32
    }
}

pub struct Search<'a> {
    topology: &'a Topology,
    state: &'a mut SearchState,
    source: EdgePoint,
    goal: Position,
}

impl<'a> Search<'a> {
    /// Starts a search directed at `goal`. Distances are exact for any target, and cheap for
    /// targets near `goal`.
    pub fn new(
        topology: &'a Topology,
        state: &'a mut SearchState,
        source: EdgePoint,
        goal: Position,
    ) -> Self {
        state.reset();
        let mut search = Self {
            topology,
            state,
            source,
            goal,
        };
        for end in topology.get_edge_ends(source) {
            search.relax_junction(end.junction, end.distance_m);
        }
        search
    }

    /// Length in metres of the shortest path from the source to `target`.
    pub fn find_distance(&mut self, target: EdgePoint) -> f32 {
        let target_ends = self.topology.get_edge_ends(target);
        let target_heuristic_m = measure_distance(target.position, self.goal);
        let mut shortest_m = if target.edge_index == self.source.edge_index {
            (target.offset_m - self.source.offset_m).abs()
        } else {
            f32::INFINITY
        };
        loop {
            for end in target_ends {
                let end_distance_m = self.state.distances_m[end.junction as usize];
                shortest_m = shortest_m.min(end_distance_m + end.distance_m);
            }
            // By the triangle inequality, a path to `target` through a queued junction is at least
            // as long as that junction's priority minus `target_heuristic_m`.
            match self.state.queue.peek() {
                Some(&Reverse(entry))
                    if entry.get_priority_m() < shortest_m + target_heuristic_m =>
                {
                    self.state.queue.pop();
                    self.settle_junction(entry.get_junction());
                }
                _ => return shortest_m,
            }
        }
    }

    fn settle_junction(&mut self, junction: u32) {
        if std::mem::replace(&mut self.state.is_settled[junction as usize], true) {
            return;
        }
        let distance_m = self.state.distances_m[junction as usize];
        for neighbor in self.topology.neighbors.get(junction) {
            self.relax_junction(neighbor.junction, distance_m + neighbor.distance_m);
        }
    }

    fn relax_junction(&mut self, junction: u32, distance_m: f32) {
        let known_distance_m = &mut self.state.distances_m[junction as usize];
        if distance_m >= *known_distance_m {
            return;
        }
        *known_distance_m = distance_m;
        self.state.reached_junctions.push(junction);
        let position = self.topology.junction_positions[junction as usize];
        let priority_m = distance_m + measure_distance(position, self.goal);
        let entry = QueueEntry::new(priority_m, junction);
        self.state.queue.push(Reverse(entry));
    }
}
