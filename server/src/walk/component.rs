//! Connected components, by union-find.

/// Drops the segments outside the component with the most nodes. Snapping to a courtyard path
/// that joins no street would otherwise leave a rider without a route.
pub fn retain_largest_component(segments: &mut Vec<[u32; 2]>, node_count: usize) {
    let mut components = Components::new(node_count);
    for &[from, to] in segments.iter() {
        components.merge(from, to);
    }
    let largest_root = (0..node_count as u32).max_by_key(|&node| components.sizes[node as usize]);
    segments.retain(|&[from, _]| Some(components.find_root(from)) == largest_root);
}

struct Components {
    parents: Vec<u32>,
    /// Node count of the subtree under each node.
    sizes: Vec<u32>,
}

impl Components {
    fn new(node_count: usize) -> Self {
        Self {
            parents: (0..node_count as u32).collect(),
            sizes: vec![1; node_count],
        }
    }

    fn find_root(&self, mut node: u32) -> u32 {
        while self.parents[node as usize] != node {
            node = self.parents[node as usize];
        }
        node
    }

    fn merge(&mut self, first_node: u32, second_node: u32) {
        let mut roots = [self.find_root(first_node), self.find_root(second_node)];
        if roots[0] == roots[1] {
            return;
        }
        // Union by size keeps the depth logarithmic.
        roots.sort_by_key(|&root| self.sizes[root as usize]);
        let [smaller, larger] = roots;
        self.parents[smaller as usize] = larger;
        self.sizes[larger as usize] += self.sizes[smaller as usize];
    }
}
