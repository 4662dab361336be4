//! Behaviour common to every resource of the city's API.

use chrono::{DateTime, NaiveDateTime, TimeDelta, Utc};
use chrono_tz::Europe::Madrid;
use reqwest::Url;
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

use super::client::UpstreamClient;
use super::{UpstreamError, append_path};

#[derive(Clone)]
pub struct CityApi {
    client: UpstreamClient,
    base_url: Url,
}

impl CityApi {
    pub fn new(client: UpstreamClient, base_url: Url) -> Self {
        Self { client, base_url }
    }

    /// Requests `path`, relative to the base URL, with WGS 84 coordinates.
    pub async fn fetch<T: DeserializeOwned>(
        &self,
        path: &str,
        query: &[(&str, &str)],
    ) -> Result<T, UpstreamError> {
        let mut url = append_path(&self.base_url, path);
        url.query_pairs_mut()
            .append_pair("srsname", "wgs84")
            .extend_pairs(query);

        let body: Value = self.client.fetch_json(url).await?;
        // The city also sends its error objects with HTTP 200.
        if body.get("status").is_some() || body.get("error").is_some() {
            return Err(UpstreamError::InvalidData(format!(
                "error object with HTTP 200: {:.200}",
                body.to_string()
            )));
        }
        Ok(serde_json::from_value(body)?)
    }
}

/// One page of a list resource.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CityPage {
    /// Number of rows on all pages.
    #[serde(default)]
    pub total_count: usize,
    /// The city omits an empty list.
    #[serde(default)]
    pub result: Vec<Value>,
}

/// Parses `lastUpdated`, which is Europe/Madrid local time even when it ends in `Z`.
///
/// In the repeated hour of the autumn DST transition, the instant nearest to `now` is chosen.
pub fn parse_local_time(text: &str, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
    let naive_time: NaiveDateTime = text.trim().trim_end_matches('Z').parse().ok()?;
    let local_time = naive_time.and_local_timezone(Madrid);
    [local_time.earliest()?, local_time.latest()?]
        .map(|instant| instant.to_utc())
        .into_iter()
        .min_by_key(|instant| (*instant - now).abs())
}

/// Returns the one of `update_times` that is nearest to `now`, unless it is more than `max_age`
/// away in either direction.
///
/// The city has served frozen data with HTTP 200 for weeks at a time.
pub fn check_freshness(
    update_times: impl IntoIterator<Item = DateTime<Utc>>,
    now: DateTime<Utc>,
    max_age: TimeDelta,
) -> Result<DateTime<Utc>, UpstreamError> {
    let updated_at = update_times
        .into_iter()
        .min_by_key(|updated_at| (now - *updated_at).abs())
        .ok_or_else(|| UpstreamError::InvalidData("the response has no valid record".into()))?;
    let age = now - updated_at;
    if age.abs() > max_age {
        return Err(UpstreamError::Frozen {
            age_s: age.num_seconds(),
        });
    }
    Ok(updated_at)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn assert_parsed(text: &str, now: &str, expected: &str) {
        assert_eq!(
            parse_local_time(text, now.parse().unwrap()),
            Some(expected.parse().unwrap())
        );
    }

    #[test]
    fn applies_the_winter_and_summer_offsets() {
        assert_parsed(
            "2027-01-15T08:00:00",
            "2027-01-15T07:00:00Z",
            "2027-01-15T07:00:00Z",
        );
        assert_parsed(
            "2027-07-15T08:00:00",
            "2027-07-15T06:00:00Z",
            "2027-07-15T06:00:00Z",
        );
    }

    #[test]
    fn ignores_a_false_utc_suffix() {
        assert_parsed(
            "2027-01-15T08:00:00Z",
            "2027-01-15T07:00:00Z",
            "2027-01-15T07:00:00Z",
        );
    }

    #[test]
    fn resolves_the_repeated_hour_to_the_nearest_instant() {
        assert_parsed(
            "2027-10-31T02:30:00",
            "2027-10-31T00:31:00Z",
            "2027-10-31T00:30:00Z",
        );
        assert_parsed(
            "2027-10-31T02:30:00",
            "2027-10-31T01:31:00Z",
            "2027-10-31T01:30:00Z",
        );
    }

    #[test]
    fn rejects_a_time_in_the_skipped_hour() {
        let now = "2027-03-28T01:30:00Z".parse().unwrap();
        assert_eq!(parse_local_time("2027-03-28T02:30:00", now), None);
    }
}
