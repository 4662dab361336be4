//! Bad parameters on every operation of the OpenAPI document.

use cierzo_server::routes::build_openapi;
use serde_json::Value;

use crate::feedback::client::{AUTHORIZATION, JSON_TYPE, THREAD_ID};
use crate::support::{LiveSource, TestApp};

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

fn get_valid_value(parameter_name: &str) -> String {
    match parameter_name {
        "version" | "page" => "1".into(),
        "stopId" | "toStop" => "1301".into(),
        "poleId" => "11".into(),
        "mode" => "tram".into(),
        "fromLat" => "41.6464".into(),
        "fromLon" => "-0.8816".into(),
        "threadId" => THREAD_ID.into(),
        "since" => "2027-01-15T07:00:00Z".into(),
        _ => panic!("no valid value is defined for {parameter_name}"),
    }
}

/// Gives `target` each of `values`, and every other parameter its valid value.
fn build_uri(path: &str, parameters: &[Value], target: &Value, values: &[String]) -> String {
    let mut uri = format!("{path}?");
    for parameter in parameters {
        let name = parameter["name"].as_str().unwrap();
        let valid_values = [get_valid_value(name)];
        for value in if parameter == target {
            values
        } else {
            &valid_values
        } {
            if parameter["in"] == "path" {
                uri = uri.replace(&format!("{{{name}}}"), value);
            } else {
                uri += &format!("{name}={value}&");
            }
        }
    }
    uri
}

/// Calls each operation once per parameter and per list of values that `replace` gives for its
/// valid value. Returns the OpenAPI description of the parameter with the status of each response.
async fn collect_statuses(replace: impl Fn(String) -> Vec<Vec<String>>) -> Vec<(Value, u16)> {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let app = TestApp::start_with_admin().await;
    app.mock_valid_source(LiveSource::Tram).await;
    let mut statuses = Vec::new();
    for (path, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            let parameters = operation["parameters"]
                .as_array()
                .map_or(&[][..], Vec::as_slice);
            for parameter in parameters {
                for values in replace(get_valid_value(parameter["name"].as_str().unwrap())) {
                    let uri = build_uri(path, parameters, parameter, &values);
                    let (headers, body) = ([AUTHORIZATION, JSON_TYPE], r#"{"body": "hello"}"#);
                    let response = app
                        .send_text(&method.to_uppercase(), &uri, &headers, body)
                        .await;
                    let status = response.status;
                    assert!(
                        operation["responses"][status.to_string()].is_object(),
                        "{method} {path}: undocumented {status}"
                    );
                    assert!(status < 400 || response.parse_json()["code"].is_string());
                    statuses.push((parameter.clone(), status));
                }
            }
        }
    }
    statuses
}

#[tokio::test]
async fn bad_value_is_a_documented_client_error() {
    let long_value = "1".repeat(20_000);
    let iter_values = || BAD_VALUES.into_iter().chain([long_value.as_str()]);
    let statuses =
        collect_statuses(|_| iter_values().map(|value| vec![value.to_owned()]).collect());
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
    let statuses = collect_statuses(|value| vec![vec![value; 2]]);
    for (parameter, status) in statuses.await {
        assert!(
            status == 400 || parameter["in"] == "path",
            "{parameter}: {status}"
        );
    }
}

#[tokio::test]
async fn missing_parameter_is_a_bad_request_only_if_it_is_required() {
    for (parameter, status) in collect_statuses(|_| vec![Vec::new()]).await {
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
