//! Runs street searches on their own threads, so that they do not block the async runtime.

use std::path::PathBuf;
use std::sync::Arc;
use std::thread::available_parallelism;

use anyhow::Context;
use rayon::{ThreadPool, ThreadPoolBuilder};
use tokio::sync::{Semaphore, oneshot};
use tokio::task::spawn_blocking;

use crate::allocator::release_free_pages;
use crate::error::ApiError;
use crate::geography::Point;
use crate::walk::{StreetGraph, Walk};

/// Each search holds its own buffers, so this bounds memory as well as CPU.
const MAX_CONCURRENT_SEARCHES: usize = 4;
/// Running and waiting searches. Beyond it a request fails at once and the app estimates the walk.
const MAX_PENDING_SEARCHES: usize = 512;

pub struct WalkService {
    graph: Arc<StreetGraph>,
    search_threads: ThreadPool,
    pending_searches: Semaphore,
}

impl WalkService {
    pub async fn load(street_data_path: PathBuf) -> anyhow::Result<Self> {
        let graph = spawn_blocking(move || StreetGraph::load(&street_data_path)).await??;
        release_free_pages();
        let search_threads = ThreadPoolBuilder::new()
            .num_threads(available_parallelism()?.get().min(MAX_CONCURRENT_SEARCHES))
            .thread_name(|index| format!("walk-{index}"))
            // Without a handler, a panic aborts the process. The request reports the failure.
            .panic_handler(drop)
            .build()?;
        Ok(Self {
            graph: Arc::new(graph),
            search_threads,
            pending_searches: Semaphore::new(MAX_PENDING_SEARCHES),
        })
    }

    pub async fn compute_walk(&self, origin: Point, destination: Point) -> Result<Walk, ApiError> {
        let _permit = self
            .pending_searches
            .try_acquire()
            .map_err(|_| ApiError::Overloaded)?;
        let graph = self.graph.clone();
        let (sender, receiver) = oneshot::channel();
        self.search_threads.spawn(move || {
            // The job of a cancelled request stays in the queue, and must not cost a search.
            if !sender.is_closed() {
                sender.send(graph.compute_walk(origin, destination)).ok();
            }
        });
        let result = receiver.await.context("street search panicked")?;
        result.map_err(|error| ApiError::OutsideCoverage(error.to_string()))
    }
}
