//! The graph that the search runs on: junctions, and the edges between them.

use crate::geography::projection::Position;

/// A street between two junctions, walkable in both directions.
#[derive(Clone, Copy)]
pub struct Edge {
    pub start: u32,
    pub end: u32,
    pub length_m: f32,
}

/// A point on an edge.
#[derive(Clone, Copy)]
pub struct EdgePoint {
    pub edge_index: u32,
    /// Distance along the edge from its start junction.
    pub offset_m: f32,
    pub position: Position,
}

/// An edge as seen from one of its junctions.
#[derive(Clone, Copy, Default)]
pub struct Neighbor {
    pub junction: u32,
    pub distance_m: f32,
}

pub struct Topology {
    pub junction_positions: Vec<Position>,
    pub neighbors: AdjacencyList<Neighbor>,
    edges: Vec<Edge>,
}

impl Topology {
    pub fn new(junction_positions: Vec<Position>, edges: Vec<Edge>) -> Self {
        let entries = edges.iter().flat_map(|edge| {
            let create_neighbor = |junction| Neighbor {
                junction,
                distance_m: edge.length_m,
            };
            [
                (edge.start, create_neighbor(edge.end)),
                (edge.end, create_neighbor(edge.start)),
            ]
        });
        Self {
            neighbors: AdjacencyList::new(junction_positions.len(), entries),
            junction_positions,
            edges,
        }
    }

    /// The two junctions of the edge that holds `point`, each with its distance from `point`.
    pub fn get_edge_ends(&self, point: EdgePoint) -> [Neighbor; 2] {
        let edge = self.edges[point.edge_index as usize];
        [
            Neighbor {
                junction: edge.start,
                distance_m: point.offset_m,
            },
            Neighbor {
                junction: edge.end,
                distance_m: (edge.length_m - point.offset_m).max(0.0),
            },
        ]
    }
}

/// One list of values per node, in compressed sparse row layout.
pub struct AdjacencyList<T> {
    offsets: Vec<u32>,
    values: Vec<T>,
}

impl<T: Copy + Default> AdjacencyList<T> {
    /// Groups `(node, value)` entries by node, with a counting sort.
    pub fn new(node_count: usize, entries: impl Iterator<Item = (u32, T)> + Clone) -> Self {
        let mut offsets = vec![0_u32; node_count + 1];
        for (node, _) in entries.clone() {
            offsets[node as usize] += 1;
        }
        for index in 1..offsets.len() {
            offsets[index] += offsets[index - 1];
        }
        // Each offset is now the end of its list; filling backwards moves it to the start.
        let mut values = vec![T::default(); offsets[node_count] as usize];
        for (node, value) in entries {
            offsets[node as usize] -= 1;
            values[offsets[node as usize] as usize] = value;
        }
        Self { offsets, values }
    }

    pub fn get(&self, node: u32) -> &[T] {
        let node = node as usize;
        &self.values[self.offsets[node] as usize..self.offsets[node + 1] as usize]
    }
}
