//! Chooses the published date whose trips describe a line's service on a given date.

use std::collections::{BTreeMap, BTreeSet};

use chrono::{Datelike, NaiveDate};

use crate::upstream::gtfs::Service;

/// A weekday is a regular service day if the line's most frequent weekday has fewer than this
/// many times its dates. That excludes a night line's holiday Mondays, and keeps the weekdays
/// that the file omits for part of its period.
const MAX_WEEKDAY_COUNT_RATIO: usize = 4;
/// Enough weeks to outvote holidays, and few enough to follow a change of season.
const RECENT_DATE_COUNT: usize = 9;

#[derive(Default)]
pub struct LineCalendar {
    trip_counts: BTreeMap<NaiveDate, usize>,
    cancelled_dates: BTreeSet<NaiveDate>,
}

impl LineCalendar {
    pub fn add_service(&mut self, service: &Service, trip_count: usize) {
        for date in &service.dates {
            *self.trip_counts.entry(*date).or_default() += trip_count;
        }
        self.cancelled_dates.extend(&service.cancelled_dates);
    }

    pub fn get_last_date(&self) -> Option<NaiveDate> {
        self.trip_counts.keys().next_back().copied()
    }

    /// Returns `date` itself if it has trips. The published file omits whole weeks of lines that
    /// do run, so any other date takes the usual service of its weekday unless it is cancelled.
    pub fn find_reference_date(&self, date: NaiveDate) -> Option<NaiveDate> {
        if self.trip_counts.contains_key(&date) {
            Some(date)
        } else if self.cancelled_dates.contains(&date) {
            None
        } else {
            self.find_usual_date(date)
        }
    }

    /// The latest date on the weekday of `date` that has that weekday's most common trip count.
    fn find_usual_date(&self, date: NaiveDate) -> Option<NaiveDate> {
        let get_weekday_index = |date: &NaiveDate| date.weekday().num_days_from_monday() as usize;
        let mut date_counts = [0; 7];
        for other_date in self.trip_counts.keys() {
            date_counts[get_weekday_index(other_date)] += 1;
        }
        if date_counts[get_weekday_index(&date)] * MAX_WEEKDAY_COUNT_RATIO
            <= date_counts.into_iter().max()?
        {
            return None;
        }

        let recent_dates: Vec<_> = self
            .trip_counts
            .iter()
            .rev()
            .filter(|(other_date, _)| other_date.weekday() == date.weekday())
            .take(RECENT_DATE_COUNT)
            .collect();
        let usual_date = recent_dates.iter().max_by_key(|(date, trip_count)| {
            let equal_dates = recent_dates.iter().filter(|(_, other)| other == trip_count);
            (equal_dates.count(), *date)
        });
        usual_date.map(|(date, _)| **date)
    }
}
