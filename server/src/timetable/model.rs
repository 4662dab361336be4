//! The timetable of a stop as the API publishes it.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Timetable {
    /// The last date on which the published timetable has trips of this mode.
    pub valid_until: NaiveDate,
    /// One per line and direction that can be boarded at the stop.
    pub services: Vec<TimetableService>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimetableService {
    /// The id of a `BusLine`, or `L1` for the tram.
    pub line_id: String,
    /// `A` or `B` for the tram, `0` or `1` for a bus.
    pub direction: String,
    pub destination: String,
    /// From yesterday's service date through 7 days ahead. Days without service are omitted.
    pub days: Vec<TimetableDay>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimetableDay {
    /// The service date, whose last departures can fall on the next calendar day.
    pub date: NaiveDate,
    /// The date of the published timetable whose trips were used.
    pub reference_date: NaiveDate,
    /// The published timetable has no trips of the line on `date`, so
    /// the figures are those usual on its weekday.
    pub is_expired: bool,
    pub first_departure: DateTime<Utc>,
    pub last_departure: DateTime<Utc>,
    /// The usual interval in each hour after `firstDeparture`; null in an hour without service.
    #[serde(rename = "hourlyHeadways_min")]
    pub hourly_headways_min: Vec<Option<u32>>,
    /// Minutes from `firstDeparture` to each departure; empty when `isExpired`.
    #[serde(rename = "departureOffsets_min")]
    pub departure_offsets_min: Vec<u32>,
}
