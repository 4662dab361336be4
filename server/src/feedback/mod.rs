//! Riders' messages and the team's replies.

use sqlx::SqlitePool;

use crate::clock::SharedClock;

pub struct FeedbackService;

impl FeedbackService {
    pub fn new(_database: SqlitePool, _clock: SharedClock) -> Self {
        Self
    }
}
