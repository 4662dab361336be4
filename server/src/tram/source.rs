//! Fetches the city's tram list and prepares the response of every stop.

use std::collections::{BTreeSet, HashMap};
use std::sync::Arc;
use std::time::Duration;

use chrono::TimeDelta;

use super::board::{StopBoard, build_boards};
use super::reconstruction::Tram;
use super::{TramArrival, TramArrivals};
use crate::clock::SharedClock;
use crate::network::{NetworkStore, TramDirection};
use crate::prepared_response::PreparedResponse;
use crate::upstream::UpstreamError;
use crate::upstream::cache::{Snapshot, Source};
use crate::upstream::city::CityApi;
use crate::upstream::tram::fetch_platform_reports;

const SHARED_MAX_AGE_S: u32 = 5;
/// The app drops an arrival this long after its ETA.
const DEPARTURE_DELAY: TimeDelta = TimeDelta::seconds(60);

pub struct TramSource {
    city_api: CityApi,
    network: Arc<NetworkStore>,
    clock: SharedClock,
}

pub struct TramResponses {
    pub by_stop_id: HashMap<String, PreparedResponse>,
    /// The next arrival per direction at every stop.
    pub overview: PreparedResponse,
}

impl TramSource {
    pub fn new(city_api: CityApi, network: Arc<NetworkStore>, clock: SharedClock) -> Self {
        Self {
            city_api,
            network,
            clock,
        }
    }
}

impl Source for TramSource {
    type Data = Vec<StopBoard>;
    type Output = TramResponses;

    const NAME: &'static str = "tram";
    const TTL: TimeDelta = TimeDelta::seconds(20);
    const FAILURE_TTL: TimeDelta = TimeDelta::seconds(5);

    async fn fetch(
        &self,
        _previous: Option<&Self::Data>,
        _timeout: Duration,
    ) -> Result<Self::Data, UpstreamError> {
        let snapshot = self.network.get_snapshot()?;
        let now = self.clock.now();
        let reports = fetch_platform_reports(&self.city_api, now).await?;
        build_boards(&snapshot.network, &reports, now)
    }

    fn render(&self, snapshot: &Snapshot<Self::Data>) -> anyhow::Result<TramResponses> {
        let mut by_stop_id = HashMap::new();
        let mut next_arrivals = Vec::new();
        let mut all_notices = BTreeSet::new();
        for board in snapshot.data.iter() {
            let arrivals: Vec<_> = board
                .trams
                .iter()
                .map(|(direction, tram)| build_arrival(snapshot, board, *direction, tram))
                .collect();
            for direction in [TramDirection::A, TramDirection::B] {
                let next_arrival = arrivals.iter().find(|arrival| {
                    arrival.direction == direction
                        && arrival.eta + DEPARTURE_DELAY > snapshot.fetched_at
                });
                next_arrivals.extend(next_arrival.cloned());
            }
            all_notices.extend(board.notices.iter().cloned());
            by_stop_id.insert(
                board.stop_id.clone(),
                prepare_response(snapshot, arrivals, &board.notices)?,
            );
        }
        next_arrivals.sort_by_key(|arrival| arrival.eta);
        Ok(TramResponses {
            by_stop_id,
            overview: prepare_response(snapshot, next_arrivals, &all_notices)?,
        })
    }
}

fn build_arrival(
    snapshot: &Snapshot<Vec<StopBoard>>,
    board: &StopBoard,
    direction: TramDirection,
    tram: &Tram,
) -> TramArrival {
    TramArrival {
        stop_id: board.stop_id.clone(),
        direction,
        destination: tram.destination.name.clone(),
        eta: tram.eta,
        units: tram.units,
        fetched_at: snapshot.fetched_at,
        source: tram.source,
    }
}

fn prepare_response(
    snapshot: &Snapshot<Vec<StopBoard>>,
    arrivals: Vec<TramArrival>,
    notices: &BTreeSet<String>,
) -> anyhow::Result<PreparedResponse> {
    let body = TramArrivals {
        fetched_at: snapshot.fetched_at,
        has_source_error: snapshot.has_source_error,
        arrivals,
        notices: notices.iter().cloned().collect(),
    };
    PreparedResponse::new(&body, SHARED_MAX_AGE_S)
}
