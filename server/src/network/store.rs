//! Holds the current network, refreshes it and persists its source file.

use std::sync::Arc;
use std::sync::atomic::{AtomicBool, Ordering};
use std::time::Duration;

use anyhow::{Context, ensure};
use arc_swap::ArcSwapOption;
use bytes::Bytes;
use chrono::{DateTime, Utc};
use reqwest::Url;
use sqlx::SqlitePool;

use super::{Network, import_network};
use crate::allocator::release_free_pages;
use crate::clock::SharedClock;
use crate::error::ApiError;
use crate::prepared_response::PreparedResponse;
use crate::timetable::TimetableResponses;
use crate::upstream::cache::SourceStatus;
use crate::upstream::client::UpstreamClient;
use crate::upstream::run_with_timeout;

/// The real file has 7 MB.
const MAX_ARCHIVE_BYTES: usize = 32 * 1024 * 1024;
const SHARED_MAX_AGE_S: u32 = 300;

/// An immutable network with its responses. A refresh replaces it as a whole.
pub struct NetworkSnapshot {
    pub network: Network,
    pub response: PreparedResponse,
    pub timetables: TimetableResponses,
}

pub struct NetworkStore {
    client: UpstreamClient,
    gtfs_url: Url,
    download_timeout: Duration,
    database: SqlitePool,
    clock: SharedClock,
    snapshot: ArcSwapOption<NetworkSnapshot>,
    is_failing: AtomicBool,
}

impl NetworkStore {
    pub fn new(
        client: UpstreamClient,
        gtfs_url: Url,
        download_timeout: Duration,
        database: SqlitePool,
        clock: SharedClock,
    ) -> Self {
        Self {
            client,
            gtfs_url,
            download_timeout,
            database,
            clock,
            snapshot: ArcSwapOption::empty(),
            is_failing: AtomicBool::new(false),
        }
    }

    pub fn get_snapshot(&self) -> Result<Arc<NetworkSnapshot>, ApiError> {
        self.snapshot
            .load_full()
            .ok_or(ApiError::NetworkUnavailable)
    }

    pub fn get_status(&self) -> SourceStatus {
        SourceStatus {
            fetched_at: self
                .snapshot
                .load()
                .as_ref()
                .map(|snapshot| snapshot.network.fetched_at),
            is_failing: self.is_failing.load(Ordering::Relaxed),
        }
    }

    /// Imports the stored file, if there is one. A failure is logged; a download can still succeed.
    pub async fn restore(&self) {
        if let Err(error) = self.import_stored_archive().await {
            tracing::error!("cannot restore the stored GTFS file: {error:#}");
        }
    }

    /// Downloads and imports the file. A failure leaves the current network in service.
    pub async fn refresh(&self) -> anyhow::Result<()> {
        let result = self.import_downloaded_archive().await;
        self.is_failing.store(result.is_err(), Ordering::Relaxed);
        result
    }

    /// Refreshes now, then after each `interval`, and sooner after a failure.
    pub async fn refresh_periodically(self: Arc<Self>, interval: Duration) {
        let mut failure_count = 0;
        loop {
            let delay = match self.refresh().await {
                Ok(()) => {
                    failure_count = 0;
                    interval
                }
                Err(error) => {
                    let delay = compute_retry_delay(failure_count, self.snapshot.load().is_some());
                    failure_count += 1;
                    tracing::warn!("GTFS refresh failed, retrying in {delay:?}: {error:#}");
                    delay
                }
            };
            tokio::time::sleep(delay).await;
        }
    }

    async fn import_stored_archive(&self) -> anyhow::Result<()> {
        let row = sqlx::query!(
            r#"SELECT fetched_at AS "fetched_at: DateTime<Utc>", content FROM gtfs_archive"#
        )
        .fetch_optional(&self.database)
        .await?;
        match row {
            Some(row) => {
                self.import_archive(row.content.into(), row.fetched_at)
                    .await
            }
            None => Ok(()),
        }
    }

    async fn import_downloaded_archive(&self) -> anyhow::Result<()> {
        let download = self
            .client
            .fetch_bytes(self.gtfs_url.clone(), MAX_ARCHIVE_BYTES);
        let content: Bytes = run_with_timeout(self.download_timeout, download)
            .await?
            .into();
        let fetched_at = self.clock.now();
        self.import_archive(content.clone(), fetched_at).await?;

        // The network is already in service; only a restart during an outage needs this copy.
        let content = content.as_ref();
        let query = sqlx::query!(
            "REPLACE INTO gtfs_archive (id, fetched_at, content) VALUES (1, ?, ?)",
            fetched_at,
            content
        );
        if let Err(error) = query.execute(&self.database).await {
            tracing::error!("cannot store the GTFS file: {error}");
        }
        Ok(())
    }

    async fn import_archive(
        &self,
        content: Bytes,
        fetched_at: DateTime<Utc>,
    ) -> anyhow::Result<()> {
        let import = tokio::task::spawn_blocking(move || {
            let network = import_network(&content, fetched_at).context("invalid GTFS file")?;
            let response = PreparedResponse::new(&network, SHARED_MAX_AGE_S)?;
            anyhow::Ok(NetworkSnapshot {
                network,
                response,
                timetables: TimetableResponses::default(),
            })
        });
        let snapshot = import.await??;
        if let Some(current) = self.snapshot.load().as_ref() {
            check_completeness(&snapshot.network, &current.network)?;
        }
        tracing::info!(
            version = snapshot.network.version,
            tram_stops = snapshot.network.tram_stops.len(),
            bus_lines = snapshot.network.bus_lines.len(),
            bus_poles = snapshot.network.bus_poles.len(),
            "imported the network"
        );
        self.snapshot.store(Some(Arc::new(snapshot)));
        release_free_pages();
        Ok(())
    }
}

/// A partial export is valid GTFS, but must replace neither the network nor the stored file.
fn check_completeness(network: &Network, current: &Network) -> anyhow::Result<()> {
    for (name, count, current_count) in [
        (
            "bus lines",
            network.bus_lines.len(),
            current.bus_lines.len(),
        ),
        ("poles", network.bus_poles.len(), current.bus_poles.len()),
    ] {
        ensure!(
            count * 2 >= current_count,
            "the GTFS file has {count} {name}, under half of the current {current_count}"
        );
    }
    Ok(())
}

/// Exponential backoff. Without a network nothing can be served, so the delays are shorter.
fn compute_retry_delay(previous_failure_count: u32, has_network: bool) -> Duration {
    let (initial_delay, max_delay) = if has_network {
        (Duration::from_secs(5), Duration::from_hours(1))
    } else {
        (Duration::from_millis(250), Duration::from_secs(30))
    };
    initial_delay
        .saturating_mul(2_u32.saturating_pow(previous_failure_count))
        .min(max_delay)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn retry_delay_doubles_up_to_an_hour_with_a_network() {
        let delays_s = [0, 1, 2, u32::MAX].map(|count| compute_retry_delay(count, true).as_secs());
        assert_eq!(delays_s, [5, 10, 20, 3600]);
    }

    #[test]
    fn retry_delay_stays_short_without_a_network() {
        let delays_ms = [0, 1, u32::MAX].map(|count| compute_retry_delay(count, false).as_millis());
        assert_eq!(delays_ms, [250, 500, 30_000]);
    }
}
