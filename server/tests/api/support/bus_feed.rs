use serde_json::{Value, json};

use super::TestApp;

/// A line code, a destination and two estimates, as the city writes them.
pub type PoleRow<'a> = [&'a str; 4];

pub fn get_pole_path(pole_id: &str) -> String {
    format!("/city/transporte-urbano/poste-autobus/tuzsa-{pole_id}.json")
}

pub fn build_pole_body(last_updated: &str, rows: &[PoleRow]) -> Value {
    let mut body = json!({"lastUpdated": last_updated});
    if !rows.is_empty() {
        body["destinos"] = rows
            .iter()
            .map(|[code, destination, first, second]| {
                json!({"linea": code, "destino": destination, "primero": first, "segundo": second})
            })
            .collect();
    }
    body
}

impl TestApp {
    /// The pole is updated at the current time of the test clock.
    pub async fn mock_pole(&self, pole_id: &str, rows: &[PoleRow<'_>]) {
        let body = build_pole_body(&self.clock.format_local_time(), rows);
        self.mock_json(&get_pole_path(pole_id), &body).await;
    }

    pub async fn count_pole_requests(&self, pole_id: &str) -> usize {
        self.count_upstream_requests(&get_pole_path(pole_id)).await
    }
}
