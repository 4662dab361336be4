//! The operators' GTFS file, parsed into index-based tables.
//!
//! A [`Feed`] exists only during an import; the server keeps what it derives from it.

mod calendar;
mod feed_info;
mod parser;
mod table;

use std::collections::{BTreeSet, HashMap};

use chrono::NaiveDate;
pub use parser::parse_feed;

use crate::geography::Point;

pub struct Feed {
    pub start_date: Option<NaiveDate>,
    pub stops: Vec<Stop>,
    pub routes: Vec<Route>,
    pub services: Vec<Service>,
    pub trips: Vec<Trip>,
    pub shapes: HashMap<String, Vec<Point>>,
    /// Ordered by trip, then by sequence.
    stop_times: Vec<StopTime>,
}

impl Feed {
    /// Yields each trip that has at least two stop times, with those in travel order.
    pub fn iter_trips(&self) -> impl Iterator<Item = (&Trip, &[StopTime])> {
        self.stop_times
            .chunk_by(|left, right| left.trip_index == right.trip_index)
            .filter(|stop_times| stop_times.len() >= 2)
            .map(|stop_times| (&self.trips[stop_times[0].trip_index as usize], stop_times))
    }
}

pub struct Stop {
    pub id: String,
    /// The number in `stop_code`: `PA00688` is pole 688.
    pub number: Option<u32>,
    pub name: String,
    pub position: Point,
}

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub enum RouteType {
    Tram,
    Bus,
}

pub struct Route {
    pub route_type: RouteType,
    pub short_name: String,
    pub long_name: String,
    /// `#RRGGBB`.
    pub color: Option<String>,
}

#[derive(Default)]
pub struct Service {
    pub dates: BTreeSet<NaiveDate>,
    /// The dates that `calendar_dates.txt` removes.
    pub cancelled_dates: Vec<NaiveDate>,
}

pub struct Trip {
    pub route_index: usize,
    /// `None` when the calendar does not define the trip's service.
    pub service_index: Option<u16>,
    pub direction: u8,
    pub headsign: Box<str>,
    pub shape_id: Box<str>,
}

/// Kept to 16 bytes, because the real feed has 870,000 of them.
pub struct StopTime {
    trip_index: u32,
    sequence: u16,
    pub stop_index: u16,
    /// Seconds from the start of the service day, which can exceed 24 hours.
    /// `None` between timepoints.
    pub departure_s: Option<u32>,
}
