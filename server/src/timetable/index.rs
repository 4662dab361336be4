//! Groups the departures of the GTFS file by stop, line and direction.

use std::collections::{BTreeMap, HashMap};

use crate::network::{BusLine, TramDirection, TramStop};
use crate::upstream::gtfs::{Feed, RouteType, StopTime, Trip};
use crate::upstream::tram::normalize_platform_id;

pub const TRAM_LINE_ID: &str = "L1";
/// The regular trips of some lines end a few poles before the end of the route.
const MAX_OMITTED_POLE_PERCENT: usize = 20;

/// Kept to 4 bytes, because the real feed has 840,000 of them.
pub struct Departure {
    pub service_index: u16,
    /// From the start of the service day.
    pub minute: u16,
}

/// The departures of one line and direction at one tram stop or pole, on all dates.
pub struct StopDepartures {
    pub line_id: String,
    /// For the tram, a `TramDirection` as a number.
    pub dir: u8,
    pub departures: Vec<Departure>,
}

/// By mode and by the id of a tram stop or pole.
pub type DepartureIndex = HashMap<(RouteType, String), Vec<StopDepartures>>;

pub fn get_line_id<'a>(feed: &'a Feed, trip: &Trip) -> &'a str {
    let route = &feed.routes[trip.route_index];
    match route.route_type {
        RouteType::Tram => TRAM_LINE_ID,
        RouteType::Bus => &route.short_name,
    }
}

/// Whether a bus trip leaves its line's route far before the end that the headsign names.
///
/// It is judged by the last but one stop: the last can be off the route, or the start of a loop.
fn is_short_working(
    feed: &Feed,
    bus_lines: &[BusLine],
    trip: &Trip,
    stop_times: &[StopTime],
) -> bool {
    let last_departure = &stop_times[stop_times.len() - 2];
    let Some(pole_number) = feed.stops[usize::from(last_departure.stop_index)].number else {
        return false;
    };
    let pole_id = pole_number.to_string();
    bus_lines
        .iter()
        .filter(|line| line.id == get_line_id(feed, trip))
        .flat_map(|line| &line.directions)
        .filter(|direction| direction.dir == trip.direction)
        .any(|direction| {
            let pole_ids = &direction.pole_ids;
            let omitted_count = pole_ids.iter().rev().skip(1).position(|id| *id == pole_id);
            omitted_count
                .is_some_and(|count| count * 100 > pole_ids.len() * MAX_OMITTED_POLE_PERCENT)
        })
}

pub fn index_departures(
    feed: &Feed,
    tram_stops: &[TramStop],
    bus_lines: &[BusLine],
) -> DepartureIndex {
    let tram_stop_by_index: Vec<_> = feed
        .stops
        .iter()
        .map(|stop| {
            let id = normalize_platform_id(&stop.id);
            tram_stops.iter().find(|stop| stop.has_platform(&id))
        })
        .collect();
    let get_tram_stop =
        |stop_time: &StopTime| tram_stop_by_index[usize::from(stop_time.stop_index)];

    let mut directions: BTreeMap<_, BTreeMap<u16, Vec<Departure>>> = BTreeMap::new();
    for (trip, stop_times) in feed.iter_trips() {
        let (Some(service_index), [first_stop, .., last_stop]) = (trip.service_index, stop_times)
        else {
            continue;
        };
        let route_type = feed.routes[trip.route_index].route_type;
        // Some tram trips have the wrong `direction_id`, or start at the opposite platform.
        let dir = match (
            route_type,
            get_tram_stop(first_stop),
            get_tram_stop(last_stop),
        ) {
            (RouteType::Bus, ..) if is_short_working(feed, bus_lines, trip, stop_times) => continue,
            (RouteType::Bus, ..) => trip.direction,
            (_, Some(first), Some(last)) if first.order < last.order => TramDirection::A as u8,
            (_, Some(_), Some(_)) => TramDirection::B as u8,
            _ => trip.direction,
        };
        let stops = directions
            .entry((route_type, get_line_id(feed, trip), dir))
            .or_default();
        // The last stop of a trip is an arrival only. A stop between timepoints has no time.
        for stop_time in &stop_times[..stop_times.len() - 1] {
            if let Some(departure_s) = stop_time.departure_s {
                stops
                    .entry(stop_time.stop_index)
                    .or_default()
                    .push(Departure {
                        service_index,
                        // The parser accepts at most 255 hours.
                        minute: (departure_s / 60) as u16,
                    });
            }
        }
    }

    let mut index = DepartureIndex::new();
    for ((route_type, line_id, dir), stops) in directions {
        let mut departures_by_stop_id: HashMap<_, Vec<_>> = HashMap::new();
        for (stop_index, departures) in stops {
            let stop_index = usize::from(stop_index);
            let stop_id = match route_type {
                RouteType::Tram => tram_stop_by_index[stop_index].map(|stop| stop.id.clone()),
                RouteType::Bus => feed.stops[stop_index]
                    .number
                    .map(|number| number.to_string()),
            };
            if let Some(stop_id) = stop_id {
                departures_by_stop_id
                    .entry(stop_id)
                    .or_default()
                    .extend(departures);
            }
        }
        for (stop_id, departures) in departures_by_stop_id {
            index
                .entry((route_type, stop_id))
                .or_default()
                .push(StopDepartures {
                    line_id: line_id.to_owned(),
                    dir,
                    departures,
                });
        }
    }
    index
}
