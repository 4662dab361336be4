//! The server-rendered inbox for staff. It uses no script.

mod handlers;
mod pages;
mod session;

use axum::extract::DefaultBodyLimit;
use axum::http::{HeaderName, HeaderValue, header};
use axum::routing::{get, post};
use axum::{Extension, Router};
use tower::ServiceBuilder;
use tower_http::csrf::CsrfLayer;
use tower_http::set_header::SetResponseHeaderLayer;

use crate::state::SharedState;
use session::SessionStore;

const INBOX_PATH: &str = "/admin";
const SIGN_IN_PATH: &str = "/admin/sign-in";
const THREAD_PATH: &str = "/admin/thread";
const STYLESHEET: &str = include_str!("../../../../templates/style.css");
/// Far above the longest valid reply, so that an overlong one returns to the form for editing.
const MAX_FORM_BYTES: usize = 256 * 1024;
const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; style-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

pub fn build_routes() -> Router<SharedState> {
    let layers = ServiceBuilder::new()
        .layer(build_header_layer(
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY,
        ))
        .layer(build_header_layer(
            header::X_CONTENT_TYPE_OPTIONS,
            "nosniff",
        ))
        // `no-referrer` would turn the `Origin` header of the forms into `null`.
        .layer(build_header_layer(header::REFERRER_POLICY, "same-origin"))
        .layer(CsrfLayer::new())
        .layer(DefaultBodyLimit::max(MAX_FORM_BYTES))
        .layer(Extension(SessionStore::new()));
    Router::new()
        .route(INBOX_PATH, get(handlers::show_inbox))
        .route("/admin/", get(handlers::redirect_to_inbox))
        .route(
            THREAD_PATH,
            get(handlers::show_thread).post(handlers::submit_reply),
        )
        .route(
            SIGN_IN_PATH,
            get(handlers::show_sign_in).post(handlers::sign_in),
        )
        .route("/admin/sign-out", post(handlers::sign_out))
        .route(
            "/admin/style.css",
            get(async || ([(header::CONTENT_TYPE, "text/css")], STYLESHEET)),
        )
        .layer(layers)
}

fn build_header_layer(
    name: HeaderName,
    value: &'static str,
) -> SetResponseHeaderLayer<HeaderValue> {
    SetResponseHeaderLayer::overriding(name, HeaderValue::from_static(value))
}
