//! Bad parameters on every GET route of the transit data.

use cierzo_server::routes::build_openapi;
use serde_json::Value;

use crate::support::{LiveSource, TestApp};

/// Each route with a valid value for each of its parameters.
const ROUTES: [(&str, &[(&str, &str)]); 5] = [
    ("/static/network", &[("version", "0")]),
    ("/tram/arrivals", &[("stopId", "1301")]),
    ("/bus/estimates", &[("poleId", "11")]),
    ("/timetable", &[("mode", "bus"), ("stopId", "11")]),
    (
        "/walk",
        &[
            ("fromLat", "41.6464"),
            ("fromLon", "-0.8816"),
            ("toStop", "11"),
            ("mode", "bus"),
        ],
    ),
];
const BAD_VALUES: [&str; 9] = [
    "",
    "NaN",
    "1e999",
    "-1000",
    "99999999999999999999",
    "%00",
    "%FF",
    "..%2F11",
    "%C3%B1",
];

/// Calls each route once per parameter and per query fragment that `replace` gives for it.
/// Returns the OpenAPI description of the parameter with the status of each response.
async fn collect_statuses(replace: impl Fn(&str, &str) -> Vec<String>) -> Vec<(Value, u16)> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let app = TestApp::start().await;
    app.mock_valid_source(LiveSource::Tram).await;
    let mut statuses = Vec::new();
    for (path, parameters) in ROUTES {
        let operation = &document["paths"][path]["get"];
        for description in operation["parameters"].as_array().unwrap() {
            let (target, others): (Vec<_>, Vec<_>) = parameters
                .iter()
                .copied()
                .partition(|(name, _)| description["name"] == *name);
            let query: String = others
                .iter()
                .map(|(name, value)| format!("{name}={value}&"))
                .collect();
            for fragment in replace(target[0].0, target[0].1) {
                let response = app.get(&format!("{path}?{query}{fragment}")).await;
                let status = response.status;
                assert!(
                    operation["responses"][status.to_string()].is_object(),
                    "{path}: undocumented {status}"
                );
                assert!(status == 200 || response.parse_json()["code"].is_string());
                statuses.push((description.clone(), status));
            }
        }
    }
    statuses
}

#[tokio::test]
async fn bad_value_is_a_documented_client_error() {
    let long_value = "1".repeat(20_000);
    let values = || BAD_VALUES.into_iter().chain([long_value.as_str()]);
    let statuses =
        collect_statuses(|name, _| values().map(|value| format!("{name}={value}")).collect());
    for (parameter, status) in statuses.await {
        // Any `version` is valid: it differs from the current one.
        assert!(
            parameter["name"] == "version" || matches!(status, 400 | 404),
            "{parameter}: {status}"
        );
    }
}

#[tokio::test]
async fn repeated_parameter_is_a_bad_request() {
    let statuses = collect_statuses(|name, value| vec![format!("{name}={value}&{name}={value}")]);
    for (parameter, status) in statuses.await {
        assert_eq!(status, 400, "{parameter}");
    }
}

#[tokio::test]
async fn missing_parameter_is_a_bad_request_only_if_it_is_required() {
    for (parameter, status) in collect_statuses(|_, _| vec![String::new()]).await {
        assert_eq!(
            status == 400,
            parameter["required"] == true,
            "{parameter}: {status}"
        );
    }
}

#[tokio::test]
async fn route_without_parameters_ignores_the_query() {
    let app = TestApp::start().await;
    app.mock_valid_source(LiveSource::CityBike).await;
    for path in ["/health", "/bike/stations"] {
        assert_eq!(app.get(&format!("{path}?id=%FF&id=NaN")).await.status, 200);
    }
}
