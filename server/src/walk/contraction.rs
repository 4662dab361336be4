//! Merges each chain of degree-2 nodes into one edge. Most nodes only describe the shape of a
//! street, so the search visits a fraction of them.

use super::segment_index::Segment;
use super::topology::{AdjacencyList, Edge, Topology};
use crate::geography::projection::{Position, measure_distance};

/// Returns the junction graph and the geometry of its edges. `node_pairs` must be non-empty,
/// connected, and free of duplicates and self-loops.
pub fn contract_chains(
    positions: &[Position],
    node_pairs: &[[u32; 2]],
) -> (Topology, Vec<Segment>) {
    let entries = node_pairs
        .iter()
        .flat_map(|&[from, to]| [(from, to), (to, from)]);
    let adjacent_nodes = AdjacencyList::new(positions.len(), entries);
    let junction_nodes = find_junction_nodes(positions, &adjacent_nodes, node_pairs[0][0]);
    let mut junction_by_node = vec![None; positions.len()];
    for (junction, &node) in (0_u32..).zip(&junction_nodes) {
        junction_by_node[node as usize] = Some(junction);
    }

    let mut edges = Vec::new();
    let mut segments = Vec::with_capacity(node_pairs.len());
    let mut chain = Vec::new();
    for (start, &start_node) in (0_u32..).zip(&junction_nodes) {
        for &second_node in adjacent_nodes.get(start_node) {
            chain.clear();
            chain.extend([start_node, second_node]);
            let end = extend_to_junction(&mut chain, &adjacent_nodes, &junction_by_node);
            // Every chain is traced from both ends; keep one direction.
            if chain.iter().lt(chain.iter().rev()) {
                let length_m = append_segments(&mut segments, &chain, positions, edges.len());
                edges.push(Edge {
                    start,
                    end,
                    length_m,
                });
            }
        }
    }

    let junction_positions = junction_nodes
        .iter()
        .map(|&node| positions[node as usize])
        .collect();
    (Topology::new(junction_positions, edges), segments)
}

/// `required_node` is a junction whatever its degree, so that a ring has one too.
fn find_junction_nodes(
    positions: &[Position],
    adjacent_nodes: &AdjacencyList<u32>,
    required_node: u32,
) -> Vec<u32> {
    const ROW_HEIGHT_M: f32 = 200.0;
    let mut nodes: Vec<u32> = (0..positions.len() as u32)
        .filter(|&node| node == required_node || !matches!(adjacent_nodes.get(node).len(), 0 | 2))
        .collect();
    // Row-major spatial order keeps the junctions of one search in few cache lines.
    nodes.sort_by_cached_key(|&node| {
        let [east_m, north_m] = positions[node as usize];
        ((north_m / ROW_HEIGHT_M) as i32, east_m as i32)
    });
    nodes
}

/// Appends nodes to `chain` until its last node is a junction, and returns that junction.
fn extend_to_junction(
    chain: &mut Vec<u32>,
    adjacent_nodes: &AdjacencyList<u32>,
    junction_by_node: &[Option<u32>],
) -> u32 {
    loop {
        let (previous_node, node) = (chain[chain.len() - 2], chain[chain.len() - 1]);
        if let Some(junction) = junction_by_node[node as usize] {
            return junction;
        }
        let next_nodes = adjacent_nodes.get(node).iter();
        chain.extend(next_nodes.filter(|&&next_node| next_node != previous_node));
    }
}

/// Appends the segments of `chain` and returns their total length in metres.
fn append_segments(
    segments: &mut Vec<Segment>,
    chain: &[u32],
    positions: &[Position],
    edge_index: usize,
) -> f32 {
    let mut offset_m = 0.0;
    for pair in chain.windows(2) {
        let (start, end) = (positions[pair[0] as usize], positions[pair[1] as usize]);
        segments.push(Segment {
            start,
            end,
            edge_index: edge_index as u32,
            offset_m,
        });
        offset_m += measure_distance(start, end);
    }
    offset_m
}
