use crate::support::TestApp;

const ORIGIN_QUERY: &str = "/walk?fromLat=41.6464&fromLon=-0.8816";

async fn get_distance_m(parameters: &str) -> u64 {
    let walk = TestApp::start()
        .await
        .get_json(&format!("{ORIGIN_QUERY}&{parameters}"))
        .await;
    walk["distance_m"].as_u64().unwrap()
}

#[tokio::test]
async fn each_tram_platform_has_its_own_distance() {
    assert_eq!(get_distance_m("toStop=1301").await, 556);
    assert_eq!(get_distance_m("toStop=1302&mode=tram").await, 589);
}

#[tokio::test]
async fn bus_mode_routes_along_streets_to_the_pole() {
    assert_eq!(get_distance_m("toStop=11&mode=bus").await, 971);
}

#[tokio::test]
async fn response_must_not_be_stored() {
    let response = TestApp::start()
        .await
        .get(&format!("{ORIGIN_QUERY}&toStop=1301"))
        .await;
    assert_eq!(response.get_header("cache-control"), Some("no-store"));
}

#[tokio::test]
async fn id_of_another_mode_is_unknown() {
    let response = TestApp::start()
        .await
        .get(&format!("{ORIGIN_QUERY}&toStop=1301&mode=bus"))
        .await;
    response.assert_error(404, "unknown_id");
}

#[tokio::test]
async fn origin_outside_the_street_data_is_unprocessable() {
    let response = TestApp::start()
        .await
        .get("/walk?fromLat=40.417&fromLon=-3.704&toStop=1301")
        .await;
    response.assert_error(422, "outside_coverage");
}

#[tokio::test]
async fn invalid_parameters_are_rejected() {
    let app = TestApp::start().await;
    for query in [
        "fromLat=NaN&fromLon=-0.88&toStop=1301",
        "fromLat=41.65&fromLon=inf&toStop=1301",
        "fromLat=90.1&fromLon=-0.88&toStop=1301",
        "fromLat=41,65&fromLon=-0.88&toStop=1301",
        "fromLat=41.65&fromLon=-0.88",
        "fromLat=41.65&fromLon=-0.88&toStop=1301&mode=ferry",
    ] {
        app.get(&format!("/walk?{query}"))
            .await
            .assert_error(400, "invalid_parameter");
    }
}
