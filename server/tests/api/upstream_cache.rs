use std::sync::Arc;
use std::sync::atomic::{AtomicUsize, Ordering};
use std::time::Duration;

use chrono::TimeDelta;
use cierzo_server::error::ApiError;
use cierzo_server::upstream::UpstreamError;
use cierzo_server::upstream::cache::{Snapshot, Source, UpstreamCache};
use tokio::task::{JoinSet, yield_now};

use crate::support::TestClock;

#[derive(Clone, Copy)]
enum Outcome {
    Success,
    Failure,
    QueueTimeout,
    Hang,
}

struct StubSource {
    outcome: Outcome,
    fetch_count: Arc<AtomicUsize>,
}

impl Source for StubSource {
    type Data = ();
    type Output = ();

    const NAME: &'static str = "stub";
    const TTL: TimeDelta = TimeDelta::seconds(20);
    const FAILURE_TTL: TimeDelta = TimeDelta::seconds(5);

    async fn fetch(&self, _previous: Option<&()>, _timeout: Duration) -> Result<(), UpstreamError> {
        self.fetch_count.fetch_add(1, Ordering::Relaxed);
        yield_now().await;
        match self.outcome {
            Outcome::Success => Ok(()),
            Outcome::Failure => Err(UpstreamError::InvalidData("stub failure".into())),
            Outcome::QueueTimeout => Err(UpstreamError::QueueTimeout),
            Outcome::Hang => std::future::pending().await,
        }
    }

    fn render(&self, _snapshot: &Snapshot<()>) -> anyhow::Result<()> {
        Ok(())
    }
}

fn build_cache(
    outcome: Outcome,
) -> (
    Arc<UpstreamCache<StubSource>>,
    Arc<TestClock>,
    Arc<AtomicUsize>,
) {
    let clock = TestClock::new();
    let fetch_count = Arc::<AtomicUsize>::default();
    let source = StubSource {
        outcome,
        fetch_count: fetch_count.clone(),
    };
    (
        UpstreamCache::new(source, clock.clone(), Duration::from_millis(100)),
        clock,
        fetch_count,
    )
}

/// Counts the fetches that two reads cause when they are `interval_s` apart.
async fn count_fetches(outcome: Outcome, interval_s: i64) -> usize {
    let (cache, clock, fetch_count) = build_cache(outcome);
    cache.get().await.ok();
    clock.advance_seconds(interval_s);
    cache.get().await.ok();
    fetch_count.load(Ordering::Relaxed)
}

#[tokio::test]
async fn success_is_reused_until_the_ttl() {
    assert_eq!(count_fetches(Outcome::Success, 19).await, 1);
    assert_eq!(count_fetches(Outcome::Success, 20).await, 2);
}

#[tokio::test]
async fn failure_is_reused_until_the_failure_ttl() {
    assert_eq!(count_fetches(Outcome::Failure, 4).await, 1);
    assert_eq!(count_fetches(Outcome::Failure, 5).await, 2);
}

#[tokio::test]
async fn entry_expires_when_the_clock_moves_backwards() {
    assert_eq!(count_fetches(Outcome::Success, -3600).await, 2);
}

#[tokio::test]
async fn concurrent_reads_share_one_fetch_whatever_its_outcome() {
    for outcome in [Outcome::Success, Outcome::Failure, Outcome::Hang] {
        let (cache, _, fetch_count) = build_cache(outcome);
        let reads = (0..200)
            .map(|_| cache.clone())
            .map(|cache| async move { cache.get().await });
        reads.collect::<JoinSet<_>>().join_all().await;
        assert_eq!(fetch_count.load(Ordering::Relaxed), 1);
    }
}

#[tokio::test]
async fn fetch_survives_the_cancellation_of_its_request() {
    let (cache, _, fetch_count) = build_cache(Outcome::Success);
    tokio::select! {
        biased;
        _ = cache.get() => panic!("the read completed before its cancellation"),
        () = async { while fetch_count.load(Ordering::Relaxed) == 0 { yield_now().await } } => {}
    }
    cache.get().await.unwrap();
    assert_eq!(fetch_count.load(Ordering::Relaxed), 1);
}

#[tokio::test]
async fn hanging_fetch_fails_at_the_deadline() {
    let (cache, ..) = build_cache(Outcome::Hang);
    assert!(matches!(
        cache.get().await,
        Err(ApiError::SourceUnavailable("stub"))
    ));
}

#[tokio::test]
async fn queue_timeout_is_retried_after_one_second() {
    assert_eq!(count_fetches(Outcome::QueueTimeout, 1).await, 2);
}
