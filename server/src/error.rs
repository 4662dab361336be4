//! The one error type of the HTTP API and its JSON shape.

use axum::Json;
use axum::extract::rejection::QueryRejection;
use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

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
    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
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
            Self::Overloaded => (StatusCode::SERVICE_UNAVAILABLE, ErrorCode::Overloaded),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, ErrorCode::Internal),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        if let Self::Internal(cause) = &self {
            tracing::error!("request failed: {cause:#}");
        }
        let (status, code) = self.get_status_and_code();
        let body = ErrorResponse {
            code,
            message: self.to_string(),
        };
        (status, [(header::CACHE_CONTROL, "no-store")], Json(body)).into_response()
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::InvalidParameter(rejection.body_text())
    }
}
