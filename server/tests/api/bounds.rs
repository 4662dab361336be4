//! The limits of the queues and caches that requests can fill.

use std::sync::Arc;
use std::task::{Context, Poll, Waker};

use chrono::Days;
use cierzo_server::clock::Clock;
use cierzo_server::upstream::gtfs::RouteType;

use crate::support::{LiveSource, TestApp, TestResponse};

const WALK_URI: &str = "/walk?fromLat=41.647&fromLon=-0.882&toStop=1301";

/// Starts walks and leaves them pending. Returns them with the first response that is not 200.
async fn flood_walks(app: &TestApp) -> (Vec<impl Future>, TestResponse) {
    let mut pending_requests = Vec::new();
    while pending_requests.len() < 1_000 {
        let mut request = Box::pin(app.get(WALK_URI));
        match request
            .as_mut()
            .poll(&mut Context::from_waker(Waker::noop()))
        {
            Poll::Pending => pending_requests.push(request),
            Poll::Ready(response) if response.status == 200 => {}
            Poll::Ready(response) => return (pending_requests, response),
        }
    }
    panic!("{} walks were admitted", pending_requests.len());
}

#[tokio::test]
async fn walk_flood_is_rejected_beyond_the_queue_limit() {
    let app = TestApp::start().await;
    let (pending_requests, response) = flood_walks(&app).await;
    response.assert_error(503, "overloaded");
    assert_eq!(pending_requests.len(), 512);
}

#[tokio::test]
async fn arrivals_are_served_during_a_walk_flood() {
    let app = TestApp::start().await;
    app.mock_valid_source(LiveSource::Tram).await;
    let _flood = flood_walks(&app).await;
    assert_eq!(app.get(LiveSource::Tram.get_uri()).await.status, 200);
}

#[tokio::test]
async fn cancelled_walks_free_the_queue() {
    let app = TestApp::start().await;
    drop(flood_walks(&app).await);
    assert_eq!(app.get(WALK_URI).await.status, 200);
}

#[tokio::test]
async fn timetable_cache_does_not_keep_every_response() {
    const DATE_COUNT: u64 = 1_000;
    let app = TestApp::start().await;
    let snapshot = app.state.network.get_snapshot().unwrap();
    let get_response = async |day_offset| {
        let now = app.clock.now() + Days::new(day_offset);
        let timetables = &snapshot.timetables;
        let response = timetables.get(&snapshot.network, RouteType::Bus, "11".into(), now);
        response.await.unwrap()
    };
    let mut responses = Vec::new();
    for day_offset in 0..DATE_COUNT {
        responses.push(get_response(day_offset).await);
    }

    let mut cached_count = 0;
    for (day_offset, response) in (0..).zip(&responses) {
        cached_count += u64::from(Arc::ptr_eq(response, &get_response(day_offset).await));
    }
    // Eviction is deferred, so the cache can briefly exceed its 256 entries.
    assert!(
        (1..DATE_COUNT / 2).contains(&cached_count),
        "{cached_count}"
    );
}

#[tokio::test]
async fn oldest_staff_session_is_evicted() {
    let app = TestApp::start_with_admin().await;
    let cookie = app.sign_in().await;
    for _ in 0..1_000 {
        app.sign_in().await;
    }
    let response = app.get_with_headers("/admin", &[("cookie", &cookie)]).await;
    assert_eq!(response.get_header("location"), Some("/admin/sign-in"));
}
