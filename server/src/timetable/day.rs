//! Summarises the departures of one service date.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::Europe::Madrid;

use super::TimetableDay;

/// A longer interval is a break in service and not a headway.
const MAX_HEADWAY_MIN: u32 = 120;

pub fn get_local_date(instant: DateTime<Utc>) -> NaiveDate {
    instant.with_timezone(&Madrid).date_naive()
}

/// `departures_min` count from the start of the service day. Returns `None` if there are none.
pub fn build_day(
    date: NaiveDate,
    reference_date: NaiveDate,
    mut departures_min: Vec<u32>,
) -> Option<TimetableDay> {
    departures_min.sort_unstable();
    departures_min.dedup();
    let (first_min, last_min) = (*departures_min.first()?, *departures_min.last()?);
    let offsets_min: Vec<_> = departures_min
        .iter()
        .map(|minute| minute - first_min)
        .collect();
    let day_start = compute_day_start(date)?;
    let is_expired = reference_date != date;
    Some(TimetableDay {
        date,
        reference_date,
        is_expired,
        first_departure: day_start + TimeDelta::minutes(first_min.into()),
        last_departure: day_start + TimeDelta::minutes(last_min.into()),
        hourly_headways_min: compute_hourly_headways(&offsets_min, last_min - first_min),
        departure_offsets_min: if is_expired { Vec::new() } else { offsets_min },
    })
}

/// GTFS times count from noon minus 12 hours, which is not midnight on the day of a DST transition.
fn compute_day_start(date: NaiveDate) -> Option<DateTime<Utc>> {
    let noon = date
        .and_hms_opt(12, 0, 0)?
        .and_local_timezone(Madrid)
        .single()?;
    Some(noon.to_utc() - TimeDelta::hours(12))
}

/// For each hour, the mean of the intervals between departures that overlap it.
fn compute_hourly_headways(offsets_min: &[u32], span_min: u32) -> Vec<Option<u32>> {
    (0..=span_min)
        .step_by(60)
        .map(|hour_start_min| {
            // An hour that starts with the last departure takes the interval before it.
            let start_min = hour_start_min.min(span_min.saturating_sub(1));
            let intervals_min: Vec<_> = offsets_min
                .windows(2)
                .filter(|pair| pair[1] > start_min && pair[0] < hour_start_min + 60)
                .map(|pair| pair[1] - pair[0])
                .filter(|interval_min| *interval_min <= MAX_HEADWAY_MIN)
                .collect();
            let count = intervals_min.len() as u32;
            (intervals_min.iter().sum::<u32>() + count / 2).checked_div(count)
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn headway_is_the_mean_interval_of_each_hour() {
        let offsets_min = [0, 20, 30, 50, 60, 90, 120];
        assert_eq!(
            compute_hourly_headways(&offsets_min, 120),
            [Some(15), Some(30), Some(30)]
        );
    }

    #[test]
    fn break_in_service_has_no_headway() {
        let offsets_min = [0, 30, 200, 220];
        assert_eq!(
            compute_hourly_headways(&offsets_min, 220),
            [Some(30), None, None, Some(20)]
        );
    }

    #[test]
    fn single_departure_has_no_headway() {
        assert_eq!(compute_hourly_headways(&[0], 0), [None]);
    }
}
