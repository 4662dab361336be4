//! The limits that the requests for all poles share.

use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use tokio::sync::Semaphore;
use tokio::time::{Instant, timeout_at};

use super::circuit_breaker::CircuitBreaker;
use crate::clock::SharedClock;
use crate::upstream::bus::{LineReport, fetch_line_reports};
use crate::upstream::city::CityApi;
use crate::upstream::{UpstreamError, run_with_timeout};

/// The city partly serialises concurrent requests, so more would only wait there.
const MAX_CONCURRENT_REQUESTS: usize = 4;

pub struct PoleClient {
    city_api: CityApi,
    clock: SharedClock,
    request_slots: Semaphore,
    circuit_breaker: Mutex<CircuitBreaker>,
}

impl PoleClient {
    pub fn new(city_api: CityApi, clock: SharedClock) -> Self {
        Self {
            city_api,
            clock,
            request_slots: Semaphore::new(MAX_CONCURRENT_REQUESTS),
            circuit_breaker: Mutex::default(),
        }
    }

    pub fn is_saturated(&self) -> bool {
        self.request_slots.available_permits() == 0
    }

    pub fn lock_circuit_breaker(&self) -> MutexGuard<'_, CircuitBreaker> {
        self.circuit_breaker
            .lock()
            .unwrap_or_else(PoisonError::into_inner)
    }

    pub fn check_circuit_breaker(&self) -> Result<(), UpstreamError> {
        let is_admitted = self.lock_circuit_breaker().try_admit(self.clock.now());
        is_admitted.then_some(()).ok_or(UpstreamError::CircuitOpen)
    }

    /// Makes up to `attempt_count` requests in one slot, within `request_timeout` of getting the slot
    /// and by `deadline`.
    ///
    /// The wait for a slot leaves half of `request_timeout`. Otherwise, under overload, every
    /// request would start just before its deadline and none would complete.
    pub async fn fetch_pole(
        &self,
        pole_id: &str,
        attempt_count: u8,
        request_timeout: Duration,
        deadline: Instant,
    ) -> Result<Vec<LineReport>, UpstreamError> {
        let latest_start = deadline - request_timeout / 2;
        if Instant::now() > latest_start {
            return Err(UpstreamError::QueueTimeout);
        }
        let Ok(Ok(_slot)) = timeout_at(latest_start, self.request_slots.acquire()).await else {
            return Err(UpstreamError::QueueTimeout);
        };
        let attempts = async {
            for _ in 1..attempt_count {
                if let Ok(reports) = self.request_pole(pole_id).await {
                    return Ok(reports);
                }
            }
            self.request_pole(pole_id).await
        };
        let remaining_time = request_timeout.min(deadline - Instant::now());
        let result = run_with_timeout(remaining_time, attempts).await;

        let mut circuit_breaker = self.lock_circuit_breaker();
        match &result {
            Ok(_) => circuit_breaker.record_success(self.clock.now()),
            Err(error) => {
                tracing::debug!(pole_id, "pole request failed: {error}");
                circuit_breaker.record_failure(pole_id, self.clock.now());
            }
        }
        result
    }

    async fn request_pole(&self, pole_id: &str) -> Result<Vec<LineReport>, UpstreamError> {
        fetch_line_reports(&self.city_api, pole_id, self.clock.now()).await
    }
}
