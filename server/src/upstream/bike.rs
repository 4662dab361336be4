//! The two sources of bike stations: the city's list and the operator's GBFS feed.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use reqwest::Url;
use serde::Deserialize;
use serde_json::Value;

use super::city::{CityApi, CityPage, check_freshness, parse_local_time};
use super::client::UpstreamClient;
use super::{UpstreamError, append_path, parse_rows};
use crate::geography::{Point, is_inside_city};

const CITY_LIST_PATH: &str = "estacion-bicicleta.json";
const PAGE_SIZE: &str = "500";
/// The city has 276 stations, which fit in one page.
const MAX_PAGE_COUNT: usize = 4;
const MAX_AGE: TimeDelta = TimeDelta::minutes(10);
const IN_SERVICE: &str = "IN_SERVICE";

/// A station as either source reports it.
pub struct StationReport {
    pub id: String,
    pub post_number: u32,
    pub name: String,
    pub position: Point,
    pub bike_count: u16,
    pub dock_count: u16,
    pub is_renting: bool,
    pub is_returning: bool,
    pub updated_at: DateTime<Utc>,
}

impl StationReport {
    pub fn is_active(&self) -> bool {
        self.is_renting || self.is_returning
    }

    /// Whether the station is in service and its counts are fresh.
    pub fn is_usable(&self, now: DateTime<Utc>) -> bool {
        self.is_active() && check_freshness([self.updated_at], now, MAX_AGE).is_ok()
    }
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CityRow {
    id: String,
    title: String,
    estado: Option<String>,
    bicis_disponibles: Option<u16>,
    anclajes_disponibles: Option<u16>,
    geometry: CityGeometry,
    last_updated: String,
}

#[derive(Deserialize)]
struct CityGeometry {
    /// Longitude, then latitude.
    coordinates: (f64, f64),
}

#[derive(Deserialize)]
struct GbfsFile {
    last_updated: i64,
    data: GbfsData,
}

#[derive(Deserialize)]
struct GbfsData {
    stations: Vec<Value>,
}

#[derive(Deserialize)]
struct GbfsInformationRow {
    station_id: String,
    name: String,
    lat: f64,
    lon: f64,
}

#[derive(Deserialize)]
struct GbfsStatusRow {
    station_id: String,
    num_bikes_available: Option<u16>,
    num_docks_available: Option<u16>,
    is_installed: bool,
    is_renting: bool,
    is_returning: bool,
    /// Not part of GBFS.
    status: Option<String>,
    last_reported: Option<i64>,
}

pub async fn fetch_city_stations(
    city_api: &CityApi,
    now: DateTime<Utc>,
) -> Result<Vec<StationReport>, UpstreamError> {
    let mut rows = Vec::new();
    for _ in 0..MAX_PAGE_COUNT {
        let start = rows.len().to_string();
        let query = [("rows", PAGE_SIZE), ("start", &start)];
        let page: CityPage = city_api.fetch(CITY_LIST_PATH, &query).await?;
        let is_empty = page.result.is_empty();
        rows.extend(page.result);
        if is_empty || rows.len() >= page.total_count {
            break;
        }
    }
    let reports = parse_rows(rows).filter_map(|row| parse_city_row(row, now));
    validate_reports(reports, now)
}

/// `directory_url` ends in a slash.
pub async fn fetch_gbfs_stations(
    client: &UpstreamClient,
    directory_url: &Url,
    now: DateTime<Utc>,
) -> Result<Vec<StationReport>, UpstreamError> {
    let fetch_file = |name| client.fetch_json::<GbfsFile>(append_path(directory_url, name));
    let (information_file, status_file) = tokio::try_join!(
        fetch_file("station_information.json"),
        fetch_file("station_status.json")
    )?;
    let mut information_by_id: HashMap<_, _> = parse_rows(information_file.data.stations)
        .map(|row: GbfsInformationRow| (row.station_id.clone(), row))
        .collect();
    let reports = parse_rows(status_file.data.stations).filter_map(|status: GbfsStatusRow| {
        let information = information_by_id.remove(&status.station_id)?;
        parse_gbfs_rows(&information, status, status_file.last_updated)
    });
    validate_reports(reports, now)
}

/// An outage can appear as a valid list that is empty or no longer updated.
fn validate_reports(
    reports: impl Iterator<Item = StationReport>,
    now: DateTime<Utc>,
) -> Result<Vec<StationReport>, UpstreamError> {
    let reports: Vec<_> = reports
        .filter(|report| is_inside_city(report.position))
        .collect();
    let update_times = reports.iter().map(|report| report.updated_at);
    check_freshness(update_times, now, MAX_AGE)?;
    Ok(reports)
}

/// `estadoEstacion` is not read: it says "no-operativa" on working stations.
fn parse_city_row(row: CityRow, now: DateTime<Utc>) -> Option<StationReport> {
    let (post_number, name) = split_title(&row.title)?;
    let (lon, lat) = row.geometry.coordinates;
    let has_counts = row.bicis_disponibles.is_some() || row.anclajes_disponibles.is_some();
    let is_in_service = has_counts && row.estado.as_deref().is_some_and(is_in_service);
    Some(StationReport {
        id: row.id,
        post_number,
        name,
        position: Point { lat, lon },
        bike_count: row.bicis_disponibles.unwrap_or(0),
        dock_count: row.anclajes_disponibles.unwrap_or(0),
        is_renting: is_in_service,
        is_returning: is_in_service,
        updated_at: parse_local_time(&row.last_updated, now)?,
    })
}

fn parse_gbfs_rows(
    information: &GbfsInformationRow,
    status: GbfsStatusRow,
    file_timestamp: i64,
) -> Option<StationReport> {
    let (post_number, name) = split_title(&information.name)?;
    let is_in_service = status.is_installed && status.status.as_deref().is_none_or(is_in_service);
    Some(StationReport {
        id: status.station_id,
        post_number,
        name,
        position: Point {
            lat: information.lat,
            lon: information.lon,
        },
        bike_count: status.num_bikes_available.unwrap_or(0),
        dock_count: status.num_docks_available.unwrap_or(0),
        is_renting: is_in_service && status.is_renting,
        is_returning: is_in_service && status.is_returning,
        updated_at: DateTime::from_timestamp(status.last_reported.unwrap_or(file_timestamp), 0)?,
    })
}

fn is_in_service(status: &str) -> bool {
    status.trim().eq_ignore_ascii_case(IN_SERVICE)
}

/// Splits `193- Pza. La Ermita` into the post number and the name.
fn split_title(title: &str) -> Option<(u32, String)> {
    let (number, name) = title.split_once(['-', '–'])?;
    Some((number.trim().parse().ok()?, name.trim().to_owned()))
}
