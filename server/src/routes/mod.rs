//! The router and its OpenAPI document.

mod extract;
pub mod health;
pub mod network;
pub mod tram;
pub mod walk;

use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

#[derive(OpenApi)]
#[openapi(info(title = "Cierzo API"), components(schemas(walk::TransportMode)))]
struct ApiDocument;

fn build_api_router() -> OpenApiRouter {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .routes(routes!(network::get_network))
        .routes(routes!(tram::get_tram_arrivals))
        .routes(routes!(walk::get_walk))
        .routes(routes!(health::get_health))
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = build_api_router().into_openapi();
    // utoipa emits an empty licence when Cargo.toml names none.
    document.info.license = None;
    document
}
