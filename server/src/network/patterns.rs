//! Reduces the trips of each line and direction to one representative stop sequence.

use std::collections::BTreeMap;

use crate::geography::Point;
use crate::upstream::gtfs::{Feed, Route, Stop, StopTime, Trip};

/// The most frequent stop sequence of a direction. The others are short workings and variants.
pub struct Pattern<'a> {
    pub route: &'a Route,
    pub direction: u8,
    pub trip_count: usize,
    /// Empty when the trips have none.
    pub headsign: &'a str,
    /// At least two.
    pub stops: Vec<&'a Stop>,
    /// Median scheduled time from the first stop to each stop; never decreasing.
    pub running_times_s: Vec<u32>,
    /// The positions of the stops when the trips have no shape.
    pub shape: Vec<Point>,
}

type TimedTrip<'a> = (&'a Trip, &'a [StopTime]);

/// Returns the patterns ordered by line code and direction.
pub fn find_main_patterns(feed: &Feed) -> Vec<Pattern<'_>> {
    let mut directions: BTreeMap<_, BTreeMap<Vec<u16>, Vec<TimedTrip>>> = BTreeMap::new();
    for (trip, stop_times) in feed.iter_trips() {
        let code = &feed.routes[trip.route_index].short_name;
        let stop_indices = stop_times
            .iter()
            .map(|stop_time| stop_time.stop_index)
            .collect();
        let variants = directions.entry((code, trip.direction)).or_default();
        variants
            .entry(stop_indices)
            .or_default()
            .push((trip, stop_times));
    }
    directions
        .values()
        .filter_map(|variants| {
            variants
                .iter()
                .max_by_key(|(stop_indices, trips)| (trips.len(), stop_indices.len()))
        })
        .map(|(stop_indices, trips)| build_pattern(feed, stop_indices, trips))
        .collect()
}

fn build_pattern<'a>(feed: &'a Feed, stop_indices: &[u16], trips: &[TimedTrip<'a>]) -> Pattern<'a> {
    let (first_trip, _) = trips[0];
    let stops: Vec<_> = stop_indices
        .iter()
        .map(|index| &feed.stops[usize::from(*index)])
        .collect();
    let shape_id = find_most_frequent(trips.iter().map(|(trip, _)| &*trip.shape_id));
    let shape = match feed.shapes.get(shape_id) {
        Some(points) if points.len() >= 2 => points.clone(),
        _ => stops.iter().map(|stop| stop.position).collect(),
    };
    Pattern {
        route: &feed.routes[first_trip.route_index],
        direction: first_trip.direction,
        trip_count: trips.len(),
        headsign: find_most_frequent(trips.iter().map(|(trip, _)| &*trip.headsign)),
        running_times_s: compute_running_times(trips, stops.len()),
        stops,
        shape,
    }
}

/// Ignores empty values, and returns one only when there is no other.
fn find_most_frequent<'a>(values: impl Iterator<Item = &'a str>) -> &'a str {
    let mut counts = BTreeMap::new();
    for value in values.filter(|value| !value.is_empty()) {
        *counts.entry(value).or_insert(0_usize) += 1;
    }
    counts
        .into_iter()
        .max_by_key(|(_, count)| *count)
        .map_or("", |(value, _)| value)
}

fn compute_running_times(trips: &[TimedTrip], stop_count: usize) -> Vec<u32> {
    let mut running_time_s = 0;
    (0..stop_count)
        .map(|index| {
            let mut offsets_s: Vec<u32> = trips
                .iter()
                .filter_map(|(_, stop_times)| {
                    stop_times[index]
                        .departure_s?
                        .checked_sub(stop_times[0].departure_s?)
                })
                .collect();
            offsets_s.sort_unstable();
            let median_s = offsets_s.get(offsets_s.len() / 2).copied();
            running_time_s = running_time_s.max(median_s.unwrap_or(0));
            running_time_s
        })
        .collect()
}
