//! Pairs the platforms of both tram directions into stops.

use anyhow::{Context, ensure};

use super::geometry::{measure_track_positions, round_coordinate};
use super::patterns::Pattern;
use super::{TramDirection, TramPlatform, TramStop};
use crate::text::fold_text;
use crate::upstream::gtfs::RouteType;
use crate::upstream::tram::normalize_platform_id;

/// The widest real pair is 155 m apart. More means that the two sequences do not correspond.
const MAX_PLATFORM_SEPARATION_M: f64 = 500.0;

/// Platforms pair by their position in the sequence; their ids follow no usable rule.
pub fn build_tram_stops(patterns: &[Pattern]) -> anyhow::Result<Vec<TramStop>> {
    let southbound = find_pattern(patterns, TramDirection::A)?;
    let northbound = find_pattern(patterns, TramDirection::B)?;
    ensure!(
        southbound.stops.len() == northbound.stops.len(),
        "the tram has {} southbound and {} northbound platforms",
        southbound.stops.len(),
        northbound.stops.len()
    );
    for (left, right) in southbound.stops.iter().zip(northbound.stops.iter().rev()) {
        ensure!(
            left.position.measure_distance_m(right.position) <= MAX_PLATFORM_SEPARATION_M,
            "tram platforms {} and {} are more than {MAX_PLATFORM_SEPARATION_M} m apart",
            left.id,
            right.id
        );
    }

    let platform_pairs = build_platforms(southbound)
        .into_iter()
        .zip(build_platforms(northbound).into_iter().rev());
    Ok((1..)
        .zip(platform_pairs)
        .map(|(order, (southbound, northbound))| build_stop(order, southbound, northbound))
        .collect())
}

/// Read from the geometry, so that a file with swapped `direction_id` values keeps the stop ids.
fn get_direction(pattern: &Pattern) -> TramDirection {
    let origin = pattern.stops[0].position;
    let terminus = pattern.stops[pattern.stops.len() - 1].position;
    if origin.lat > terminus.lat {
        TramDirection::A
    } else {
        TramDirection::B
    }
}

fn find_pattern<'a>(
    patterns: &'a [Pattern<'a>],
    direction: TramDirection,
) -> anyhow::Result<&'a Pattern<'a>> {
    let pattern = patterns
        .iter()
        .filter(|pattern| pattern.route.route_type == RouteType::Tram)
        .filter(|pattern| get_direction(pattern) == direction)
        .max_by_key(|pattern| pattern.trip_count)
        .with_context(|| format!("the feed has no tram trip in direction {direction:?}"))?;
    ensure!(
        pattern.running_times_s.last() > Some(&0),
        "the tram trips in direction {direction:?} have no times"
    );
    Ok(pattern)
}

fn build_platforms(pattern: &Pattern) -> Vec<TramPlatform> {
    let positions_m = measure_track_positions(
        &pattern.shape,
        pattern.stops.iter().map(|stop| stop.position),
    );
    pattern
        .stops
        .iter()
        .enumerate()
        .map(|(index, stop)| TramPlatform {
            id: normalize_platform_id(&stop.id),
            direction: get_direction(pattern),
            name: stop.name.clone(),
            lat: round_coordinate(stop.position.lat),
            lon: round_coordinate(stop.position.lon),
            track_pos_m: positions_m[index],
            running_time_s: pattern.running_times_s[index],
        })
        .collect()
}

fn build_stop(order: usize, southbound: TramPlatform, mut northbound: TramPlatform) -> TramStop {
    // "La Chimenea" and "La chimenea" must not look like platforms with different names.
    if fold_text(&northbound.name) == fold_text(&southbound.name) {
        northbound.name.clone_from(&southbound.name);
    }
    TramStop {
        id: southbound.id.clone(),
        name: southbound.name.clone(),
        order,
        lat: southbound.lat,
        lon: southbound.lon,
        track_pos_m: southbound.track_pos_m,
        platforms: vec![southbound, northbound],
    }
}
