//! Chooses between the two bike sources and prepares the response.

use std::collections::BTreeMap;
use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};
use reqwest::Url;

use super::{BikeStation, BikeStationStatus, BikeStations};
use crate::clock::SharedClock;
use crate::network::{normalize_name, round_coordinate};
use crate::prepared_response::PreparedResponse;
use crate::upstream::bike::{StationReport, fetch_city_stations, fetch_gbfs_stations};
use crate::upstream::cache::{Snapshot, Source};
use crate::upstream::city::CityApi;
use crate::upstream::client::UpstreamClient;
use crate::upstream::{UpstreamError, run_with_timeout};

const SHARED_MAX_AGE_S: u32 = 10;
/// Each source's share of the deadline. The remainder lets a partial list be served in time.
const SOURCE_TIMEOUT_RATIO: f32 = 0.48;
/// A list with fewer usable stations is compared with GBFS; the city has served 132 of 276.
const MIN_COMPLETE_PERCENT: usize = 90;
/// A station that the sources omit keeps its last report for this long.
const MAX_ABSENCE: TimeDelta = TimeDelta::hours(24);
const MAX_STATION_COUNT: usize = 2_000;

pub struct BikeSource {
    pub city_api: CityApi,
    pub client: UpstreamClient,
    pub gbfs_url: Url,
    pub clock: SharedClock,
}

#[derive(Clone)]
pub struct KnownStation {
    station: BikeStation,
    /// When a source last listed the station. Its own `updated_at` stops while it is offline.
    listed_at: DateTime<Utc>,
}

pub struct BikeOutput {
    pub stations: Vec<BikeStation>,
    pub response: PreparedResponse,
}

impl Source for BikeSource {
    type Data = Vec<KnownStation>;
    type Output = BikeOutput;

    const NAME: &'static str = "bike";
    const TTL: TimeDelta = TimeDelta::seconds(30);
    const FAILURE_TTL: TimeDelta = TimeDelta::seconds(10);

    async fn fetch(
        &self,
        previous: Option<&Self::Data>,
        timeout: Duration,
    ) -> Result<Self::Data, UpstreamError> {
        let known_stations = previous.map_or(&[][..], Vec::as_slice);
        let timeout = timeout.mul_f32(SOURCE_TIMEOUT_RATIO);
        let now = self.clock.now();

        let city_result = run_with_timeout(timeout, fetch_city_stations(&self.city_api, now)).await;
        let reports = match city_result {
            Ok(reports) if is_complete(&reports, known_stations, now) => reports,
            Ok(reports) => match self.fetch_fallback(timeout).await {
                Ok(fallback) if count_usable(&fallback, now) > count_usable(&reports, now) => {
                    tracing::warn!(
                        "the city lists only {} usable bike stations",
                        count_usable(&reports, now)
                    );
                    fallback
                }
                _ => reports,
            },
            Err(error) => {
                tracing::warn!(
                    "the city's bike list failed: {:#}",
                    anyhow::Error::new(error)
                );
                self.fetch_fallback(timeout).await?
            }
        };
        Ok(merge_stations(known_stations, reports, now))
    }

    fn render(&self, snapshot: &Snapshot<Self::Data>) -> anyhow::Result<BikeOutput> {
        let body = BikeStations {
            fetched_at: snapshot.fetched_at,
            has_source_error: snapshot.has_source_error,
            stations: snapshot
                .data
                .iter()
                .map(|known| known.station.clone())
                .collect(),
        };
        Ok(BikeOutput {
            response: PreparedResponse::new(&body, SHARED_MAX_AGE_S)?,
            stations: body.stations,
        })
    }
}

impl BikeSource {
    async fn fetch_fallback(&self, timeout: Duration) -> Result<Vec<StationReport>, UpstreamError> {
        let fetch = fetch_gbfs_stations(&self.client, &self.gbfs_url, self.clock.now());
        run_with_timeout(timeout, fetch).await
    }
}

/// The first list is never known to be complete.
fn is_complete(reports: &[StationReport], known: &[KnownStation], now: DateTime<Utc>) -> bool {
    let expected_count = known.len().max(reports.len());
    !known.is_empty() && count_usable(reports, now) * 100 >= expected_count * MIN_COMPLETE_PERCENT
}

fn count_usable(reports: &[StationReport], now: DateTime<Utc>) -> usize {
    reports
        .iter()
        .filter(|report| report.is_usable(now))
        .count()
}

fn merge_stations(
    known_stations: &[KnownStation],
    reports: Vec<StationReport>,
    now: DateTime<Utc>,
) -> Vec<KnownStation> {
    let listed_stations = reports.into_iter().map(|report| KnownStation {
        station: build_station(report),
        listed_at: now,
    });
    let stations_by_id: BTreeMap<_, _> = known_stations
        .iter()
        .filter(|known| now - known.listed_at <= MAX_ABSENCE)
        .cloned()
        .chain(listed_stations)
        .map(|known| (known.station.id.clone(), known))
        .collect();
    let mut stations: Vec<_> = stations_by_id.into_values().collect();
    stations.sort_by_key(|known| known.station.post_number);
    stations.truncate(MAX_STATION_COUNT);
    stations
}

fn build_station(report: StationReport) -> BikeStation {
    let is_active = report.is_active();
    BikeStation {
        id: report.id,
        post_number: report.post_number,
        name: normalize_name(&report.name),
        lat: round_coordinate(report.position.lat),
        lon: round_coordinate(report.position.lon),
        bikes: report.bike_count,
        docks: report.dock_count,
        status: if is_active {
            BikeStationStatus::Active
        } else {
            BikeStationStatus::OutOfService
        },
        is_renting: report.is_renting,
        is_returning: report.is_returning,
        updated_at: report.updated_at,
    }
}
