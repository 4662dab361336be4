//! A read-through cache of one upstream resource.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use arc_swap::ArcSwapOption;
use chrono::{DateTime, TimeDelta, Utc};
use tokio::sync::{Mutex, OwnedMutexGuard};

use super::{UpstreamError, run_with_timeout};
use crate::clock::SharedClock;
use crate::error::ApiError;

/// The source was not asked, so a retry adds no load to it.
const QUEUE_TIMEOUT_TTL: TimeDelta = TimeDelta::seconds(1);

/// An upstream resource and the responses derived from it.
pub trait Source: Send + Sync + 'static {
    type Data: Send + Sync;
    /// What handlers read; usually one or more `PreparedResponse`.
    type Output: Send + Sync;

    /// Identifies the source in logs, errors and `/health`.
    const NAME: &'static str;
    /// How long a successful fetch is reused.
    const TTL: TimeDelta;
    /// How long a failure is reused, so that riders do not multiply the load on a failing source.
    const FAILURE_TTL: TimeDelta;

    /// `previous` is the last valid data, for a source that merges partial responses into it.
    /// The fetch is cancelled after `timeout`, which a source with a fallback must divide.
    fn fetch(
        &self,
        previous: Option<&Self::Data>,
        timeout: Duration,
    ) -> impl Future<Output = Result<Self::Data, UpstreamError>> + Send;

    /// Runs once after each fetch, with the last valid data if that fetch failed.
    fn render(&self, snapshot: &Snapshot<Self::Data>) -> anyhow::Result<Self::Output>;
}

/// The last valid data of a source.
pub struct Snapshot<Data> {
    pub data: Arc<Data>,
    /// When `data` was received. A later failure does not change it.
    pub fetched_at: DateTime<Utc>,
    pub has_source_error: bool,
}

/// The outcome of the requests to a source so far.
#[derive(Clone, Copy, Default)]
pub struct SourceStatus {
    /// Time of the last success.
    pub fetched_at: Option<DateTime<Utc>>,
    /// The latest request failed.
    pub is_failing: bool,
}

struct Entry<S: Source> {
    checked_at: DateTime<Utc>,
    ttl: TimeDelta,
    is_failure: bool,
    /// `None` until the first success, as is `output`.
    snapshot: Option<Snapshot<S::Data>>,
    output: Option<Arc<S::Output>>,
}

impl<S: Source> Entry<S> {
    /// An entry from the future has expired, so a clock correction cannot extend its life.
    fn is_current(&self, now: DateTime<Utc>) -> bool {
        (TimeDelta::zero()..self.ttl).contains(&(now - self.checked_at))
    }

    fn get_output(&self) -> Result<Arc<S::Output>, ApiError> {
        self.output
            .clone()
            .ok_or(ApiError::SourceUnavailable(S::NAME))
    }
}

/// Makes at most one request per TTL, however many riders ask, and none while nobody does.
pub struct UpstreamCache<S: Source> {
    source: S,
    clock: SharedClock,
    timeout: Duration,
    entry: ArcSwapOption<Entry<S>>,
    /// Held for the duration of a fetch. Reading a current entry does not take it.
    fetch_lock: Arc<Mutex<()>>,
}

impl<S: Source> UpstreamCache<S> {
    pub fn new(source: S, clock: SharedClock, timeout: Duration) -> Arc<Self> {
        Arc::new(Self {
            source,
            clock,
            timeout,
            entry: ArcSwapOption::empty(),
            fetch_lock: Arc::default(),
        })
    }

    /// Returns the output for current data, or for the last valid data if the source fails.
    pub async fn get(self: &Arc<Self>) -> Result<Arc<S::Output>, ApiError> {
        if let Some(result) = self.read_current_entry() {
            return result;
        }
        let fetch_guard = self.fetch_lock.clone().lock_owned().await;
        if let Some(result) = self.read_current_entry() {
            return result;
        }
        // A separate task, so that the fetch completes for the other riders if this one disconnects.
        let task = tokio::spawn(self.clone().refresh_entry(fetch_guard));
        task.await.context("upstream fetch panicked")?
    }

    /// Returns the output for the last valid data if it is at most `max_age` old. Makes no request.
    pub fn get_recent(&self, max_age: TimeDelta) -> Option<Arc<S::Output>> {
        let entry = self.entry.load_full()?;
        let age = self.clock.now() - entry.snapshot.as_ref()?.fetched_at;
        entry.output.clone().filter(|_| age.abs() <= max_age)
    }

    /// Starts a fetch, unless the entry is current or a fetch is in progress.
    pub fn refresh_in_background(self: &Arc<Self>) {
        if let Ok(fetch_guard) = self.fetch_lock.clone().try_lock_owned()
            && self.read_current_entry().is_none()
        {
            tokio::spawn(self.clone().refresh_entry(fetch_guard));
        }
    }

    pub fn get_status(&self) -> SourceStatus {
        self.entry
            .load()
            .as_ref()
            .map_or_else(SourceStatus::default, |entry| SourceStatus {
                fetched_at: entry.snapshot.as_ref().map(|snapshot| snapshot.fetched_at),
                is_failing: entry.is_failure,
            })
    }

    fn read_current_entry(&self) -> Option<Result<Arc<S::Output>, ApiError>> {
        let entry = self.entry.load();
        let current_entry = entry
            .as_ref()
            .filter(|entry| entry.is_current(self.clock.now()));
        current_entry.map(|entry| entry.get_output())
    }

    async fn refresh_entry(
        self: Arc<Self>,
        _fetch_guard: OwnedMutexGuard<()>,
    ) -> Result<Arc<S::Output>, ApiError> {
        let previous_entry = self.entry.load_full();
        let previous = previous_entry
            .as_ref()
            .and_then(|entry| entry.snapshot.as_ref());

        let previous_data = previous.map(|snapshot| &*snapshot.data);
        let fetch = self.source.fetch(previous_data, self.timeout);
        let result = run_with_timeout(self.timeout, fetch).await;

        let checked_at = self.clock.now();
        let is_failure = result.is_err();
        let ttl = match result {
            Ok(_) => S::TTL,
            Err(UpstreamError::QueueTimeout) => QUEUE_TIMEOUT_TTL,
            Err(_) => S::FAILURE_TTL,
        };
        let snapshot = match result {
            Ok(data) => Some(Snapshot {
                data: Arc::new(data),
                fetched_at: checked_at,
                has_source_error: false,
            }),
            Err(error) => {
                // An open circuit breaker logs once for all the fetches that it refuses.
                if !matches!(error, UpstreamError::CircuitOpen) {
                    tracing::warn!("{} source failed: {:#}", S::NAME, anyhow::Error::new(error));
                }
                previous.map(|snapshot| Snapshot {
                    data: snapshot.data.clone(),
                    fetched_at: snapshot.fetched_at,
                    has_source_error: true,
                })
            }
        };
        let output = snapshot
            .as_ref()
            .map(|snapshot| self.source.render(snapshot))
            .transpose()?;
        let entry = Arc::new(Entry {
            checked_at,
            ttl,
            is_failure,
            snapshot,
            output: output.map(Arc::new),
        });
        self.entry.store(Some(entry.clone()));
        entry.get_output()
    }
}
