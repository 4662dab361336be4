//! The feedback routes of riders and staff.

mod admin;
mod auth;
mod inbox;
mod rider;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::default().routes(routes!(
        rider::create_message,
        rider::list_messages,
        rider::delete_thread
    ))
}

pub fn build_admin_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::with_openapi(admin::build_security_document())
        .routes(routes!(admin::list_threads))
        .routes(routes!(admin::create_reply))
        .merge(inbox::build_routes().into())
}
