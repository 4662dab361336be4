//! The feedback routes of riders and staff.

use utoipa_axum::router::OpenApiRouter;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::default()
}
