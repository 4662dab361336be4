//! Reads the walkable ways of the city from an `.osm.pbf` file.
//!
//! The file is streamed, and nodes are clipped before any way is read, so memory depends on the
//! size of the city and not on the size of the extract.

use std::fs::File;
use std::io::BufReader;
use std::path::Path;

use anyhow::{Context, Result, ensure};
use osmpbf::{Element, ElementReader};

use super::way_filter::is_walkable;
use crate::geography::Point;
use crate::geography::projection::{Position, is_inside_city, project_point};

/// Returns the position of every node inside the city, and the walkable segments as pairs of
/// indexes into those positions.
pub fn read_streets(path: &Path) -> Result<(Vec<Position>, Vec<[u32; 2]>)> {
    let nodes = read_city_nodes(path)?;
    let segments = read_walkable_segments(path, &nodes)?;
    let positions = nodes.iter().map(|node| node.position).collect();
    Ok((positions, segments))
}

struct CityNode {
    osm_id: i64,
    position: Position,
}

/// The result is sorted by `osm_id`.
fn read_city_nodes(path: &Path) -> Result<Vec<CityNode>> {
    let mut nodes = Vec::new();
    visit_elements(path, |element| {
        let (osm_id, lat, lon) = match element {
            Element::DenseNode(node) => (node.id(), node.lat(), node.lon()),
            Element::Node(node) => (node.id(), node.lat(), node.lon()),
            Element::Way(_) | Element::Relation(_) => return,
        };
        let point = Point { lat, lon };
        if is_inside_city(point) {
            let position = project_point(point);
            nodes.push(CityNode { osm_id, position });
        }
    })?;
    nodes.sort_unstable_by_key(|node| node.osm_id);
    Ok(nodes)
}

/// A way is split where it leaves the city or refers to a node that the extract lacks.
fn read_walkable_segments(path: &Path, nodes: &[CityNode]) -> Result<Vec<[u32; 2]>> {
    let mut segments = Vec::new();
    visit_elements(path, |element| {
        let Element::Way(way) = element else { return };
        if !is_walkable(way.tags()) {
            return;
        }
        let mut previous_index = None;
        for osm_id in way.refs() {
            let index = nodes.binary_search_by_key(&osm_id, |node| node.osm_id).ok();
            if let (Some(from), Some(to)) = (previous_index, index) {
                segments.push([from as u32, to as u32]);
            }
            previous_index = index;
        }
    })?;
    Ok(segments)
}

fn visit_elements(path: &Path, visit: impl FnMut(Element)) -> Result<()> {
    let file = File::open(path)?;
    ensure!(file.metadata()?.len() > 0, "the file is empty");
    ElementReader::new(BufReader::new(file))
        .for_each(visit)
        .context("the file is not valid OpenStreetMap PBF")
}
