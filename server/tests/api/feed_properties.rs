//! Replaces random values of valid feeds. The generator has a fixed seed.

use cierzo_server::network::import_network;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use serde_json::{Value, json};

use crate::support::{GtfsBuilder, LiveSource, START_TIME, TestApp};

const CASE_COUNT: usize = 200;
const BOUNDARY_TEXTS: [&str; 9] = [
    "",
    "0",
    "-1",
    "NaN",
    "255:255:255",
    "99991231",
    "00000101",
    "65535 minutos.",
    "+262142-12-31T23:59:59",
];

fn generate_text() -> impl Strategy<Value = String> {
    prop_oneof![
        select(&BOUNDARY_TEXTS[..]).prop_map(String::from),
        "\\PC{0,12}",
        "[0-9]{1,6}"
    ]
}

fn generate_json_value() -> impl Strategy<Value = Value> {
    prop_oneof![
        select(vec![
            json!(null),
            json!([]),
            json!({}),
            json!(true),
            json!(i64::MAX),
            json!(-1)
        ]),
        any::<i32>().prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        generate_text().prop_map(Value::from),
    ]
}

fn generate_cases<S: Strategy>(strategy: S) -> Vec<S::Value> {
    let mut runner = TestRunner::deterministic();
    (0..CASE_COUNT)
        .map(|_| strategy.new_tree(&mut runner).unwrap().current())
        .collect()
}

/// The JSON pointers of `value` and of everything inside it.
fn list_pointers(value: &Value, pointer: &str) -> Vec<String> {
    let children: Vec<(String, &Value)> = match value {
        Value::Object(fields) => fields
            .iter()
            .map(|(key, child)| (key.clone(), child))
            .collect(),
        Value::Array(items) => (0..)
            .map(|index: usize| index.to_string())
            .zip(items)
            .collect(),
        _ => Vec::new(),
    };
    let descendants = children
        .into_iter()
        .flat_map(|(key, child)| list_pointers(child, &format!("{pointer}/{key}")));
    descendants.chain([pointer.to_owned()]).collect()
}

/// Returns the response to each mutation of the source's body, all of which must have status 200.
async fn collect_responses(source: LiveSource) -> Vec<Value> {
    let app = TestApp::start().await;
    app.mock_valid_source(source).await;
    let mut responses = vec![app.get_json(source.get_uri()).await];
    for (index, replacement) in generate_cases((any::<Index>(), generate_json_value())) {
        app.clock.advance_seconds(30);
        let mut body = source.build_body(&app.clock);
        let pointers = list_pointers(&body, "");
        *body.pointer_mut(index.get::<String>(&pointers)).unwrap() = replacement;
        app.mock_json(&source.get_upstream_path(), &body).await;
        responses.push(app.get_json(source.get_uri()).await);
    }
    responses
}

#[tokio::test]
async fn tram_arrivals_stay_ordered() {
    for response in collect_responses(LiveSource::Tram).await {
        let arrivals = response["arrivals"].as_array().unwrap();
        assert!(
            arrivals.is_sorted_by_key(|arrival| arrival["eta"].as_str()),
            "{response}"
        );
    }
}

#[tokio::test]
async fn bus_estimates_keep_one_or_two_ordered_times() {
    for response in collect_responses(LiveSource::Bus).await {
        for estimate in response["estimates"].as_array().unwrap() {
            let minutes: Vec<u8> = serde_json::from_value(estimate["minutes"].clone()).unwrap();
            assert!(
                matches!(minutes.len(), 1 | 2) && minutes.is_sorted(),
                "{estimate}"
            );
        }
    }
}

#[tokio::test]
async fn bike_stations_are_never_lost() {
    for source in [LiveSource::CityBike, LiveSource::Gbfs] {
        for response in collect_responses(source).await {
            let stations = response["stations"].as_array().unwrap();
            for id in ["101", "102", "103"] {
                assert!(
                    stations.iter().any(|station| station["id"] == id),
                    "{response}"
                );
            }
        }
    }
}

#[test]
fn gtfs_file_is_rejected_or_gives_a_consistent_network() {
    let file_names = select(
        &[
            "stops.txt",
            "routes.txt",
            "trips.txt",
            "stop_times.txt",
            "calendar.txt",
        ][..],
    );
    for (file_name, index, replacement) in
        generate_cases((file_names, any::<Index>(), generate_text()))
    {
        let gtfs = GtfsBuilder::new().edit_file(file_name, |text| {
            let mut fields: Vec<_> = text.split(',').collect();
            *index.get_mut(&mut fields) = &replacement;
            fields.join(",")
        });
        if let Ok(network) = import_network(&gtfs.build(), START_TIME.parse().unwrap()) {
            let directions = network.bus_lines.iter().flat_map(|line| &line.directions);
            for pole_id in directions.flat_map(|direction| &direction.pole_ids) {
                assert!(
                    network.find_bus_pole(pole_id).is_some(),
                    "{file_name}: {replacement}"
                );
            }
        }
    }
}
