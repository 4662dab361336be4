//! Stops the requests for poles during a general outage of the city's endpoint.

use std::collections::HashSet;

use chrono::{DateTime, TimeDelta, Utc};

use crate::upstream::cache::SourceStatus;

/// About 9% of the poles fail on a normal day, so only different poles count. One failing pole
/// and its two neighbours stay below the threshold.
const FAILED_POLE_THRESHOLD: usize = 6;
/// While the breaker is open, one fetch in each interval tests the source.
const PROBE_INTERVAL: TimeDelta = TimeDelta::seconds(15);

#[derive(Default)]
pub struct CircuitBreaker {
    /// Since the last success; at most `FAILED_POLE_THRESHOLD`.
    failed_pole_ids: HashSet<String>,
    /// Time of the opening or of the latest probe; `None` while closed.
    probed_at: Option<DateTime<Utc>>,
    succeeded_at: Option<DateTime<Utc>>,
}

impl CircuitBreaker {
    pub fn try_admit(&mut self, now: DateTime<Utc>) -> bool {
        let Some(probed_at) = &mut self.probed_at else {
            return true;
        };
        let is_probe_due = (now - *probed_at).abs() >= PROBE_INTERVAL;
        if is_probe_due {
            *probed_at = now;
        }
        is_probe_due
    }

    pub fn record_success(&mut self, now: DateTime<Utc>) {
        *self = Self {
            succeeded_at: Some(now),
            ..Self::default()
        };
    }

    pub fn record_failure(&mut self, pole_id: &str, now: DateTime<Utc>) {
        if self.probed_at.is_some() {
            return;
        }
        self.failed_pole_ids.insert(pole_id.to_owned());
        if self.failed_pole_ids.len() >= FAILED_POLE_THRESHOLD {
            tracing::warn!(
                "{FAILED_POLE_THRESHOLD} poles failed in a row; suspending bus requests"
            );
            self.probed_at = Some(now);
        }
    }

    pub fn get_status(&self) -> SourceStatus {
        let has_only_failed = self.succeeded_at.is_none() && !self.failed_pole_ids.is_empty();
        SourceStatus {
            fetched_at: self.succeeded_at,
            is_failing: self.probed_at.is_some() || has_only_failed,
        }
    }
}
