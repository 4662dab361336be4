//! Runs street searches off the async runtime, a bounded number at a time.

use std::path::PathBuf;
use std::sync::Arc;
use std::thread::available_parallelism;

use anyhow::Context;
use tokio::sync::Semaphore;
use tokio::task::spawn_blocking;

use crate::error::ApiError;
use crate::geography::Point;
use crate::walk::{StreetGraph, Walk};

/// Each search holds its own buffers, so this bounds memory as well as CPU.
const MAX_CONCURRENT_SEARCHES: usize = 4;
/// Running and waiting searches. Beyond it a request fails at once and the app estimates the walk.
const MAX_PENDING_SEARCHES: usize = 512;

pub struct WalkService {
    graph: Arc<StreetGraph>,
    running_searches: Arc<Semaphore>,
    pending_searches: Semaphore,
}

impl WalkService {
    pub async fn load(street_data_path: PathBuf) -> anyhow::Result<Self> {
        let graph = spawn_blocking(move || StreetGraph::load(&street_data_path)).await??;
        let search_count = available_parallelism()?.get().min(MAX_CONCURRENT_SEARCHES);
        Ok(Self {
            graph: Arc::new(graph),
            running_searches: Arc::new(Semaphore::new(search_count)),
            pending_searches: Semaphore::new(MAX_PENDING_SEARCHES),
        })
    }

    pub async fn compute_walk(&self, origin: Point, destination: Point) -> Result<Walk, ApiError> {
        let _pending_permit = self
            .pending_searches
            .try_acquire()
            .map_err(|_| ApiError::Overloaded)?;
        let running_permit = self
            .running_searches
            .clone()
            .acquire_owned()
            .await
            .context("search semaphore closed")?;
        let graph = self.graph.clone();
        let search = spawn_blocking(move || {
            // Held by the search, which continues when the request is cancelled.
            let _running_permit = running_permit;
            graph.compute_walk(origin, destination)
        });
        let result = search.await.context("street search panicked")?;
        result.map_err(|error| ApiError::OutsideCoverage(error.to_string()))
    }
}
