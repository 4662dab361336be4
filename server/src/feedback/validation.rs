//! The rules for the text of a message and its context.

use super::FeedbackContext;
use crate::error::ApiError;

/// In Unicode code points.
pub const MAX_BODY_LENGTH: usize = 2000;
const MAX_CONTEXT_FIELD_LENGTH: usize = 64;
/// JavaScript's `trim` removes it, and Rust's does not.
const BYTE_ORDER_MARK: char = '\u{FEFF}';

#[derive(Debug, thiserror::Error)]
pub enum BodyError {
    #[error("body is empty or only white space")]
    Empty,
    #[error("body has {length} code points; the maximum is {MAX_BODY_LENGTH}")]
    TooLong { length: usize },
}

/// Trimmed text of 1 to `MAX_BODY_LENGTH` code points, with LF line ends.
pub struct MessageBody(String);

impl MessageBody {
    pub fn parse(text: &str) -> Result<Self, BodyError> {
        // Browsers submit each line break of a form as CRLF.
        let body = text
            .trim_matches(|character: char| {
                character.is_whitespace() || character == BYTE_ORDER_MARK
            })
            .replace("\r\n", "\n")
            .replace('\r', "\n");
        match body.chars().count() {
            0 => Err(BodyError::Empty),
            1..=MAX_BODY_LENGTH => Ok(Self(body)),
            length => Err(BodyError::TooLong { length }),
        }
    }
}

impl From<MessageBody> for String {
    fn from(body: MessageBody) -> Self {
        body.0
    }
}

impl From<BodyError> for ApiError {
    fn from(error: BodyError) -> Self {
        Self::InvalidParameter(error.to_string())
    }
}

/// `stopId` need not be in the network: a missing stop is a reason to write.
pub fn normalize_context(context: FeedbackContext) -> Result<FeedbackContext, ApiError> {
    Ok(FeedbackContext {
        app_version: normalize_field("context.appVersion", &context.app_version)?,
        stop_id: context
            .stop_id
            .map(|stop_id| normalize_field("context.stopId", &stop_id))
            .transpose()?,
        mode: context.mode,
    })
}

fn normalize_field(name: &str, value: &str) -> Result<String, ApiError> {
    let value = value.trim();
    if (1..=MAX_CONTEXT_FIELD_LENGTH).contains(&value.chars().count()) {
        Ok(value.to_owned())
    } else {
        Err(ApiError::InvalidParameter(format!(
            "{name} must have 1 to {MAX_CONTEXT_FIELD_LENGTH} code points"
        )))
    }
}
