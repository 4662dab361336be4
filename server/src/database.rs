//! The SQLite connection pool and its migrations.

use std::io;
use std::time::Duration;

use anyhow::Context;
use sqlx::SqlitePool;
use sqlx::sqlite::{SqliteConnectOptions, SqliteJournalMode, SqlitePoolOptions, SqliteSynchronous};

const MAX_CONNECTIONS: u32 = 4;
/// The sum of these two is below the request timeout, so a locked database is reported as such.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const BUSY_TIMEOUT: Duration = Duration::from_secs(3);
const MIGRATION_RETRY_DELAY: Duration = Duration::from_secs(30);

/// Opens and migrates the database.
///
/// Only a malformed `database_url` is an error. Arrivals need no database, so a locked or
/// read-only file is logged and its migration is retried in the background.
pub async fn open_database(database_url: &str) -> anyhow::Result<SqlitePool> {
    let options = database_url
        .parse::<SqliteConnectOptions>()
        .context("DATABASE_URL is not a valid SQLite URL")?
        .create_if_missing(true)
        .journal_mode(SqliteJournalMode::Wal)
        .busy_timeout(BUSY_TIMEOUT)
        // Syncs the log at every commit: an acknowledged message survives a power failure.
        .synchronous(SqliteSynchronous::Full)
        // Overwrites deleted rows with zeros.
        .pragma("secure_delete", "ON");
    let pool = SqlitePoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(options);
    if !try_migrate(&pool).await {
        tokio::spawn(retry_migration(pool.clone()));
    }
    Ok(pool)
}

/// Rebuilds the database file and empties the write-ahead log.
///
/// `secure_delete` alone misses the log, and the copies that a row leaves behind when SQLite
/// moves it to another page.
pub async fn purge_deleted_rows(pool: &SqlitePool) -> sqlx::Result<()> {
    sqlx::query("VACUUM").execute(pool).await?;
    let is_blocked: bool = sqlx::query_scalar("PRAGMA wal_checkpoint(TRUNCATE)")
        .fetch_one(pool)
        .await?;
    if is_blocked {
        let message = "another connection blocks the WAL checkpoint";
        return Err(io::Error::new(io::ErrorKind::ResourceBusy, message).into());
    }
    Ok(())
}

async fn try_migrate(pool: &SqlitePool) -> bool {
    let result = sqlx::migrate!().run(pool).await;
    result
        .inspect_err(|error| {
            tracing::error!("cannot migrate the database at DATABASE_URL: {error}")
        })
        .is_ok()
}

async fn retry_migration(pool: SqlitePool) {
    loop {
        tokio::time::sleep(MIGRATION_RETRY_DELAY).await;
        if try_migrate(&pool).await {
            return;
        }
    }
}
