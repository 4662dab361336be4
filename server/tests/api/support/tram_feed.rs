use serde_json::{Value, json};

use super::gtfs::TRAM_STOPS;

/// The city's tram list for the synthetic network, updated at the test clock's start time.
/// Without arrivals it is the response of a night.
pub struct TramFeedBuilder {
    rows: Vec<Value>,
}

impl TramFeedBuilder {
    pub fn new() -> Self {
        let rows = TRAM_STOPS.iter().flat_map(|stop| [stop.0, stop.2]).map(|id| {
            json!({
                "id": id.trim_start_matches('0'),
                "lastUpdated": "2027-01-15T08:00:00",
                "mensajes": [
                    ".www.tranviasdezaragoza.es     Telefono Atencion al Cliente: 900 920 700",
                    ".PUEDE CONSULTAR EL NIVEL DE OCUPACION EN TIEMPO REAL CON EL CODIGO QR DE PARADA.",
                ],
            })
        });
        Self {
            rows: rows.collect(),
        }
    }

    /// Each arrival is a destination and its minutes.
    pub fn set_arrivals(self, platform_id: &str, arrivals: &[(&str, i64)]) -> Self {
        let entries = arrivals.iter().map(|(destination, minutes)| json!({"linea": "L1", "destino": destination, "minutos": minutes}));
        self.set_field(platform_id, "destinos", entries.collect())
    }

    pub fn set_field(mut self, platform_id: &str, field: &str, value: Value) -> Self {
        self.rows
            .iter_mut()
            .find(|row| row["id"] == platform_id)
            .unwrap()[field] = value;
        self
    }

    pub fn set_last_updated(mut self, local_time: &str) -> Self {
        self.rows
            .iter_mut()
            .for_each(|row| row["lastUpdated"] = local_time.into());
        self
    }

    pub fn truncate_rows(mut self, row_count: usize) -> Self {
        self.rows.truncate(row_count);
        self
    }

    pub fn build_body(self) -> Value {
        json!({"totalCount": self.rows.len(), "start": 0, "rows": 500, "result": self.rows})
    }
}
