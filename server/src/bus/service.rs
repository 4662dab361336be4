//! Holds the cache of each pole that riders have viewed.

use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;
use moka::future::Cache;

use super::client::PoleClient;
use super::source::PoleSource;
use crate::clock::SharedClock;
use crate::error::ApiError;
use crate::network::{BusPole, NetworkStore};
use crate::prepared_response::PreparedResponse;
use crate::upstream::cache::{Source, SourceStatus, UpstreamCache};
use crate::upstream::city::CityApi;

/// The city has 934 poles.
const MAX_POLE_COUNT: u64 = 4_096;
/// The app treats older data as stale, so the rider then waits for a slot instead.
const MAX_AGE_WHILE_QUEUED: TimeDelta = TimeDelta::minutes(2);

pub struct BusService {
    client: Arc<PoleClient>,
    network: Arc<NetworkStore>,
    clock: SharedClock,
    upstream_timeout: Duration,
    caches_by_pole_number: Cache<u32, Arc<UpstreamCache<PoleSource>>>,
}

impl BusService {
    pub const SOURCE_NAME: &str = PoleSource::NAME;

    pub fn new(
        city_api: CityApi,
        network: Arc<NetworkStore>,
        clock: SharedClock,
        upstream_timeout: Duration,
    ) -> Self {
        Self {
            client: Arc::new(PoleClient::new(city_api, clock.clone())),
            network,
            clock,
            upstream_timeout,
            caches_by_pole_number: Cache::new(MAX_POLE_COUNT),
        }
    }

    /// While every request slot is in use, recent estimates are served during their refresh.
    pub async fn get_estimates(&self, pole: &BusPole) -> Result<Arc<PreparedResponse>, ApiError> {
        let cache = self
            .caches_by_pole_number
            .get_with(pole.number, async { self.build_cache(pole) })
            .await;
        if self.client.is_saturated()
            && let Some(response) = cache.get_recent(MAX_AGE_WHILE_QUEUED)
        {
            cache.refresh_in_background();
            return Ok(response);
        }
        cache.get().await
    }

    /// Describes the endpoint as a whole; one failing pole is not an outage.
    pub fn get_status(&self) -> SourceStatus {
        self.client.lock_circuit_breaker().get_status()
    }

    fn build_cache(&self, pole: &BusPole) -> Arc<UpstreamCache<PoleSource>> {
        let source = PoleSource {
            pole_id: pole.id.clone(),
            client: self.client.clone(),
            network: self.network.clone(),
        };
        UpstreamCache::new(source, self.clock.clone(), self.upstream_timeout)
    }
}
