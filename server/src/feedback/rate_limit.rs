//! Sliding-window limits on riders' messages.
//!
//! They count stored rows, so they hold no state in memory, survive a restart, and are not
//! consumed by a retry or by a rejected request.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::SqliteConnection;
use uuid::Uuid;

use crate::error::ApiError;

const WINDOW: TimeDelta = TimeDelta::minutes(10);
const MAX_MESSAGES_PER_THREAD: usize = 10;
const MAX_MESSAGES_OVERALL: usize = 200;

pub async fn check_rate_limits(
    connection: &mut SqliteConnection,
    thread_id: Uuid,
    now: DateTime<Utc>,
) -> Result<(), ApiError> {
    let window_start = (now - WINDOW).timestamp_millis();
    // The upper bound keeps a clock that was set back from extending the window.
    let window_end = now.timestamp_millis();
    // Tombstones count overall, or deleting each message would bypass the limit.
    let rows = sqlx::query!(
        r#"SELECT received_at AS "received_at!", thread_id = ?1 AS "is_in_thread!: bool"
           FROM feedback_messages
           WHERE sender = 'user' AND received_at > ?2 AND received_at <= ?3
           UNION ALL
           SELECT received_at, FALSE FROM feedback_tombstones
           WHERE received_at > ?2 AND received_at <= ?3
           ORDER BY 1 DESC"#,
        thread_id,
        window_start,
        window_end
    )
    .fetch_all(connection)
    .await?;

    let get_retry_after_s = |received_at: i64| received_at.abs_diff(window_start).div_ceil(1000);
    let mut thread_rows = rows.iter().filter(|row| row.is_in_thread);
    if let Some(row) = thread_rows.nth(MAX_MESSAGES_PER_THREAD - 1) {
        return Err(ApiError::RateLimited {
            retry_after_s: get_retry_after_s(row.received_at),
        });
    }
    if let Some(row) = rows.get(MAX_MESSAGES_OVERALL - 1) {
        return Err(ApiError::FeedbackOverloaded {
            retry_after_s: get_retry_after_s(row.received_at),
        });
    }
    Ok(())
}
