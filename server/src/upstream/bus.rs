//! The city's estimates for one bus pole.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use serde_json::Value;

use super::city::{CityApi, check_freshness, parse_local_time};
use super::{UpstreamError, parse_rows};
use crate::text::{fold_text, split_trailing_digits};

/// The city updates a pole every minute.
const MAX_AGE: TimeDelta = TimeDelta::minutes(3);
/// The largest estimate on record is 176 minutes.
const MAX_MINUTES: u16 = 240;
/// The busiest pole has fewer than 20. The bound limits the size of a cache entry.
const MAX_ROW_COUNT: usize = 64;

/// The next buses of one line to one destination.
pub struct LineReport {
    /// Upper case, without leading zeros in its number.
    pub line_code: String,
    /// The city deletes its non-ASCII letters: `PEAFLOR`.
    pub destination: String,
    /// Not empty.
    pub etas: Vec<DateTime<Utc>>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PoleBody {
    last_updated: String,
    /// Absent when no bus is due.
    destinos: Option<Vec<Value>>,
}

#[derive(Deserialize)]
struct LineRow {
    linea: String,
    destino: Option<String>,
    primero: Option<String>,
    segundo: Option<String>,
}

impl LineRow {
    fn iter_estimates(&self) -> impl Iterator<Item = &str> {
        [&self.primero, &self.segundo]
            .into_iter()
            .filter_map(Option::as_deref)
    }
}

/// Omits the lines that have no estimate.
pub async fn fetch_line_reports(
    city_api: &CityApi,
    pole_id: &str,
    now: DateTime<Utc>,
) -> Result<Vec<LineReport>, UpstreamError> {
    let path = format!("transporte-urbano/poste-autobus/tuzsa-{pole_id}.json");
    let body: PoleBody = city_api.fetch(&path, &[]).await?;
    let updated_at = check_freshness(parse_local_time(&body.last_updated, now), now, MAX_AGE)?;

    let values = body.destinos.unwrap_or_default();
    let has_values = !values.is_empty();
    let rows: Vec<LineRow> = parse_rows(values).take(MAX_ROW_COUNT).collect();
    let has_unknown_text = rows
        .iter()
        .flat_map(LineRow::iter_estimates)
        .any(is_unknown_estimate);
    let has_unknown_format = has_unknown_text || (has_values && rows.is_empty());
    let reports: Vec<_> = rows
        .iter()
        .map(|row| parse_report(row, updated_at))
        .filter(|report| !report.etas.is_empty() && !report.line_code.is_empty())
        .collect();
    // A change of format must not read as "no buses expected".
    if has_unknown_format && reports.is_empty() {
        return Err(UpstreamError::InvalidData(
            "destinos has no valid estimate".into(),
        ));
    }
    Ok(reports)
}

/// The sources write `Ci1` and `CI1`, `N6` and `N06`, `39` and `039`.
pub fn normalize_line_code(code: &str) -> String {
    let code = fold_text(code).replace(' ', "");
    let (prefix, digits) = split_trailing_digits(&code);
    format!("{prefix}{}", digits.trim_start_matches('0'))
}

fn parse_report(row: &LineRow, updated_at: DateTime<Utc>) -> LineReport {
    let destination = row.destino.as_deref().unwrap_or_default();
    LineReport {
        line_code: normalize_line_code(&row.linea),
        destination: destination.trim_end_matches([',', '.', ' ']).to_owned(),
        etas: row
            .iter_estimates()
            .filter_map(parse_minutes)
            .map(|minutes| updated_at + TimeDelta::minutes(minutes.into()))
            .collect(),
    }
}

/// Parses `24 minutos.` and `En la parada.`; `Sin estimacin.` (sic) is no estimate.
fn parse_minutes(text: &str) -> Option<u16> {
    if fold_text(text) == "EN LA PARADA" {
        return Some(0);
    }
    // Parsed from the original text, because folding removes a minus sign.
    text.to_lowercase()
        .split_once("min")
        .and_then(|(number, _)| number.trim().parse().ok())
        .filter(|minutes| *minutes <= MAX_MINUTES)
}

/// Logs a text that is neither a time nor the absence of one.
fn is_unknown_estimate(text: &str) -> bool {
    let folded_text = fold_text(text);
    let is_absent = folded_text.is_empty() || folded_text.starts_with("SIN ESTIMACI");
    let is_unknown = !is_absent && parse_minutes(text).is_none();
    if is_unknown {
        tracing::warn!("unknown bus estimate text {:.60}", format!("{text:?}"));
    }
    is_unknown
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn minutes_are_parsed_in_any_case_and_spacing() {
        for text in ["24 minutos.", " 24  MINUTOS", "24min"] {
            assert_eq!(parse_minutes(text), Some(24), "{text}");
        }
    }

    #[test]
    fn bus_at_the_pole_is_zero_minutes_away() {
        assert_eq!(parse_minutes("En la parada."), Some(0));
    }

    #[test]
    fn other_texts_are_no_estimate() {
        for text in [
            "Sin estimacin.",
            "Sin estimación",
            "",
            "-1 minutos.",
            "999 minutos.",
            "1 hora",
        ] {
            assert_eq!(parse_minutes(text), None, "{text}");
        }
    }

    #[test]
    fn line_code_loses_its_case_and_leading_zeros() {
        assert_eq!(
            ["Ci1", "N06", "C01", "039", " 30 "].map(normalize_line_code),
            ["CI1", "N6", "C1", "39", "30"]
        );
    }
}
