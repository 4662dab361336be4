//! The life cycle of the process: start, serve and shut down.

use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio::sync::oneshot;

use crate::clock::SystemClock;
use crate::config::Config;
use crate::routes::build_router;
use crate::state::AppState;

const GTFS_REFRESH_INTERVAL: Duration = Duration::from_hours(7 * 24);
/// Longer than any request; bounds the shutdown when a client stalls in the middle of one.
const DRAIN_TIMEOUT: Duration = Duration::from_secs(10);

/// Serves until SIGINT or SIGTERM, then completes the requests in flight.
pub async fn serve(config: Config) -> anyhow::Result<()> {
    let state = AppState::load(config, Arc::new(SystemClock)).await?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;

    let address = &state.config.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot bind LISTEN_ADDRESS {address}"))?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!("cannot set TCP_NODELAY: {error}");
        }
    });

    let refresh_task = tokio::spawn(
        state
            .network
            .clone()
            .refresh_periodically(GTFS_REFRESH_INTERVAL),
    );
    let (shutdown_sender, shutdown_receiver) = oneshot::channel::<()>();
    // Given a `Router` itself, `serve` copies all of its routes for each connection.
    let service = build_router(state.clone()).into_make_service();
    let server = axum::serve(listener, service).with_graceful_shutdown(async {
        shutdown_receiver.await.ok();
    });
    let server_task = tokio::spawn(server.into_future());

    tokio::select! {
        _ = interrupt.recv() => {}
        _ = terminate.recv() => {}
    }
    tracing::info!("shutting down");
    refresh_task.abort();
    drop(shutdown_sender);
    if tokio::time::timeout(DRAIN_TIMEOUT, server_task)
        .await
        .is_err()
    {
        tracing::warn!("closing connections that are still open after {DRAIN_TIMEOUT:?}");
    }
    state.database.close().await;
    Ok(())
}
