//! The city's list of tram platforms with their next arrivals.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;

use super::city::{CityApi, CityPage, check_freshness, parse_local_time};
use super::{UpstreamError, parse_rows};
use crate::text::{collapse_whitespace, fold_text};

const LIST_PATH: &str = "transporte-urbano/parada-tranvia.json";
/// The city updates the list every 2 minutes.
const MAX_AGE: TimeDelta = TimeDelta::minutes(3);
/// Values outside it are sentinels, not estimates.
const VALID_MINUTES: std::ops::RangeInclusive<i64> = 0..=180;
/// The city lists two. The bound limits the cost of matching arrivals to vehicles.
const MAX_ARRIVALS_PER_PLATFORM: usize = 6;
/// Folded prefixes of the two messages that every platform always displays.
const PERMANENT_MESSAGES: [&str; 2] = [
    "WWW TRANVIASDEZARAGOZA ES",
    "PUEDE CONSULTAR EL NIVEL DE OCUPACION",
];

/// What one platform displays.
pub struct PlatformReport {
    /// Ordered by `eta`.
    pub arrivals: Vec<ReportedArrival>,
    pub notices: Vec<String>,
}

pub struct ReportedArrival {
    /// The city's abbreviated name, folded and without the double-unit suffix.
    pub destination: String,
    pub eta: DateTime<Utc>,
    pub units: u8,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PlatformRow {
    id: String,
    last_updated: String,
    destinos: Option<Vec<ArrivalRow>>,
    mensajes: Option<Vec<String>>,
}

#[derive(Deserialize)]
struct ArrivalRow {
    #[serde(default)]
    destino: String,
    minutos: i64,
}

/// Returns the fresh reports by platform id.
pub async fn fetch_platform_reports(
    city_api: &CityApi,
    now: DateTime<Utc>,
) -> Result<HashMap<String, PlatformReport>, UpstreamError> {
    let page: CityPage = city_api.fetch(LIST_PATH, &[("rows", "500")]).await?;
    let rows: Vec<_> = parse_rows::<PlatformRow>(page.result)
        .filter_map(|row| Some((parse_local_time(&row.last_updated, now)?, row)))
        .collect();

    check_freshness(rows.iter().map(|(updated_at, _)| *updated_at), now, MAX_AGE)?;

    Ok(rows
        .into_iter()
        .filter(|(updated_at, _)| check_freshness([*updated_at], now, MAX_AGE).is_ok())
        .filter_map(|(updated_at, row)| {
            Some((
                normalize_platform_id(&row.id),
                parse_report(row, updated_at)?,
            ))
        })
        .collect())
}

/// The GTFS pads platform ids with zeros (`0101`) and the city does not.
pub fn normalize_platform_id(id: &str) -> String {
    id.trim().trim_start_matches('0').to_owned()
}

/// `None` when the row lists arrivals and none of them is valid.
fn parse_report(row: PlatformRow, updated_at: DateTime<Utc>) -> Option<PlatformReport> {
    let mut arrivals: Vec<_> = row
        .destinos
        .iter()
        .flatten()
        .filter(|arrival| VALID_MINUTES.contains(&arrival.minutos))
        .map(|arrival| parse_arrival(arrival, updated_at))
        .collect();
    if arrivals.is_empty() && row.destinos.is_some_and(|rows| !rows.is_empty()) {
        return None;
    }
    arrivals.sort_by_key(|arrival| arrival.eta);
    arrivals.truncate(MAX_ARRIVALS_PER_PLATFORM);
    let notices = row
        .mensajes
        .iter()
        .flatten()
        .filter_map(|message| parse_notice(message));
    Some(PlatformReport {
        arrivals,
        notices: notices.collect(),
    })
}

/// A double unit has the suffix ` - Tranvia doble` in its destination.
fn parse_arrival(row: &ArrivalRow, updated_at: DateTime<Utc>) -> ReportedArrival {
    let text = fold_text(&row.destino);
    let is_double_unit = text.split(' ').any(|word| word == "DOBLE");
    let words: Vec<_> = text
        .split(' ')
        .filter(|word| !matches!(*word, "TRANVIA" | "DOBLE"))
        .collect();
    ReportedArrival {
        destination: words.join(" "),
        eta: updated_at + TimeDelta::minutes(row.minutos),
        units: if is_double_unit { 2 } else { 1 },
    }
}

fn parse_notice(message: &str) -> Option<String> {
    let folded_text = fold_text(message);
    let is_permanent = PERMANENT_MESSAGES
        .iter()
        .any(|prefix| folded_text.starts_with(prefix));
    // The displays separate messages with a leading full stop.
    (!is_permanent && !folded_text.is_empty())
        .then(|| collapse_whitespace(message.trim().trim_start_matches('.')))
}
