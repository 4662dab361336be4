use cierzo_server::clock::Clock;
use serde_json::{Value, json};

use super::{TestApp, TestClock};

pub const BIKE_LIST_PATH: &str = "/city/estacion-bicicleta.json";
pub const GBFS_INFORMATION_PATH: &str = "/gbfs/station_information.json";
pub const GBFS_STATUS_PATH: &str = "/gbfs/station_status.json";

/// The same stations in the formats of both sources, updated at the current time of the clock.
/// Station `n` has the id `100 + n`, 4 docks, and 5 bikes in the city's list but 7 in GBFS.
pub struct BikeFeeds {
    pub city: Value,
    pub information: Value,
    pub status: Value,
}

impl BikeFeeds {
    pub fn new(station_count: u32, clock: &TestClock) -> Self {
        let timestamp = clock.now().timestamp();
        let build_rows = |build_row: &dyn Fn(String, String) -> Value| -> Value {
            (1..=station_count)
                .map(|number| {
                    build_row((100 + number).to_string(), format!("{number}- Pza. España"))
                })
                .collect()
        };
        let city_rows = build_rows(&|id, title| {
            json!({
                "id": id, "title": title, "estado": "IN_SERVICE", "estadoEstacion": "no-operativa",
                "bicisDisponibles": 5, "anclajesDisponibles": 4,
                "geometry": {"coordinates": [-0.881_600_1, 41.651_400_1]},
                "lastUpdated": clock.format_local_time(),
            })
        });
        let information_rows = build_rows(
            &|id, title| json!({"station_id": id, "name": title, "lat": 41.6514, "lon": -0.8816}),
        );
        let status_rows = build_rows(&|id, _| {
            json!({
                "station_id": id, "num_bikes_available": 7, "num_docks_available": 4,
                "is_installed": true, "is_renting": true, "is_returning": true,
                "status": "IN_SERVICE", "last_reported": timestamp,
            })
        });
        Self {
            city: json!({"totalCount": station_count, "result": city_rows}),
            information: json!({"last_updated": timestamp, "data": {"stations": information_rows}}),
            status: json!({"last_updated": timestamp, "data": {"stations": status_rows}}),
        }
    }
}

impl TestApp {
    pub async fn mock_city_stations(&self, feeds: &BikeFeeds) {
        self.mock_json(BIKE_LIST_PATH, &feeds.city).await;
    }

    pub async fn mock_gbfs_stations(&self, feeds: &BikeFeeds) {
        self.mock_json(GBFS_INFORMATION_PATH, &feeds.information)
            .await;
        self.mock_json(GBFS_STATUS_PATH, &feeds.status).await;
    }
}
