//! Resolves the city's line codes and destinations to the lines and directions of the network.

use chrono::{DateTime, Utc};

use crate::network::{BusDirection, BusLine, Network, normalize_name};
use crate::text::fold_text;
use crate::tram::EstimateSource;
use crate::upstream::bus::{LineReport, normalize_line_code};

const MAX_ETA_COUNT: usize = 2;

/// The next buses of one line, direction and destination at a pole.
pub struct LineArrivals {
    pub line_id: String,
    pub dir: Option<u8>,
    pub destination: String,
    /// Not empty; in ascending order.
    pub etas: Vec<DateTime<Utc>>,
    pub source: EstimateSource,
}

/// Keeps the lines that the network does not list at the pole, because they are diverted there.
pub fn resolve_reports(
    network: &Network,
    pole_id: &str,
    reports: Vec<LineReport>,
) -> Vec<LineArrivals> {
    merge_arrivals(reports.into_iter().map(|report| {
        let line = network
            .bus_lines
            .iter()
            .find(|line| normalize_line_code(&line.code) == report.line_code);
        let direction = line.and_then(|line| find_direction(line, pole_id, &report.destination));
        LineArrivals {
            line_id: line.map_or(report.line_code, |line| line.id.clone()),
            dir: direction.map(|direction| direction.dir),
            destination: resolve_destination(network, direction, &report.destination),
            etas: report.etas,
            source: EstimateSource::Live,
        }
    }))
}

/// Joins the entries of one line, direction and destination, and orders them by their first ETA.
pub fn merge_arrivals(entries: impl Iterator<Item = LineArrivals>) -> Vec<LineArrivals> {
    let mut merged_entries: Vec<LineArrivals> = Vec::new();
    for entry in entries {
        let duplicate = merged_entries.iter_mut().find(|other| {
            (&other.line_id, other.dir, &other.destination)
                == (&entry.line_id, entry.dir, &entry.destination)
        });
        match duplicate {
            Some(duplicate) => {
                let new_etas = entry
                    .etas
                    .iter()
                    .filter(|eta| !duplicate.etas.contains(eta));
                duplicate.etas.extend(new_etas.collect::<Vec<_>>());
            }
            None => merged_entries.push(entry),
        }
    }
    for entry in &mut merged_entries {
        entry.etas.sort();
        entry.etas.truncate(MAX_ETA_COUNT);
    }
    merged_entries.sort_by_key(|entry| entry.etas[0]);
    merged_entries
}

/// The city gives no direction. The first rule that selects exactly one direction decides.
fn find_direction<'a>(
    line: &'a BusLine,
    pole_id: &str,
    destination: &str,
) -> Option<&'a BusDirection> {
    let find_only = |rule: &dyn Fn(&BusDirection) -> bool| {
        let mut matches = line.directions.iter().filter(|direction| rule(direction));
        matches.next().filter(|_| matches.next().is_none())
    };
    find_only(&|_| true)
        .or_else(|| find_only(&|direction| has_headsign(direction, destination)))
        .or_else(|| find_only(&|direction| direction.pole_ids.iter().any(|id| id == pole_id)))
        // A terminal lists the buses that depart from it.
        .or_else(|| find_only(&|direction| direction.pole_ids[0] == pole_id))
}

/// Restores the spelling from the headsign or, for a short working, from the name of a pole.
fn resolve_destination(
    network: &Network,
    direction: Option<&BusDirection>,
    destination: &str,
) -> String {
    if let Some(direction) = direction
        && (destination.is_empty() || has_headsign(direction, destination))
    {
        return direction.headsign.clone();
    }
    network
        .bus_poles
        .iter()
        .find(|pole| is_spelling_of(destination, &pole.street))
        .map_or_else(|| normalize_name(destination), |pole| pole.street.clone())
}

fn has_headsign(direction: &BusDirection, destination: &str) -> bool {
    is_spelling_of(destination, &direction.source_headsign)
        || is_spelling_of(destination, &direction.headsign)
}

/// Compares letters and digits only. The accented letters of `name` may be plain or deleted.
fn is_spelling_of(text: &str, name: &str) -> bool {
    let retain_ascii = |text: &str| -> String {
        let characters = text.chars().filter(char::is_ascii_alphanumeric);
        characters
            .map(|letter| letter.to_ascii_uppercase())
            .collect()
    };
    let key = retain_ascii(&fold_text(text));
    !key.is_empty() && (key == retain_ascii(&fold_text(name)) || key == retain_ascii(name))
}
