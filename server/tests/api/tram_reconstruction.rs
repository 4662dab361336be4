//! Property tests of the reconstruction on simulated lines whose vehicles are known.

use std::ops::RangeInclusive;

use chrono::{DateTime, TimeDelta, Utc};
use cierzo_server::tram::EstimateSource;
use cierzo_server::tram::reconstruction::{
    Destination, PlatformObservation, Tram, reconstruct_arrivals,
};
use proptest::collection::vec;
use proptest::option;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

const PLATFORM_COUNT: usize = 25;
const TERMINUS_INDEX: usize = PLATFORM_COUNT - 1;
const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;
/// Whole-minute rounding, plus the delays that accumulate along the line.
const MAX_ERROR_S: i64 = 60 + 5 * TERMINUS_INDEX as i64;

#[derive(Debug)]
struct Vehicle {
    /// Arrival time at each platform, negative where it has passed.
    arrivals_s: Vec<i64>,
    destination_index: usize,
}

#[derive(Debug)]
struct Line {
    running_times_s: Vec<i64>,
    /// In travel order.
    vehicles: Vec<Vehicle>,
    missing_platform_index: Option<usize>,
}

impl Line {
    /// The vehicles that will still stop at the platform for boarding, with their indices.
    fn iter_approaching(&self, index: usize) -> impl Iterator<Item = (usize, &Vehicle)> {
        let vehicles = self.vehicles.iter().enumerate();
        vehicles.filter(move |(_, vehicle)| {
            vehicle.arrivals_s[index] >= 0 && vehicle.destination_index > index
        })
    }

    fn iter_listed(&self, index: usize) -> impl Iterator<Item = (usize, &Vehicle)> {
        let count = if self.missing_platform_index == Some(index) {
            0
        } else {
            2
        };
        self.iter_approaching(index).take(count)
    }

    fn observe_platform(&self, index: usize) -> PlatformObservation {
        let trams = self.iter_listed(index).map(|(_, vehicle)| Tram {
            eta: NOW + TimeDelta::minutes(vehicle.arrivals_s[index] / 60),
            destination: Destination {
                platform_index: vehicle.destination_index,
                name: String::new(),
            },
            units: 1,
            source: EstimateSource::Live,
        });
        PlatformObservation {
            running_time: TimeDelta::seconds(self.running_times_s[index]),
            trams: trams.collect(),
        }
    }

    fn reconstruct_arrivals(&self) -> Vec<Vec<Tram>> {
        reconstruct_arrivals(
            (0..PLATFORM_COUNT)
                .map(|index| self.observe_platform(index))
                .collect(),
            NOW,
        )
    }

    /// Assigns each tram to a different real vehicle, in order. `None` if one has no counterpart.
    fn identify_vehicles(&self, index: usize, trams: &[Tram]) -> Option<Vec<usize>> {
        let mut candidates = self.iter_approaching(index);
        let vehicle_indices = trams.iter().map(|tram| {
            let (vehicle_index, _) = candidates.find(|(_, vehicle)| {
                let error_s = (tram.eta - NOW).num_seconds() - vehicle.arrivals_s[index];
                error_s.abs() <= MAX_ERROR_S
                    && vehicle.destination_index == tram.destination.platform_index
            })?;
            Some(vehicle_index)
        });
        vehicle_indices.collect()
    }
}

fn compute_prefix_sums(start: i64, steps: &[i64]) -> Vec<i64> {
    let sums = steps.iter().scan(start, |sum, step| {
        *sum += step;
        Some(*sum)
    });
    [start].into_iter().chain(sums).collect()
}

prop_compose! {
    /// A line with gaps of up to 20 minutes, short workings and at most one missing platform.
    fn generate_line(short_headways_s: RangeInclusive<i64>)(
        legs in vec((60..=160_i64, -5..=5_i64), TERMINUS_INDEX),
        headways_s in vec(prop_oneof![3 => short_headways_s, 1 => 300..=1200_i64], 20),
        short_workings in vec(option::weighted(0.15, 5..TERMINUS_INDEX), 21),
        first_departure_s in -3000..=0_i64,
        missing_platform_index in option::of(0..PLATFORM_COUNT),
    ) -> Line {
        let scheduled_legs_s: Vec<_> = legs.iter().map(|(leg_s, _)| *leg_s).collect();
        let actual_legs_s: Vec<_> = legs.iter().map(|(leg_s, delay_s)| leg_s + delay_s).collect();
        let departures_s = compute_prefix_sums(first_departure_s, &headways_s);
        let vehicles = departures_s.into_iter().zip(short_workings).map(|(departure_s, end_index)| Vehicle {
            arrivals_s: compute_prefix_sums(departure_s, &actual_legs_s),
            destination_index: end_index.unwrap_or(TERMINUS_INDEX),
        });
        Line { running_times_s: compute_prefix_sums(0, &scheduled_legs_s), vehicles: vehicles.collect(), missing_platform_index }
    }
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 1000, rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn no_tram_is_duplicated_or_invented_even_when_bunched(line in generate_line(45..=300)) {
        for (index, trams) in line.reconstruct_arrivals().iter().enumerate() {
            prop_assert!(line.identify_vehicles(index, trams).is_some(), "platform {index}: {trams:?}");
        }
    }

    #[test]
    fn live_arrivals_come_first_and_unaltered(line in generate_line(45..=300)) {
        for (index, trams) in line.reconstruct_arrivals().iter().enumerate() {
            prop_assert!(trams.starts_with(&line.observe_platform(index).trams));
        }
    }

    /// Whole minutes cannot distinguish trams that are closer together than this.
    #[test]
    fn no_listed_tram_is_omitted_further_down_the_line(line in generate_line(180..=420)) {
        for (index, trams) in line.reconstruct_arrivals().iter().enumerate() {
            let listed_indices: Vec<_> = (0..=index).flat_map(|earlier_index| line.iter_listed(earlier_index)).map(|(vehicle_index, _)| vehicle_index).collect();
            let expected = line.iter_approaching(index).filter(|(vehicle_index, _)| listed_indices.contains(vehicle_index));
            prop_assert_eq!(trams.len(), expected.count(), "platform {}: {:?}", index, trams);
        }
    }
}
