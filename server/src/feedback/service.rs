//! The operations on feedback, each in one transaction.

use std::num::NonZeroU32;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{SqlitePool, SqliteTransaction};
use tokio::sync::Mutex;
use uuid::Uuid;

use super::rate_limit::check_rate_limits;
use super::validation::normalize_context;
use super::{
    FeedbackContext, FeedbackMessage, FeedbackSender, FeedbackThreadPage, MessageBody, queries,
};
use crate::clock::SharedClock;
use crate::database::purge_deleted_rows;
use crate::error::ApiError;

const MAX_MESSAGES_PER_RESPONSE: u32 = 500;
const THREADS_PER_PAGE: u32 = 25;
const TOMBSTONE_RETENTION: TimeDelta = TimeDelta::days(1);
const UNKNOWN_THREAD: ApiError = ApiError::UnknownId {
    parameter: "threadId",
    resource: "thread",
};

pub struct FeedbackService {
    database: SqlitePool,
    clock: SharedClock,
    /// Whether the database files may still hold deleted rows. True at start, because the
    /// previous process may have ended between a deletion and its purge.
    is_purge_pending: Mutex<bool>,
}

impl FeedbackService {
    pub fn new(database: SqlitePool, clock: SharedClock) -> Self {
        Self {
            database,
            clock,
            is_purge_pending: Mutex::new(true),
        }
    }

    pub async fn add_user_message(
        &self,
        id: Uuid,
        thread_id: Uuid,
        body: MessageBody,
        context: FeedbackContext,
    ) -> Result<FeedbackMessage, ApiError> {
        let context = Some(normalize_context(context)?);
        self.add_message(id, thread_id, FeedbackSender::User, body, context)
            .await
    }

    /// Fails for a thread without messages, so a reply cannot restore a deleted thread.
    pub async fn add_team_reply(
        &self,
        id: Uuid,
        thread_id: Uuid,
        body: MessageBody,
    ) -> Result<FeedbackMessage, ApiError> {
        self.add_message(id, thread_id, FeedbackSender::Team, body, None)
            .await
    }

    /// Idempotent by `id`: a retry returns the stored message.
    async fn add_message(
        &self,
        id: Uuid,
        thread_id: Uuid,
        from: FeedbackSender,
        body: MessageBody,
        context: Option<FeedbackContext>,
    ) -> Result<FeedbackMessage, ApiError> {
        let mut transaction = self.begin_write().await?;
        let now = self.clock.now();
        if let Some(stored) = queries::find_message(&mut transaction, id).await? {
            let is_retry = stored.thread_id == thread_id && stored.from == from;
            return is_retry.then_some(stored).ok_or(ApiError::IdConflict);
        }
        if queries::has_tombstone(&mut transaction, id).await? {
            return Err(ApiError::IdConflict);
        }
        match from {
            FeedbackSender::User => check_rate_limits(&mut transaction, thread_id, now).await?,
            FeedbackSender::Team => {
                queries::find_sent_at_from_end(&mut transaction, thread_id, 0)
                    .await?
                    .ok_or(UNKNOWN_THREAD)?;
            }
        }

        let message = FeedbackMessage {
            id,
            thread_id,
            from,
            body: body.into(),
            context,
            sent_at: queries::allocate_sent_at(&mut transaction, now).await?,
        };
        queries::insert_message(&mut transaction, &message, now).await?;
        transaction.commit().await?;
        Ok(message)
    }

    /// Oldest first. An unknown thread is empty.
    pub async fn list_messages(
        &self,
        thread_id: Uuid,
        since: Option<DateTime<Utc>>,
    ) -> Result<Vec<FeedbackMessage>, ApiError> {
        let mut connection = self.database.acquire().await?;
        let since = since.unwrap_or(DateTime::UNIX_EPOCH);
        let limit = MAX_MESSAGES_PER_RESPONSE;
        Ok(queries::list_messages(&mut connection, thread_id, since, limit).await?)
    }

    /// The end of a thread, oldest first.
    pub async fn list_latest_messages(
        &self,
        thread_id: Uuid,
    ) -> Result<Vec<FeedbackMessage>, ApiError> {
        let since = queries::find_sent_at_from_end(
            &mut *self.database.acquire().await?,
            thread_id,
            MAX_MESSAGES_PER_RESPONSE,
        )
        .await?;
        let messages = self.list_messages(thread_id, since).await?;
        if messages.is_empty() {
            return Err(UNKNOWN_THREAD);
        }
        Ok(messages)
    }

    pub async fn list_threads(&self, page: NonZeroU32) -> Result<FeedbackThreadPage, ApiError> {
        let offset = i64::from(page.get() - 1) * i64::from(THREADS_PER_PAGE);
        let mut transaction = self.database.begin().await?;
        let (mut threads, unanswered_count) =
            queries::list_threads(&mut transaction, THREADS_PER_PAGE + 1, offset).await?;
        let has_next_page = threads.len() > THREADS_PER_PAGE as usize;
        threads.truncate(THREADS_PER_PAGE as usize);
        Ok(FeedbackThreadPage {
            threads,
            unanswered_count,
            has_next_page,
        })
    }

    /// On success, neither the database file nor its write-ahead log holds the thread.
    pub async fn delete_thread(&self, thread_id: Uuid) -> Result<(), ApiError> {
        let mut is_purge_pending = self.is_purge_pending.lock().await;
        let mut transaction = self.begin_write().await?;
        *is_purge_pending |=
            queries::delete_thread(&mut transaction, thread_id, self.clock.now()).await?;
        transaction.commit().await?;
        if *is_purge_pending {
            purge_deleted_rows(&self.database).await?;
            *is_purge_pending = false;
        }
        Ok(())
    }

    /// Takes the write lock at once, so that checks and `sent_at` hold until the commit.
    async fn begin_write(&self) -> sqlx::Result<SqliteTransaction<'static>> {
        let mut transaction = self.database.begin_with("BEGIN IMMEDIATE").await?;
        let cutoff = self.clock.now() - TOMBSTONE_RETENTION;
        queries::delete_tombstones_before(&mut transaction, cutoff).await?;
        Ok(transaction)
    }
}
