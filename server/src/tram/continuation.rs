//! Continues the observed headway for trams that have not left the origin yet.
//!
//! No platform lists them, so near the origin the known trams span only a few minutes.

use std::ops::RangeInclusive;

use chrono::{DateTime, TimeDelta, Utc};

use super::EstimateSource;
use super::reconstruction::{Destination, Tram};
use crate::network::TramPlatform;

/// The platforms, from the origin, whose lists show the headway at which trams are leaving.
const OBSERVED_PLATFORM_COUNT: usize = 6;
/// A shorter interval is two bunched trams, and a longer one is not a regular service.
const VALID_HEADWAYS: RangeInclusive<TimeDelta> = TimeDelta::minutes(3)..=TimeDelta::minutes(30);

/// Appends projected trams up to `horizon` to the `arrivals` of each of `platforms`.
///
/// Both are in travel order. `list_service_periods` gives a platform's scheduled service, outside
/// which nothing is appended.
pub fn continue_headway(
    platforms: &[&TramPlatform],
    arrivals: &mut [Vec<Tram>],
    horizon: DateTime<Utc>,
    list_service_periods: impl Fn(&TramPlatform) -> Vec<RangeInclusive<DateTime<Utc>>>,
) {
    // An origin that lists a single tram knows of none after it.
    let ([_, .., last_tram], Some(headway)) = (&arrivals[0][..], measure_headway(arrivals)) else {
        return;
    };
    let last_departure = last_tram.eta;
    // When every tram from the origin ends at the same stop, the line may be closed beyond it.
    let destination = if arrivals[0]
        .iter()
        .all(|tram| tram.destination == last_tram.destination)
    {
        last_tram.destination.clone()
    } else {
        Destination {
            platform_index: platforms.len() - 1,
            name: platforms[platforms.len() - 1].name.clone(),
        }
    };

    for (platform, trams) in platforms[..destination.platform_index].iter().zip(arrivals) {
        let service_periods = list_service_periods(platform);
        // The last known tram can be a short working that does not reach this platform.
        let scheduled_eta = last_departure + TimeDelta::seconds(platform.running_time_s.into());
        let last_eta = trams
            .last()
            .map_or(scheduled_eta, |tram| tram.eta.max(scheduled_eta));
        let etas = (1..)
            .map(|count| last_eta + headway * count)
            .take_while(|eta| {
                *eta <= horizon && service_periods.iter().any(|period| period.contains(eta))
            });
        trams.extend(etas.map(|eta| Tram {
            eta,
            destination: destination.clone(),
            units: 1,
            source: EstimateSource::Projected,
        }));
    }
}

/// The median interval between the live arrivals of the first platforms.
fn measure_headway(arrivals: &[Vec<Tram>]) -> Option<TimeDelta> {
    let mut intervals: Vec<_> = arrivals
        .iter()
        .take(OBSERVED_PLATFORM_COUNT)
        .flat_map(|trams| trams.windows(2))
        .filter(|pair| pair[1].source == EstimateSource::Live)
        .map(|pair| pair[1].eta - pair[0].eta)
        .filter(|interval| VALID_HEADWAYS.contains(interval))
        .collect();
    intervals.sort_unstable();
    intervals.get(intervals.len() / 2).copied()
}
