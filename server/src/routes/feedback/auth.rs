//! Verification of `ADMIN_TOKEN`.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum_extra::headers::authorization::Bearer;
use axum_extra::headers::{Authorization, HeaderMapExt};
use sha2::{Digest, Sha256};
use subtle::ConstantTimeEq;

use crate::config::Config;
use crate::error::ApiError;
use crate::state::SharedState;

/// Compares digests, so that the duration reveals neither a common prefix nor the length.
pub fn verify_admin_token(config: &Config, candidate: &str) -> bool {
    config.get_admin_token().is_some_and(|token| {
        Sha256::digest(token)
            .ct_eq(&Sha256::digest(candidate.trim()))
            .into()
    })
}

/// Rejects a request without `Authorization: Bearer <ADMIN_TOKEN>`.
pub struct BearerAuth;

impl FromRequestParts<SharedState> for BearerAuth {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> Result<Self, ApiError> {
        match parts.headers.typed_get::<Authorization<Bearer>>() {
            Some(header) if verify_admin_token(&state.config, header.token()) => Ok(Self),
            _ => Err(ApiError::Unauthorized),
        }
    }
}
