//! Builds the timetable of a stop on request and keeps its response for the day.

use std::sync::Arc;

use chrono::{DateTime, Days, NaiveDate, Utc};
use moka::future::Cache;

use super::day::get_local_date;
use super::index::StopDepartures;
use super::{Schedule, Timetable, TimetableService};
use crate::error::ApiError;
use crate::network::{BusPole, Network, TramDirection, TramStop};
use crate::prepared_response::PreparedResponse;
use crate::upstream::gtfs::RouteType;

/// Yesterday, whose service can still be running, today and 7 more days for use offline.
const DAY_COUNT: usize = 9;
const SHARED_MAX_AGE_S: u32 = 300;
/// A response has 2 to 40 kB, and about a millisecond rebuilds it.
const MAX_RESPONSE_COUNT: u64 = 256;

/// The responses for one network. A refresh of the network replaces them.
pub struct TimetableResponses(Cache<(RouteType, String, NaiveDate), Arc<PreparedResponse>>);

impl Default for TimetableResponses {
    fn default() -> Self {
        Self(Cache::new(MAX_RESPONSE_COUNT))
    }
}

impl TimetableResponses {
    /// `stop_id` is the id of a tram stop or a bus pole, according to `route_type`.
    pub async fn get(
        &self,
        network: &Network,
        route_type: RouteType,
        stop_id: String,
        now: DateTime<Utc>,
    ) -> Result<Arc<PreparedResponse>, ApiError> {
        let key = (route_type, stop_id, get_local_date(now));
        if let Some(response) = self.0.get(&key).await {
            return Ok(response);
        }
        let (_, stop_id, today) = &key;
        let unknown_id = |resource| ApiError::UnknownId {
            parameter: "stopId",
            resource,
        };
        let timetable = match route_type {
            RouteType::Tram => {
                let stop = network
                    .find_tram_stop(stop_id)
                    .ok_or(unknown_id("tram stop"))?;
                build_tram_timetable(network, stop, *today)
            }
            RouteType::Bus => {
                let pole = network
                    .find_bus_pole(stop_id)
                    .ok_or(unknown_id("bus pole"))?;
                build_bus_timetable(network, pole, *today)
            }
        };
        let response = Arc::new(PreparedResponse::new(&timetable, SHARED_MAX_AGE_S)?);
        self.0.insert(key, response.clone()).await;
        Ok(response)
    }
}

fn build_tram_timetable(network: &Network, stop: &TramStop, today: NaiveDate) -> Timetable {
    let schedule = &network.schedule;
    let services = stop.platforms.iter().filter_map(|platform| {
        let terminus = match platform.direction {
            TramDirection::A => network.tram_stops.last(),
            TramDirection::B => network.tram_stops.first(),
        };
        let destination = &terminus?.name;
        let departures = schedule.find_tram_departures(&stop.id, platform.direction)?;
        let direction = format!("{:?}", platform.direction);
        Some(build_service(
            schedule,
            departures,
            direction,
            destination,
            today,
        ))
    });
    Timetable {
        valid_until: schedule.tram_valid_until,
        services: services.collect(),
    }
}

fn build_bus_timetable(network: &Network, pole: &BusPole, today: NaiveDate) -> Timetable {
    let schedule = &network.schedule;
    let services = network.bus_lines.iter().flat_map(|line| {
        line.directions.iter().filter_map(move |direction| {
            let departures =
                schedule.find_departures(RouteType::Bus, &pole.id, &line.id, direction.dir)?;
            let dir = direction.dir.to_string();
            Some(build_service(
                schedule,
                departures,
                dir,
                &direction.headsign,
                today,
            ))
        })
    });
    Timetable {
        valid_until: schedule.bus_valid_until,
        services: services.collect(),
    }
}

fn build_service(
    schedule: &Schedule,
    departures: &StopDepartures,
    direction: String,
    destination: &str,
    today: NaiveDate,
) -> TimetableService {
    let dates = (today - Days::new(1)).iter_days().take(DAY_COUNT);
    TimetableService {
        line_id: departures.line_id.clone(),
        direction,
        destination: destination.to_owned(),
        days: dates
            .filter_map(|date| schedule.build_day(departures, date))
            .collect(),
    }
}
