//! Fetches the estimates of one pole and prepares its response.

use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;
use tokio::time::Instant;

use super::client::PoleClient;
use super::projection::{PrecedingPole, find_preceding_poles};
use super::resolution::{LineArrivals, merge_arrivals, resolve_reports};
use super::{BusEstimate, BusEstimates};
use crate::network::{Network, NetworkStore};
use crate::prepared_response::PreparedResponse;
use crate::upstream::UpstreamError;
use crate::upstream::cache::{Snapshot, Source};

const SHARED_MAX_AGE_S: u32 = 5;
/// Valid requests fail intermittently, so the pole itself gets one retry.
const ATTEMPT_COUNT: u8 = 2;
/// Shares of the fetch's timeout. Two requests at the city's usual 1.3 s fit in the first, and the
/// second lets a projection that has only one of its poles be served in time.
const REQUEST_TIMEOUT_RATIO: f32 = 0.6;
const DEADLINE_RATIO: f32 = 0.98;

pub struct PoleSource {
    pub pole_id: String,
    pub client: Arc<PoleClient>,
    pub network: Arc<NetworkStore>,
}

impl Source for PoleSource {
    type Data = Vec<LineArrivals>;
    type Output = PreparedResponse;

    const NAME: &'static str = "bus";
    const TTL: TimeDelta = TimeDelta::seconds(25);
    const FAILURE_TTL: TimeDelta = TimeDelta::seconds(15);

    async fn fetch(
        &self,
        _previous: Option<&Self::Data>,
        timeout: Duration,
    ) -> Result<Self::Data, UpstreamError> {
        let network = &self.network.get_snapshot()?.network;
        self.client.check_circuit_breaker()?;
        let request_timeout = timeout.mul_f32(REQUEST_TIMEOUT_RATIO);
        let deadline = Instant::now() + timeout.mul_f32(DEADLINE_RATIO);
        let fetch = self
            .client
            .fetch_pole(&self.pole_id, ATTEMPT_COUNT, request_timeout, deadline);
        match fetch.await {
            Ok(reports) => Ok(resolve_reports(network, &self.pole_id, reports)),
            // More requests would only lengthen the queue.
            Err(UpstreamError::QueueTimeout) => Err(UpstreamError::QueueTimeout),
            Err(error) => self
                .fetch_projection(network, request_timeout, deadline)
                .await
                .ok_or(error),
        }
    }

    fn render(&self, snapshot: &Snapshot<Self::Data>) -> anyhow::Result<PreparedResponse> {
        let fetched_at = snapshot.fetched_at;
        let estimates = snapshot.data.iter().map(|entry| BusEstimate {
            pole_id: self.pole_id.clone(),
            line_id: entry.line_id.clone(),
            dir: entry.dir,
            destination: entry.destination.clone(),
            minutes: entry
                .etas
                .iter()
                .map(|eta| u32::try_from((*eta - fetched_at).num_minutes()).unwrap_or(0))
                .collect(),
            etas: entry.etas.clone(),
            source: entry.source,
            fetched_at,
        });
        let body = BusEstimates {
            fetched_at,
            has_source_error: snapshot.has_source_error,
            estimates: estimates.collect(),
        };
        PreparedResponse::new(&body, SHARED_MAX_AGE_S)
    }
}

impl PoleSource {
    /// Makes at most two requests. They can miss some lines, so no result is `None`, never empty.
    async fn fetch_projection(
        &self,
        network: &Network,
        request_timeout: Duration,
        deadline: Instant,
    ) -> Option<Vec<LineArrivals>> {
        let project_from = async |preceding_pole: Option<&PrecedingPole<'_>>| {
            let preceding_pole = preceding_pole?;
            let pole_id = &preceding_pole.pole.id;
            let fetch = self
                .client
                .fetch_pole(pole_id, 1, request_timeout, deadline);
            let reports = fetch.await.ok()?;
            Some(preceding_pole.project_arrivals(resolve_reports(network, pole_id, reports)))
        };
        let poles = find_preceding_poles(network, &self.pole_id);
        let (first, second) = tokio::join!(project_from(poles.first()), project_from(poles.get(1)));
        let entries = merge_arrivals(first.into_iter().chain(second).flatten());
        (!entries.is_empty()).then_some(entries)
    }
}
