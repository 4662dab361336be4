//! Every scheduled departure, with the calendar that selects those of a date.

use std::collections::HashMap;
use std::ops::RangeInclusive;

use anyhow::Context;
use chrono::{DateTime, Days, NaiveDate, Utc};

use super::TimetableDay;
use super::calendar::LineCalendar;
use super::day::{build_day, get_local_date};
use super::index::{DepartureIndex, StopDepartures, TRAM_LINE_ID, get_line_id, index_departures};
use crate::network::{BusLine, TramDirection, TramStop};
use crate::upstream::gtfs::{Feed, RouteType};

pub struct Schedule {
    pub tram_valid_until: NaiveDate,
    pub bus_valid_until: NaiveDate,
    /// Ascending dates, by service index.
    service_dates: Vec<Box<[NaiveDate]>>,
    calendars_by_line_id: HashMap<String, LineCalendar>,
    departures_by_stop: DepartureIndex,
}

impl Schedule {
    pub fn build(
        feed: &Feed,
        tram_stops: &[TramStop],
        bus_lines: &[BusLine],
    ) -> anyhow::Result<Self> {
        let calendars_by_line_id = build_calendars(feed);
        let find_last_date = |is_tram: bool| {
            calendars_by_line_id
                .iter()
                .filter(|(line_id, _)| (*line_id == TRAM_LINE_ID) == is_tram)
                .filter_map(|(_, calendar)| calendar.get_last_date())
                .max()
        };
        Ok(Self {
            tram_valid_until: find_last_date(true).context("no tram trip has a service date")?,
            bus_valid_until: find_last_date(false).context("no bus trip has a service date")?,
            service_dates: feed
                .services
                .iter()
                .map(|service| service.dates.iter().copied().collect())
                .collect(),
            departures_by_stop: index_departures(feed, tram_stops, bus_lines),
            calendars_by_line_id,
        })
    }

    pub fn find_tram_departures(
        &self,
        stop_id: &str,
        direction: TramDirection,
    ) -> Option<&StopDepartures> {
        self.find_departures(RouteType::Tram, stop_id, TRAM_LINE_ID, direction as u8)
    }

    /// Returns `None` if the direction cannot be boarded at the tram stop or pole `stop_id`.
    pub fn find_departures(
        &self,
        route_type: RouteType,
        stop_id: &str,
        line_id: &str,
        dir: u8,
    ) -> Option<&StopDepartures> {
        self.departures_by_stop
            .get(&(route_type, stop_id.to_owned()))?
            .iter()
            .find(|departures| departures.line_id == line_id && departures.dir == dir)
    }

    /// Returns `None` if the line does not serve the stop on the service date `date`.
    pub fn build_day(&self, stop: &StopDepartures, date: NaiveDate) -> Option<TimetableDay> {
        let calendar = self.calendars_by_line_id.get(&stop.line_id)?;
        let reference_date = calendar.find_reference_date(date)?;
        let departures = stop.departures.iter().filter(|departure| {
            let dates = &self.service_dates[usize::from(departure.service_index)];
            dates.binary_search(&reference_date).is_ok()
        });
        let minutes = departures.map(|departure| departure.minute.into());
        build_day(date, reference_date, minutes.collect())
    }

    /// The first to the last tram at a platform, on yesterday's and today's service dates.
    pub fn list_tram_service_periods(
        &self,
        stop_id: &str,
        direction: TramDirection,
        now: DateTime<Utc>,
    ) -> Vec<RangeInclusive<DateTime<Utc>>> {
        let today = get_local_date(now);
        self.find_tram_departures(stop_id, direction)
            .into_iter()
            .flat_map(|stop| [today - Days::new(1), today].map(|date| self.build_day(stop, date)))
            .flatten()
            .map(|day| day.first_departure..=day.last_departure)
            .collect()
    }
}

fn build_calendars(feed: &Feed) -> HashMap<String, LineCalendar> {
    let mut trip_counts = HashMap::new();
    for (trip, _) in feed.iter_trips() {
        if let Some(service_index) = trip.service_index {
            *trip_counts
                .entry((get_line_id(feed, trip), service_index))
                .or_default() += 1;
        }
    }
    let mut calendars: HashMap<_, LineCalendar> = HashMap::new();
    for ((line_id, service_index), trip_count) in trip_counts {
        let calendar = calendars.entry(line_id.to_owned()).or_default();
        calendar.add_service(&feed.services[usize::from(service_index)], trip_count);
    }
    calendars
}
