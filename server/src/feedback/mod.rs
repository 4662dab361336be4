//! Riders' messages and the team's replies.

mod model;
mod queries;
mod rate_limit;
mod service;
mod validation;

pub use model::*;
pub use service::FeedbackService;
pub use validation::{BodyError, MAX_BODY_LENGTH, MessageBody};
