//! Bike stations as the API publishes them.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BikeStations {
    /// When a source last confirmed the data.
    pub fetched_at: DateTime<Utc>,
    /// The latest requests to both sources failed, so this is the last valid data.
    pub has_source_error: bool,
    /// Ordered by `postNumber`.
    pub stations: Vec<BikeStation>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BikeStation {
    pub id: String,
    /// The number printed on the station. It differs from `id`.
    pub post_number: u32,
    pub name: String,
    pub lat: f64,
    pub lon: f64,
    pub bikes: u16,
    /// Free docks.
    pub docks: u16,
    pub status: BikeStationStatus,
    /// Bikes can be taken. False when the station is out of service.
    pub is_renting: bool,
    /// Bikes can be returned. False when the station is out of service.
    pub is_returning: bool,
    /// When the station last reported its counts.
    pub updated_at: DateTime<Utc>,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BikeStationStatus {
    Active,
    OutOfService,
}
