//! Feedback as the API publishes it.

use chrono::{DateTime, SecondsFormat, Utc};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::network::TransportMode;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum FeedbackSender {
    User,
    Team,
}

/// What the app attaches to a rider's message.
#[derive(Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedbackContext {
    #[schema(min_length = 1, max_length = 64)]
    pub app_version: String,
    /// Id of a tram stop, a bus pole or a bike station, according to `mode`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false, min_length = 1, max_length = 64)]
    pub stop_id: Option<String>,
    /// Defaults to `tram`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub mode: Option<TransportMode>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedbackMessage {
    pub id: Uuid,
    pub thread_id: Uuid,
    pub from: FeedbackSender,
    pub body: String,
    /// Null for the team.
    #[schema(required)]
    pub context: Option<FeedbackContext>,
    /// Assigned by the server; strictly increasing in commit order.
    #[serde(serialize_with = "serialize_with_milliseconds")]
    pub sent_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedbackThread {
    pub thread_id: Uuid,
    /// Whether the last message is the team's.
    pub is_answered: bool,
    pub message_count: i64,
    pub last_user_message: FeedbackMessage,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedbackThreadPage {
    /// Unanswered threads first; within each group, the latest activity first.
    pub threads: Vec<FeedbackThread>,
    /// Across all pages.
    pub unanswered_count: i64,
    pub has_next_page: bool,
}

/// A fixed width keeps the string order equal to the time order.
fn serialize_with_milliseconds<S: Serializer>(
    instant: &DateTime<Utc>,
    serializer: S,
) -> Result<S::Ok, S::Error> {
    serializer.serialize_str(&instant.to_rfc3339_opts(SecondsFormat::Millis, true))
}
