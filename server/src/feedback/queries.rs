//! The SQL statements for messages, threads and tombstones.

use chrono::{DateTime, Utc};
use sqlx::{Result, SqliteConnection};
use uuid::Uuid;

use super::{FeedbackContext, FeedbackMessage, FeedbackSender, FeedbackThread};
use crate::network::TransportMode;

struct MessageRow {
    id: Uuid,
    thread_id: Uuid,
    sender: FeedbackSender,
    body: String,
    app_version: Option<String>,
    stop_id: Option<String>,
    mode: Option<TransportMode>,
    sent_at: i64,
}

impl From<MessageRow> for FeedbackMessage {
    fn from(row: MessageRow) -> Self {
        Self {
            id: row.id,
            thread_id: row.thread_id,
            from: row.sender,
            body: row.body,
            context: row.app_version.map(|app_version| FeedbackContext {
                app_version,
                stop_id: row.stop_id,
                mode: row.mode,
            }),
            sent_at: parse_timestamp(row.sent_at),
        }
    }
}

fn parse_timestamp(milliseconds: i64) -> DateTime<Utc> {
    DateTime::from_timestamp_millis(milliseconds).expect("sent_at derives from a valid DateTime")
}

pub async fn find_message(
    connection: &mut SqliteConnection,
    id: Uuid,
) -> Result<Option<FeedbackMessage>> {
    let query = sqlx::query_as!(
        MessageRow,
        r#"SELECT id AS "id: _", thread_id AS "thread_id: _", sender AS "sender: _", body,
                  app_version, stop_id, mode AS "mode: _", sent_at AS "sent_at!"
           FROM feedback_messages WHERE id = ?"#,
        id
    );
    Ok(query.fetch_optional(connection).await?.map(Into::into))
}

/// The first `limit` messages after `since`, oldest first.
pub async fn list_messages(
    connection: &mut SqliteConnection,
    thread_id: Uuid,
    since: DateTime<Utc>,
    limit: u32,
) -> Result<Vec<FeedbackMessage>> {
    let since = since.timestamp_millis();
    let query = sqlx::query_as!(
        MessageRow,
        r#"SELECT id AS "id: _", thread_id AS "thread_id: _", sender AS "sender: _", body,
                  app_version, stop_id, mode AS "mode: _", sent_at AS "sent_at!"
           FROM feedback_messages WHERE thread_id = ? AND sent_at > ?
           ORDER BY sent_at LIMIT ?"#,
        thread_id,
        since,
        limit
    );
    let rows = query.fetch_all(connection).await?;
    Ok(rows.into_iter().map(Into::into).collect())
}

/// The `sent_at` of the message that has `offset` later messages in its thread.
pub async fn find_sent_at_from_end(
    connection: &mut SqliteConnection,
    thread_id: Uuid,
    offset: u32,
) -> Result<Option<DateTime<Utc>>> {
    let query = sqlx::query_scalar!(
        r#"SELECT sent_at AS "sent_at!" FROM feedback_messages WHERE thread_id = ?
           ORDER BY sent_at DESC LIMIT 1 OFFSET ?"#,
        thread_id,
        offset
    );
    Ok(query.fetch_optional(connection).await?.map(parse_timestamp))
}

/// Returns `now`, or 1 ms after the previous result when the clock has not passed that.
pub async fn allocate_sent_at(
    connection: &mut SqliteConnection,
    now: DateTime<Utc>,
) -> Result<DateTime<Utc>> {
    let now = now.timestamp_millis();
    let query = sqlx::query_scalar!(
        "UPDATE feedback_sequence SET last_sent_at = max(last_sent_at + 1, ?)
         RETURNING last_sent_at",
        now
    );
    Ok(parse_timestamp(query.fetch_one(connection).await?))
}

pub async fn insert_message(
    connection: &mut SqliteConnection,
    message: &FeedbackMessage,
    received_at: DateTime<Utc>,
) -> Result<()> {
    let sent_at = message.sent_at.timestamp_millis();
    let received_at = received_at.timestamp_millis();
    let context = message.context.as_ref();
    let app_version = context.map(|context| &context.app_version);
    let stop_id = context.and_then(|context| context.stop_id.as_ref());
    let mode = context.and_then(|context| context.mode);
    let query = sqlx::query!(
        "INSERT INTO feedback_messages
             (sent_at, received_at, id, thread_id, sender, body, app_version, stop_id, mode)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)",
        sent_at,
        received_at,
        message.id,
        message.thread_id,
        message.from,
        message.body,
        app_version,
        stop_id,
        mode
    );
    query.execute(connection).await?;
    Ok(())
}

/// Returns the threads in the range, and the number of unanswered threads in the database.
pub async fn list_threads(
    connection: &mut SqliteConnection,
    limit: u32,
    offset: i64,
) -> Result<(Vec<FeedbackThread>, i64)> {
    let query = sqlx::query!(
        r#"WITH threads AS (
               SELECT count(*) AS message_count, max(sent_at) AS last_sent_at,
                      max(sent_at) FILTER (WHERE sender = 'user') AS last_user_sent_at
               FROM feedback_messages GROUP BY thread_id
           )
           SELECT id AS "id!: Uuid", message_count AS "message_count!: i64",
                  last_sent_at > last_user_sent_at AS "is_answered!: bool"
           FROM threads JOIN feedback_messages ON sent_at = last_user_sent_at
           ORDER BY last_sent_at > last_user_sent_at, last_sent_at DESC LIMIT ? OFFSET ?"#,
        limit,
        offset
    );
    let mut threads = Vec::new();
    for row in query.fetch_all(&mut *connection).await? {
        let message = find_message(connection, row.id).await?;
        threads.extend(message.map(|message| FeedbackThread {
            thread_id: message.thread_id,
            is_answered: row.is_answered,
            message_count: row.message_count,
            last_user_message: message,
        }));
    }
    let query = sqlx::query_scalar!(
        "SELECT count(*) FROM feedback_messages WHERE sender = 'user'
         AND sent_at IN (SELECT max(sent_at) FROM feedback_messages GROUP BY thread_id)"
    );
    Ok((threads, query.fetch_one(connection).await?))
}

/// Deletes the messages of a thread and leaves a tombstone for each of the rider's.
/// Returns whether the thread existed.
pub async fn delete_thread(
    connection: &mut SqliteConnection,
    thread_id: Uuid,
    now: DateTime<Utc>,
) -> Result<bool> {
    let now = now.timestamp_millis();
    let query = sqlx::query!(
        "INSERT INTO feedback_tombstones (id, received_at, deleted_at)
         SELECT id, received_at, ? FROM feedback_messages WHERE thread_id = ? AND sender = 'user'",
        now,
        thread_id
    );
    query.execute(&mut *connection).await?;
    let query = sqlx::query!(
        "DELETE FROM feedback_messages WHERE thread_id = ?",
        thread_id
    );
    Ok(query.execute(connection).await?.rows_affected() > 0)
}

pub async fn has_tombstone(connection: &mut SqliteConnection, id: Uuid) -> Result<bool> {
    let query = sqlx::query_scalar!(
        "SELECT deleted_at FROM feedback_tombstones WHERE id = ?",
        id
    );
    Ok(query.fetch_optional(connection).await?.is_some())
}

pub async fn delete_tombstones_before(
    connection: &mut SqliteConnection,
    cutoff: DateTime<Utc>,
) -> Result<()> {
    let cutoff = cutoff.timestamp_millis();
    let query = sqlx::query!(
        "DELETE FROM feedback_tombstones WHERE deleted_at < ?",
        cutoff
    );
    query.execute(connection).await?;
    Ok(())
}
