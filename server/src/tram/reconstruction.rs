//! Reconstructs the trams of one direction from the platforms' lists and projects them onwards.
//!
//! A platform lists only its next two trams, without vehicle ids and in whole minutes. The
//! platforms are visited in travel order with the queue of trams seen so far. Trams do not
//! overtake, so each listed arrival is either the next tram of the queue or one that no earlier
//! platform lists. The trams that remain in the queue are the platform's projected arrivals.

use std::collections::VecDeque;

use chrono::{DateTime, TimeDelta, Utc};

use super::EstimateSource;

/// Two estimates for one tram differ by up to a minute through rounding alone.
const ROUNDING_TOLERANCE: TimeDelta = TimeDelta::seconds(60);
/// Resolves ambiguous lists in favour of fewer trams: a rider must not wait for a duplicate.
const NEW_TRAM_COST: TimeDelta = TimeDelta::seconds(45);
/// Below `NEW_TRAM_COST`, because a tram's destination can change during its trip.
const DESTINATION_MISMATCH_COST: TimeDelta = TimeDelta::seconds(40);
/// A projected tram stays at least this far behind the tram ahead.
const MIN_HEADWAY: TimeDelta = TimeDelta::seconds(30);

#[derive(Clone, Debug, PartialEq)]
pub struct Tram {
    pub eta: DateTime<Utc>,
    pub destination: Destination,
    pub units: u8,
    pub source: EstimateSource,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Destination {
    /// Index, in travel order, of the platform at which the trip ends.
    pub platform_index: usize,
    pub name: String,
}

#[derive(Debug)]
pub struct PlatformObservation {
    /// Scheduled time from the origin.
    pub running_time: TimeDelta,
    /// The live arrivals ordered by `eta`; empty when the platform is missing from the feed.
    pub trams: Vec<Tram>,
}

/// Returns, for each platform, the trams that can be boarded there, ordered by `eta`.
///
/// Live arrivals are returned unaltered, followed by the projected ones.
pub fn reconstruct_arrivals(
    platforms: Vec<PlatformObservation>,
    now: DateTime<Utc>,
) -> Vec<Vec<Tram>> {
    let mut queue: VecDeque<Tram> = VecDeque::new();
    let mut previous_running_time = TimeDelta::zero();
    // The latest ETA of a tram that has already passed the last platform with a list.
    let mut latest_unlisted_eta = now;
    let mut arrivals = Vec::with_capacity(platforms.len());

    for (index, platform) in platforms.into_iter().enumerate() {
        let leg_time = platform.running_time - previous_running_time;
        previous_running_time = platform.running_time;
        latest_unlisted_eta += leg_time;
        for tram in &mut queue {
            tram.eta += leg_time;
            tram.source = EstimateSource::Projected;
        }

        let mut live_trams = platform.trams;
        live_trams.retain(|tram| tram.destination.platform_index > index);
        queue.retain(|tram| tram.destination.platform_index > index);

        if !live_trams.is_empty() {
            let alignment = align_trams(&live_trams, queue.make_contiguous(), latest_unlisted_eta);
            queue.drain(..alignment.match_count);
            queue = live_trams.into_iter().chain(queue).collect();
            latest_unlisted_eta = now;
        }
        arrivals.push(enforce_headway(&queue));
    }
    arrivals
}

#[derive(Clone, Copy, Default)]
struct Alignment {
    cost: TimeDelta,
    /// How many trams at the front of the queue are among the live trams.
    match_count: usize,
}

/// Finds the order-preserving assignment of `live_trams` to `queue` that best explains their ETAs.
fn align_trams(
    live_trams: &[Tram],
    queue: &[Tram],
    latest_unlisted_eta: DateTime<Utc>,
) -> Alignment {
    let ([live_tram, later_live_trams @ ..], [queued_tram, later_queue @ ..]) = (live_trams, queue)
    else {
        return Alignment::default();
    };

    let mut matched = align_trams(later_live_trams, later_queue, latest_unlisted_eta);
    matched.match_count += 1;
    matched.cost +=
        ((live_tram.eta - queued_tram.eta).abs() - ROUNDING_TOLERANCE).max(TimeDelta::zero());
    if live_tram.destination != queued_tram.destination {
        matched.cost += DESTINATION_MISMATCH_COST;
    }

    let mut unmatched = align_trams(later_live_trams, queue, latest_unlisted_eta);
    unmatched.cost += NEW_TRAM_COST + (live_tram.eta - latest_unlisted_eta).max(TimeDelta::zero());

    if matched.cost <= unmatched.cost {
        matched
    } else {
        unmatched
    }
}

fn enforce_headway(queue: &VecDeque<Tram>) -> Vec<Tram> {
    let mut trams: Vec<Tram> = queue.iter().cloned().collect();
    for index in 1..trams.len() {
        if trams[index].source == EstimateSource::Projected {
            trams[index].eta = trams[index].eta.max(trams[index - 1].eta + MIN_HEADWAY);
        }
    }
    trams
}
