//! Reads each GTFS table. The limits are at least four times the size of the real files.

use std::collections::HashMap;

use anyhow::{Context, ensure};
use chrono::NaiveDate;

use super::calendar::read_services;
use super::feed_info::read_start_date;
use super::table::Column::{Optional, Required};
use super::table::{Archive, IndexedRows, MEGABYTE, Table, parse_field, parse_flag};
use super::{Feed, Route, RouteType, Service, Stop, StopTime, Trip};
use crate::geography::{Point, is_inside_city};
use crate::text::normalize_text;

const STOPS: Table<5> = Table {
    file_name: "stops.txt",
    columns: [
        Required("stop_id"),
        Optional("stop_code"),
        Required("stop_name"),
        Required("stop_lat"),
        Required("stop_lon"),
    ],
    max_rows: u16::MAX as usize,
    max_bytes: 4 * MEGABYTE,
};
const ROUTES: Table<5> = Table {
    file_name: "routes.txt",
    columns: [
        Required("route_id"),
        Required("route_type"),
        Required("route_short_name"),
        Optional("route_long_name"),
        Optional("route_color"),
    ],
    max_rows: 2_000,
    max_bytes: MEGABYTE,
};
const TRIPS: Table<6> = Table {
    file_name: "trips.txt",
    // GTFS makes direction_id optional, but without it every line would lose one direction.
    columns: [
        Required("trip_id"),
        Required("route_id"),
        Required("service_id"),
        Required("direction_id"),
        Optional("trip_headsign"),
        Optional("shape_id"),
    ],
    max_rows: 300_000,
    max_bytes: 32 * MEGABYTE,
};
const STOP_TIMES: Table<5> = Table {
    file_name: "stop_times.txt",
    columns: [
        Required("trip_id"),
        Required("stop_id"),
        Required("stop_sequence"),
        Optional("departure_time"),
        Optional("arrival_time"),
    ],
    max_rows: 4_000_000,
    max_bytes: 256 * MEGABYTE,
};
const SHAPES: Table<4> = Table {
    file_name: "shapes.txt",
    columns: [
        Required("shape_id"),
        Required("shape_pt_sequence"),
        Required("shape_pt_lat"),
        Required("shape_pt_lon"),
    ],
    max_rows: 500_000,
    max_bytes: 32 * MEGABYTE,
};

/// Parses a GTFS ZIP file. Stops outside the city and routes of other modes are omitted, with
/// the rows that refer to them.
pub fn parse_feed(content: &[u8], import_date: NaiveDate) -> anyhow::Result<Feed> {
    let mut archive = Archive::open(content)?;
    let stops = read_stops(&mut archive)?;
    let routes = read_routes(&mut archive)?;
    let services = read_services(&mut archive, import_date)?;
    let trips = read_trips(&mut archive, &routes, &services)?;
    let undated_count = trips
        .rows
        .iter()
        .filter(|trip| trip.service_index.is_none())
        .count();
    if undated_count > 0 {
        tracing::warn!("trips.txt: the calendar lacks the service_id of {undated_count} trips");
    }
    Ok(Feed {
        start_date: read_start_date(&mut archive),
        shapes: read_shapes(&mut archive)?,
        stop_times: read_stop_times(&mut archive, &trips, &stops)?,
        stops: stops.rows,
        routes: routes.rows,
        services: services.rows,
        trips: trips.rows,
    })
}

fn read_stops(archive: &mut Archive) -> anyhow::Result<IndexedRows<Stop>> {
    let mut stops = IndexedRows::new();
    archive.read_table(&STOPS, |[id, code, name, lat, lon]| {
        if let Some(position) = parse_position(lat, lon)? {
            let number = code.trim_start_matches(char::is_alphabetic).parse().ok();
            stops.insert(
                id,
                Stop {
                    id: id.to_owned(),
                    number,
                    name: normalize_text(name),
                    position,
                },
            );
        }
        Ok(())
    })?;
    Ok(stops)
}

fn read_routes(archive: &mut Archive) -> anyhow::Result<IndexedRows<Route>> {
    let mut routes = IndexedRows::new();
    archive.read_table(&ROUTES, |[id, route_type, short_name, long_name, color]| {
        // Basic and extended route types.
        let route_type = match parse_field::<u16>("route_type", route_type)? {
            0 | 900..=999 => RouteType::Tram,
            3 | 700..=799 => RouteType::Bus,
            _ => return Ok(()),
        };
        routes.insert(
            id,
            Route {
                route_type,
                short_name: short_name.to_owned(),
                long_name: long_name.to_owned(),
                color: parse_color(color),
            },
        );
        Ok(())
    })?;
    Ok(routes)
}

fn read_trips(
    archive: &mut Archive,
    routes: &IndexedRows<Route>,
    services: &IndexedRows<Service>,
) -> anyhow::Result<IndexedRows<Trip>> {
    let mut trips = IndexedRows::new();
    archive.read_table(
        &TRIPS,
        |[id, route_id, service_id, direction_id, headsign, shape_id]| {
            if let Some(&route_index) = routes.indices.get(route_id) {
                let service_index = services.indices.get(service_id).copied().map(u16::try_from);
                trips.insert(
                    id,
                    Trip {
                        route_index,
                        service_index: service_index.transpose().context("too many services")?,
                        direction: u8::from(
                            !direction_id.is_empty() && parse_flag("direction_id", direction_id)?,
                        ),
                        headsign: headsign.into(),
                        shape_id: shape_id.into(),
                    },
                );
            }
            Ok(())
        },
    )?;
    Ok(trips)
}

fn read_stop_times(
    archive: &mut Archive,
    trips: &IndexedRows<Trip>,
    stops: &IndexedRows<Stop>,
) -> anyhow::Result<Vec<StopTime>> {
    let mut stop_times = Vec::new();
    // The rows of a trip are normally consecutive, so its id is looked up once.
    let mut current_trip_id = String::new();
    let mut current_trip_index = None;
    let mut omitted_count = 0;
    archive.read_table(
        &STOP_TIMES,
        |[trip_id, stop_id, sequence, departure, arrival]| {
            if trip_id != current_trip_id {
                trip_id.clone_into(&mut current_trip_id);
                current_trip_index = trips.indices.get(trip_id);
            }
            if let (Some(&trip_index), Some(&stop_index)) =
                (current_trip_index, stops.indices.get(stop_id))
            {
                let time = if departure.is_empty() {
                    arrival
                } else {
                    departure
                };
                stop_times.push(StopTime {
                    trip_index: trip_index.try_into()?,
                    sequence: parse_field("stop_sequence", sequence)?,
                    stop_index: stop_index.try_into()?,
                    departure_s: (!time.is_empty()).then(|| parse_time(time)).transpose()?,
                });
            } else {
                omitted_count += 1;
            }
            Ok(())
        },
    )?;
    if omitted_count > 0 {
        tracing::warn!(
            "stop_times.txt: {omitted_count} rows have an unknown or omitted trip or stop"
        );
    }
    stop_times.sort_unstable_by_key(|stop_time| (stop_time.trip_index, stop_time.sequence));
    Ok(stop_times)
}

fn read_shapes(archive: &mut Archive) -> anyhow::Result<HashMap<String, Vec<Point>>> {
    let mut shapes: HashMap<String, Vec<(u32, Point)>> = HashMap::new();
    if archive.contains_file(SHAPES.file_name) {
        archive.read_table(&SHAPES, |[id, sequence, lat, lon]| {
            let sequence = parse_field("shape_pt_sequence", sequence)?;
            if let Some(point) = parse_position(lat, lon)? {
                shapes
                    .entry(id.to_owned())
                    .or_default()
                    .push((sequence, point));
            }
            Ok(())
        })?;
    }
    let ordered_shapes = shapes.into_iter().map(|(id, mut points)| {
        points.sort_by_key(|(sequence, _)| *sequence);
        (id, points.into_iter().map(|(_, point)| point).collect())
    });
    Ok(ordered_shapes.collect())
}

/// `None` outside the city, and for the kinds of stop that need no position.
fn parse_position(lat: &str, lon: &str) -> anyhow::Result<Option<Point>> {
    if lat.is_empty() && lon.is_empty() {
        return Ok(None);
    }
    let point = Point {
        lat: parse_field("latitude", lat)?,
        lon: parse_field("longitude", lon)?,
    };
    Ok(is_inside_city(point).then_some(point))
}

fn parse_color(text: &str) -> Option<String> {
    let digits = text.trim_start_matches('#');
    let is_valid = digits.len() == 6 && digits.bytes().all(|digit| digit.is_ascii_hexdigit());
    is_valid.then(|| format!("#{}", digits.to_ascii_uppercase()))
}

/// Parses `H:MM:SS`, whose hour can exceed 23, into seconds.
fn parse_time(text: &str) -> anyhow::Result<u32> {
    let mut components = text
        .split(':')
        .map(|component| component.parse::<u8>().ok());
    let mut seconds = 0;
    for _ in 0..3 {
        let component = components
            .next()
            .flatten()
            .with_context(|| format!("invalid time {text:?}"))?;
        seconds = seconds * 60 + u32::from(component);
    }
    ensure!(components.next().is_none(), "invalid time {text:?}");
    Ok(seconds)
}
