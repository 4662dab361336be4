//! The router and its OpenAPI document.

mod bike;
mod bus;
mod extract;
mod feedback;
mod health;
mod middleware;
mod network;
mod timetable;
mod tram;
mod walk;

use axum::Router;
use axum::http::{HeaderValue, header};
use axum::middleware::from_fn;
use tower::ServiceBuilder;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tower_http::trace::TraceLayer;
use utoipa::OpenApi;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::ApiError;
use crate::network::TransportMode;
use crate::state::SharedState;

#[derive(OpenApi)]
#[openapi(info(title = "Cierzo API"), components(schemas(TransportMode)))]
struct ApiDocument;

/// Routes that answer with a `PreparedResponse`. They carry nearly all traffic and have no
/// layers: the body is already compressed, and the upstream cache enforces the deadline.
fn build_cached_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::default()
        .routes(routes!(network::get_network))
        .routes(routes!(tram::get_tram_arrivals))
        .routes(routes!(bus::get_bus_estimates))
        .routes(routes!(bike::get_bike_stations))
        .routes(routes!(timetable::get_timetable))
}

/// For routes that compute each response. No cache may store them. The proxy compresses them:
/// `CompressionLayer` allocates a compressor per response, which costs as much as a street search.
fn add_uncached_layers(routes: OpenApiRouter<SharedState>) -> OpenApiRouter<SharedState> {
    let layers = ServiceBuilder::new()
        .layer(
            TraceLayer::new_for_http()
                .make_span_with(middleware::build_request_span)
                .on_failure(()),
        )
        .layer(SetResponseHeaderLayer::overriding(
            header::CACHE_CONTROL,
            HeaderValue::from_static("no-store"),
        ))
        .layer(CatchPanicLayer::custom(middleware::respond_to_panic))
        .layer(from_fn(middleware::enforce_timeout));
    routes.layer(layers)
}

fn build_uncached_routes() -> OpenApiRouter<SharedState> {
    let routes = OpenApiRouter::default()
        .routes(routes!(walk::get_walk))
        .routes(routes!(health::get_health))
        .merge(feedback::build_routes());
    add_uncached_layers(routes)
}

fn build_admin_routes() -> OpenApiRouter<SharedState> {
    add_uncached_layers(feedback::build_admin_routes())
}

fn build_public_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(build_cached_routes())
        .merge(build_uncached_routes())
}

pub fn build_router(state: SharedState) -> Router {
    let mut routes = build_public_routes();
    if state.config.get_admin_token().is_some() {
        routes = routes.merge(build_admin_routes());
    }
    let mut router = Router::from(routes)
        .fallback(async || ApiError::RouteNotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed);
    let origins = &state.config.allowed_origins;
    if !origins.is_empty() {
        router = router.layer(middleware::build_cors_layer(origins.clone()));
    }
    router.with_state(state)
}

pub fn build_openapi() -> utoipa::openapi::OpenApi {
    let mut document = build_public_routes()
        .merge(build_admin_routes())
        .into_openapi();
    // utoipa emits an empty licence when Cargo.toml names none.
    document.info.license = None;
    document
}
