//! The one error type of the HTTP API and its JSON shape.

use axum::Json;
use axum::extract::rejection::{PathRejection, QueryRejection};
use axum::http::{HeaderName, HeaderValue, StatusCode, header};
use axum::response::{AppendHeaders, IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

const DATABASE_RETRY_AFTER_S: u64 = 30;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    InvalidParameter(String),
    #[error("{parameter} does not identify a known {resource}")]
    UnknownId {
        parameter: &'static str,
        resource: &'static str,
    },
    #[error("no route matches the request path")]
    RouteNotFound,
    #[error("the route does not support the request method")]
    MethodNotAllowed,
    #[error("{0}")]
    OutsideCoverage(String),
    #[error("the {0} source failed and no earlier data is cached")]
    SourceUnavailable(&'static str),
    #[error("the static network has not been imported yet")]
    NetworkUnavailable,
    #[error("the server is at capacity; retry later")]
    Overloaded,
    #[error("the request body exceeds {max_bytes} bytes")]
    PayloadTooLarge { max_bytes: usize },
    #[error("Content-Type must be application/json")]
    UnsupportedMediaType,
    #[error("the Authorization header must hold the admin token as a bearer token")]
    Unauthorized,
    #[error("id has already been used; generate a new one")]
    IdConflict,
    #[error("the thread has reached its rate limit; retry in {retry_after_s} s")]
    RateLimited { retry_after_s: u64 },
    #[error("feedback has reached its overall rate limit; retry in {retry_after_s} s")]
    FeedbackOverloaded { retry_after_s: u64 },
    /// Queries are checked at build time, so a failure at run time is one of the storage.
    #[error("the database is locked, read-only or unavailable; retry later")]
    DatabaseUnavailable(#[from] sqlx::Error),
    /// The cause is logged and never sent to the client.
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// Stable identifier of an error's cause.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidParameter,
    UnknownId,
    RouteNotFound,
    MethodNotAllowed,
    OutsideCoverage,
    SourceUnavailable,
    NetworkUnavailable,
    Overloaded,
    PayloadTooLarge,
    UnsupportedMediaType,
    Unauthorized,
    IdConflict,
    RateLimited,
    DatabaseUnavailable,
    Internal,
}

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorResponse {
    pub code: ErrorCode,
    /// For developers; not translated.
    pub message: String,
}

impl ApiError {
    /// Logs the cause that the response omits, if there is one.
    pub fn log_cause(&self) {
        match self {
            Self::Internal(cause) => tracing::error!("request failed: {cause:#}"),
            Self::DatabaseUnavailable(cause) => tracing::error!("database query failed: {cause}"),
            _ => {}
        }
    }

    fn get_extra_header(&self) -> Option<(HeaderName, HeaderValue)> {
        match self {
            Self::RateLimited { retry_after_s } | Self::FeedbackOverloaded { retry_after_s } => {
                Some((header::RETRY_AFTER, (*retry_after_s).into()))
            }
            Self::DatabaseUnavailable(_) => {
                Some((header::RETRY_AFTER, DATABASE_RETRY_AFTER_S.into()))
            }
            Self::Unauthorized => {
                Some((header::WWW_AUTHENTICATE, HeaderValue::from_static("Bearer")))
            }
            _ => None,
        }
    }

    pub fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        match self {
            Self::InvalidParameter(_) => (StatusCode::BAD_REQUEST, ErrorCode::InvalidParameter),
            Self::UnknownId { .. } => (StatusCode::NOT_FOUND, ErrorCode::UnknownId),
            Self::RouteNotFound => (StatusCode::NOT_FOUND, ErrorCode::RouteNotFound),
            Self::MethodNotAllowed => (StatusCode::METHOD_NOT_ALLOWED, ErrorCode::MethodNotAllowed),
            Self::OutsideCoverage(_) => {
                (StatusCode::UNPROCESSABLE_ENTITY, ErrorCode::OutsideCoverage)
            }
            Self::SourceUnavailable(_) => (StatusCode::BAD_GATEWAY, ErrorCode::SourceUnavailable),
            Self::NetworkUnavailable => (
                StatusCode::SERVICE_UNAVAILABLE,
                ErrorCode::NetworkUnavailable,
            ),
            Self::Overloaded | Self::FeedbackOverloaded { .. } => {
                (StatusCode::SERVICE_UNAVAILABLE, ErrorCode::Overloaded)
            }
            Self::PayloadTooLarge { .. } => {
                (StatusCode::PAYLOAD_TOO_LARGE, ErrorCode::PayloadTooLarge)
            }
            Self::UnsupportedMediaType => (
                StatusCode::UNSUPPORTED_MEDIA_TYPE,
                ErrorCode::UnsupportedMediaType,
            ),
            Self::Unauthorized => (StatusCode::UNAUTHORIZED, ErrorCode::Unauthorized),
            Self::IdConflict => (StatusCode::CONFLICT, ErrorCode::IdConflict),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, ErrorCode::RateLimited),
            Self::DatabaseUnavailable(_) => (
                StatusCode::SERVICE_UNAVAILABLE,
                ErrorCode::DatabaseUnavailable,
            ),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, ErrorCode::Internal),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        self.log_cause();
        let (status, code) = self.get_status_and_code();
        let body = ErrorResponse {
            code,
            message: self.to_string(),
        };
        let headers = [(header::CACHE_CONTROL, "no-store")];
        let extra_header = AppendHeaders(self.get_extra_header());
        (status, headers, extra_header, Json(body)).into_response()
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidParameter(rejection.body_text())
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::InvalidParameter(rejection.body_text())
    }
}
