//! Projects the estimates of the preceding poles to a pole whose own request fails.

use std::cmp::Reverse;
use std::collections::BTreeMap;

use chrono::TimeDelta;

use super::resolution::LineArrivals;
use crate::network::{BusLine, BusLineKind, BusPole, Network};
use crate::tram::EstimateSource;

/// A pole from which one or more lines continue directly to the failing pole.
pub struct PrecedingPole<'a> {
    pub pole: &'a BusPole,
    legs: Vec<Leg<'a>>,
}

struct Leg<'a> {
    line: &'a BusLine,
    dir: u8,
    running_time: TimeDelta,
}

/// Returns first the poles that cover the most lines, daytime lines before night lines.
///
/// A direction that starts at `pole_id` has no preceding pole, and one that ends there cannot be
/// boarded.
pub fn find_preceding_poles<'a>(network: &'a Network, pole_id: &str) -> Vec<PrecedingPole<'a>> {
    let mut legs_by_pole_id: BTreeMap<_, Vec<_>> = BTreeMap::new();
    for line in &network.bus_lines {
        for direction in &line.directions {
            let (pole_ids, times_s) = (&direction.pole_ids, &direction.running_times_s);
            for index in (1..pole_ids.len() - 1).filter(|index| pole_ids[*index] == pole_id) {
                let legs = legs_by_pole_id.entry(&pole_ids[index - 1]).or_default();
                legs.push(Leg {
                    line,
                    dir: direction.dir,
                    running_time: TimeDelta::seconds((times_s[index] - times_s[index - 1]).into()),
                });
            }
        }
    }
    let mut poles: Vec<_> = legs_by_pole_id
        .into_iter()
        .filter_map(|(id, legs)| {
            let pole = network.find_bus_pole(id)?;
            Some(PrecedingPole { pole, legs })
        })
        .collect();
    poles.sort_by_key(|PrecedingPole { legs, .. }| {
        let daytime_legs = legs
            .iter()
            .filter(|leg| leg.line.kind != BusLineKind::Night);
        Reverse((daytime_legs.count(), legs.len()))
    });
    poles
}

impl PrecedingPole<'_> {
    /// Adds the running time to those `entries` of this pole that continue to the failing pole.
    pub fn project_arrivals(&self, entries: Vec<LineArrivals>) -> Vec<LineArrivals> {
        entries
            .into_iter()
            .filter(|entry| entry.destination != self.pole.street)
            .filter_map(|entry| {
                let leg = self
                    .legs
                    .iter()
                    .find(|leg| leg.line.id == entry.line_id && Some(leg.dir) == entry.dir)?;
                Some(LineArrivals {
                    etas: entry
                        .etas
                        .iter()
                        .map(|eta| *eta + leg.running_time)
                        .collect(),
                    source: EstimateSource::Projected,
                    ..entry
                })
            })
            .collect()
    }
}
