//! Builds the bus lines and the poles that they serve.

use std::collections::BTreeMap;

use anyhow::ensure;

use super::geometry::{round_coordinate, simplify_shape};
use super::names::normalize_name;
use super::patterns::Pattern;
use super::{BusDirection, BusLine, BusLineKind, BusPole};
use crate::text::split_trailing_digits;
use crate::upstream::gtfs::{RouteType, Stop};

/// For a line without a valid `route_color`.
const DEFAULT_LINE_COLOR: &str = "#5F6B7A";

pub fn build_bus_network(patterns: &[Pattern]) -> anyhow::Result<(Vec<BusLine>, Vec<BusPole>)> {
    let mut bus_patterns: Vec<_> = patterns
        .iter()
        .filter(|pattern| pattern.route.route_type == RouteType::Bus)
        .filter(|pattern| !pattern.route.short_name.is_empty() && iter_poles(pattern).count() >= 2)
        .collect();
    ensure!(
        !bus_patterns.is_empty(),
        "the feed has no bus trip through stops with a numeric stop_code"
    );
    bus_patterns.sort_by_key(|pattern| {
        let code = &pattern.route.short_name;
        let (prefix, number) = split_line_code(code);
        (classify_line(code), prefix, number, code)
    });

    let lines = bus_patterns
        .chunk_by(|left, right| left.route.short_name == right.route.short_name)
        .map(build_line)
        .collect();
    Ok((lines, build_poles(&bus_patterns)))
}

/// Yields the pole number, stop and running time of each stop that has a number.
fn iter_poles<'a>(pattern: &Pattern<'a>) -> impl Iterator<Item = (u32, &'a Stop, u32)> {
    let timed_stops = pattern.stops.iter().zip(&pattern.running_times_s);
    timed_stops.filter_map(|(stop, running_time_s)| Some((stop.number?, *stop, *running_time_s)))
}

/// Splits `Ci1` into `("CI", Some(1))`.
fn split_line_code(code: &str) -> (String, Option<u32>) {
    let (prefix, digits) = split_trailing_digits(code);
    (prefix.to_uppercase(), digits.parse().ok())
}

/// `C1` and `C4` are shuttles, not circular lines.
fn classify_line(code: &str) -> BusLineKind {
    match split_line_code(code).0.as_str() {
        "CI" => BusLineKind::Circular,
        "N" => BusLineKind::Night,
        _ => BusLineKind::Day,
    }
}

fn build_line(patterns: &[&Pattern]) -> BusLine {
    let route = patterns[0].route;
    let mut directions: Vec<_> = patterns
        .iter()
        .map(|pattern| build_direction(pattern))
        .collect();
    if directions.len() == 2 && directions[0].headsign == directions[1].headsign {
        // A headsign that both directions share describes the route and cannot label a direction.
        for (direction, pattern) in directions.iter_mut().zip(patterns) {
            direction.headsign = get_terminus_name(pattern);
        }
    }
    let name = if route.long_name.is_empty() {
        &route.short_name
    } else {
        &route.long_name
    };
    BusLine {
        id: route.short_name.clone(),
        code: route.short_name.clone(),
        name: normalize_name(name),
        kind: classify_line(&route.short_name),
        color: route
            .color
            .as_deref()
            .unwrap_or(DEFAULT_LINE_COLOR)
            .to_owned(),
        directions,
    }
}

fn build_direction(pattern: &Pattern) -> BusDirection {
    let (pole_ids, running_times_s) = iter_poles(pattern)
        .map(|(number, _, running_time_s)| (number.to_string(), running_time_s))
        .unzip();
    BusDirection {
        dir: pattern.direction,
        headsign: match pattern.headsign {
            "" => get_terminus_name(pattern),
            headsign => normalize_name(headsign),
        },
        pole_ids,
        shape: simplify_shape(&pattern.shape),
        running_times_s,
        source_headsign: pattern.headsign.to_owned(),
    }
}

fn get_terminus_name(pattern: &Pattern) -> String {
    normalize_name(&pattern.stops[pattern.stops.len() - 1].name)
}

fn build_poles(patterns: &[&Pattern]) -> Vec<BusPole> {
    let mut poles = BTreeMap::new();
    for pattern in patterns {
        for (number, stop, _) in iter_poles(pattern) {
            let pole = poles.entry(number).or_insert_with(|| BusPole {
                id: number.to_string(),
                number,
                street: normalize_name(&stop.name),
                lat: round_coordinate(stop.position.lat),
                lon: round_coordinate(stop.position.lon),
                line_ids: Vec::new(),
            });
            if !pole.line_ids.contains(&pattern.route.short_name) {
                pole.line_ids.push(pattern.route.short_name.clone());
            }
        }
    }
    poles.into_values().collect()
}
