//! Compares the router with brute-force snapping and plain Dijkstra on the uncontracted graph.

use geo::{Closest, ClosestPoint, Line};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::Index;
use proptest::test_runner::RngSeed;

use super::*;

/// Rounding to whole metres, plus `f32` error.
const TOLERANCE_M: f32 = 0.52;

#[derive(Debug)]
struct ReferenceGraph {
    positions: Vec<Position>,
    node_pairs: Vec<[u32; 2]>,
}

impl ReferenceGraph {
    fn build_street_graph(&self) -> StreetGraph {
        StreetGraph::build(self.positions.clone(), self.node_pairs.clone()).unwrap()
    }

    fn snap_position(&self, position: Position) -> ([u32; 2], Position) {
        let snap_to_segment = |&pair: &[u32; 2]| {
            let [start, end] = pair.map(|node| self.positions[node as usize]);
            match Line::new(start, end).closest_point(&position.into()) {
                Closest::Intersection(point) | Closest::SinglePoint(point) => (pair, point.into()),
                Closest::Indeterminate => (pair, start),
            }
        };
        self.node_pairs
            .iter()
            .map(snap_to_segment)
            .min_by(|first, second| {
                measure_distance(position, first.1).total_cmp(&measure_distance(position, second.1))
            })
            .unwrap()
    }

    /// The walk from the street point nearest to `origin`, to `destination`.
    fn run_dijkstra(&self, origin: Position, destination: Position) -> f32 {
        let (source_pair, source) = self.snap_position(origin);
        let (target_pair, target) = self.snap_position(destination);
        let mut positions = self.positions.clone();
        positions.extend([source, target]);
        let (source_node, target_node) = (positions.len() as u32 - 2, positions.len() as u32 - 1);
        let mut pairs = self.node_pairs.clone();
        pairs.extend(source_pair.map(|node| [source_node, node]));
        pairs.extend(target_pair.map(|node| [target_node, node]));
        if source_pair.iter().all(|node| target_pair.contains(node)) {
            pairs.push([source_node, target_node]);
        }

        let mut distances_m = vec![f32::INFINITY; positions.len()];
        distances_m[source_node as usize] = 0.0;
        let mut unsettled_nodes: Vec<usize> = (0..positions.len()).collect();
        loop {
            unsettled_nodes.sort_by(|&a, &b| distances_m[b].total_cmp(&distances_m[a]));
            let node = unsettled_nodes.pop().unwrap();
            if node == target_node as usize {
                return distances_m[node] + measure_distance(target, destination);
            }
            for pair in pairs.iter().filter(|pair| pair.contains(&(node as u32))) {
                let neighbor = (pair[0] + pair[1]) as usize - node;
                let length_m = measure_distance(positions[node], positions[neighbor]);
                distances_m[neighbor] = distances_m[neighbor].min(distances_m[node] + length_m);
            }
        }
    }
}

fn generate_position() -> impl Strategy<Value = Position> {
    [-170.0_f32..170.0, -170.0_f32..170.0]
}

/// A path through every node plus random segments, which add rings, parallel chains, duplicates
/// and self-loops.
fn generate_graph() -> impl Strategy<Value = ReferenceGraph> {
    let extra_pairs = vec(any::<[Index; 2]>(), 0..15);
    (vec(generate_position(), 2..40), extra_pairs).prop_map(|(positions, extra_pairs)| {
        let path_pairs = (1..positions.len() as u32).map(|node| [node - 1, node]);
        let extra_pairs = extra_pairs
            .iter()
            .map(|pair| pair.map(|index| index.index(positions.len()) as u32));
        ReferenceGraph {
            node_pairs: path_pairs.chain(extra_pairs).collect(),
            positions,
        }
    })
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn consecutive_walks_equal_dijkstra(
        reference in generate_graph(),
        requests in vec([generate_position(), generate_position()], 5),
    ) {
        let graph = reference.build_street_graph();
        for [origin, destination] in requests {
            let walk = graph.compute_walk(unproject_position(origin), unproject_position(destination))?;

            let snap_distance_m = measure_distance(origin, reference.snap_position(origin).1);
            let expected_m = snap_distance_m + reference.run_dijkstra(origin, destination);
            prop_assert!((walk.distance_m as f32 - expected_m).abs() <= TOLERANCE_M);
        }
    }

    #[test]
    fn samples_equal_dijkstra(
        reference in generate_graph(),
        origin in generate_position().prop_map(unproject_position),
        destination in generate_position(),
    ) {
        let graph = reference.build_street_graph();

        let walk = graph.compute_walk(origin, unproject_position(destination))?;

        prop_assert_eq!(walk.samples.len(), 25);
        for (sample, position) in walk.samples.iter().zip(create_sample_lattice(origin)) {
            let expected_m = reference.run_dijkstra(position, destination);
            prop_assert!((sample.distance_m as f32 - expected_m).abs() <= TOLERANCE_M);
        }
    }
}

fn measure_walk(graph: &StreetGraph, origin: Position, destination: Position) -> u32 {
    let walk = graph.compute_walk(unproject_position(origin), unproject_position(destination));
    walk.unwrap().distance_m
}

#[test]
fn takes_the_shorter_side_of_a_ring_without_junctions() {
    let corners = vec![[0.0, 0.0], [100.0, 0.0], [100.0, 100.0], [0.0, 100.0]];
    let graph = StreetGraph::build(corners, vec![[0, 1], [1, 2], [2, 3], [3, 0]]).unwrap();

    assert_eq!(measure_walk(&graph, [10.0, 0.0], [0.0, 20.0]), 30);
}

#[test]
fn crosses_a_segment_of_zero_length() {
    let positions = vec![[0.0, 0.0], [50.0, 0.0], [50.0, 0.0], [90.0, 0.0]];
    let graph = StreetGraph::build(positions, vec![[0, 1], [1, 2], [2, 3]]).unwrap();

    assert_eq!(measure_walk(&graph, [50.0, 5.0], [90.0, 0.0]), 45);
}
