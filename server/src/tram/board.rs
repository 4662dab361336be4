//! Combines the platform reports with the network into the arrivals of every stop.

use std::collections::{BTreeSet, HashMap};

use chrono::{DateTime, TimeDelta, Utc};

use super::EstimateSource;
use super::continuation::continue_headway;
use super::destination::DestinationResolver;
use super::reconstruction::{PlatformObservation, Tram, reconstruct_arrivals};
use crate::network::{Network, TramDirection, TramPlatform, TramStop};
use crate::upstream::UpstreamError;
use crate::upstream::tram::PlatformReport;

/// Limits projected arrivals only; a live one is always listed.
const PROJECTION_HORIZON: TimeDelta = TimeDelta::minutes(30);

pub struct StopBoard {
    pub stop_id: String,
    /// Both directions, ordered by `eta`.
    pub trams: Vec<(TramDirection, Tram)>,
    pub notices: BTreeSet<String>,
}

pub fn build_boards(
    network: &Network,
    reports: &HashMap<String, PlatformReport>,
    now: DateTime<Utc>,
) -> Result<Vec<StopBoard>, UpstreamError> {
    let stops = &network.tram_stops;
    let horizon = now + PROJECTION_HORIZON;
    let mut trams_by_platform = HashMap::new();
    for direction in [TramDirection::A, TramDirection::B] {
        let platforms = list_platforms(stops, direction);
        check_coverage(&platforms, reports)?;
        let mut arrivals = reconstruct_arrivals(observe_platforms(&platforms, reports), now);
        continue_headway(&platforms, &mut arrivals, horizon, |platform| {
            network
                .find_stop_of_platform(&platform.id)
                .map_or_else(Vec::new, |stop| {
                    network
                        .schedule
                        .list_tram_service_periods(&stop.id, direction, now)
                })
        });
        trams_by_platform.extend(
            platforms
                .iter()
                .map(|platform| (direction, &platform.id))
                .zip(arrivals),
        );
    }

    let boards = stops.iter().map(|stop| {
        let mut board = StopBoard {
            stop_id: stop.id.clone(),
            trams: Vec::new(),
            notices: BTreeSet::new(),
        };
        for platform in &stop.platforms {
            let trams = trams_by_platform
                .remove(&(platform.direction, &platform.id))
                .into_iter()
                .flatten();
            let listed_trams =
                trams.filter(|tram| tram.source == EstimateSource::Live || tram.eta <= horizon);
            board
                .trams
                .extend(listed_trams.map(|tram| (platform.direction, tram)));
            if let Some(report) = reports.get(&platform.id) {
                board.notices.extend(report.notices.iter().cloned());
            }
        }
        board.trams.sort_by_key(|(_, tram)| tram.eta);
        board
    });
    Ok(boards.collect())
}

/// A truncated, partly frozen or unparsable list must not read as "no trams expected".
fn check_coverage(
    platforms: &[&TramPlatform],
    reports: &HashMap<String, PlatformReport>,
) -> Result<(), UpstreamError> {
    let reported_count = platforms
        .iter()
        .filter(|platform| reports.contains_key(&platform.id))
        .count();
    if reported_count * 2 <= platforms.len() {
        return Err(UpstreamError::InvalidData(format!(
            "only {reported_count} of the {} platforms of a direction have a valid row",
            platforms.len()
        )));
    }
    Ok(())
}

/// Returns the platforms of `direction` in travel order.
fn list_platforms(stops: &[TramStop], direction: TramDirection) -> Vec<&TramPlatform> {
    let mut platforms: Vec<_> = stops
        .iter()
        .flat_map(|stop| &stop.platforms)
        .filter(|platform| platform.direction == direction)
        .collect();
    if direction == TramDirection::B {
        platforms.reverse();
    }
    platforms
}

fn observe_platforms(
    platforms: &[&TramPlatform],
    reports: &HashMap<String, PlatformReport>,
) -> Vec<PlatformObservation> {
    let resolver = DestinationResolver::new(platforms);
    let observations = platforms.iter().enumerate().map(|(index, platform)| {
        let arrivals = reports
            .get(&platform.id)
            .into_iter()
            .flat_map(|report| &report.arrivals);
        let trams = arrivals.map(|arrival| Tram {
            eta: arrival.eta,
            destination: resolver.resolve(&arrival.destination, index),
            units: arrival.units,
            source: EstimateSource::Live,
        });
        PlatformObservation {
            running_time: TimeDelta::seconds(platform.running_time_s.into()),
            trams: trams.collect(),
        }
    });
    observations.collect()
}
