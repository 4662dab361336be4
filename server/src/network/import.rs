use chrono::{DateTime, Utc};

use super::Network;
use super::bus::build_bus_network;
use super::patterns::find_main_patterns;
use super::tram::build_tram_stops;
use crate::prepared_response::hash_content;
use crate::timetable::Schedule;
use crate::upstream::gtfs::parse_feed;

/// Builds and validates the network of a GTFS ZIP file.
///
/// Trips of all dates count, because the published file is often past its end date.
pub fn import_network(content: &[u8], fetched_at: DateTime<Utc>) -> anyhow::Result<Network> {
    let feed = parse_feed(content, fetched_at.date_naive())?;
    let patterns = find_main_patterns(&feed);
    let tram_stops = build_tram_stops(&patterns)?;
    let (bus_lines, bus_poles) = build_bus_network(&patterns)?;
    let valid_from = feed.start_date;
    let version = hash_content(&serde_json::to_vec(&(
        valid_from,
        &tram_stops,
        &bus_lines,
        &bus_poles,
    ))?);
    let schedule = Schedule::build(&feed, &tram_stops, &bus_lines)?;
    Ok(Network {
        version,
        fetched_at,
        valid_from,
        tram_stops,
        bus_lines,
        bus_poles,
        schedule,
    })
}
