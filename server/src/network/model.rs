//! The static network as the API publishes it.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::timetable::Schedule;

#[derive(Clone, Copy, Debug, Default, Deserialize, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TransportMode {
    #[default]
    Tram,
    Bus,
    Bike,
}

/// Stops, lines and poles of the whole city.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Network {
    /// Hash of the stops, lines, poles and `validFrom`.
    pub version: String,
    /// When the source file was downloaded.
    pub fetched_at: DateTime<Utc>,
    /// The date from which the source file applies, when it states one.
    #[schema(required)]
    pub valid_from: Option<NaiveDate>,
    /// North to south.
    pub tram_stops: Vec<TramStop>,
    /// Day, circular and night lines, each group ordered by code.
    pub bus_lines: Vec<BusLine>,
    /// Ordered by number.
    pub bus_poles: Vec<BusPole>,
    /// Served stop by stop, and not part of `version`.
    #[serde(skip)]
    pub schedule: Schedule,
}

/// `A` runs south to Mago de Oz and `B` north to Avenida de la Academia.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, ToSchema)]
pub enum TramDirection {
    A,
    B,
}

/// A pair of platforms. The id, name and position are those of the direction `A` platform.
#[derive(Debug, Serialize, ToSchema)]
pub struct TramStop {
    pub id: String,
    pub name: String,
    /// Starts at 1, north to south.
    pub order: usize,
    pub lat: f64,
    pub lon: f64,
    /// Distance along the track from the northern terminus.
    #[serde(rename = "trackPos_m")]
    pub track_pos_m: u32,
    /// Direction `A`, then `B`.
    pub platforms: Vec<TramPlatform>,
}

/// The boarding point of one direction.
#[derive(Clone, Debug, Serialize, ToSchema)]
pub struct TramPlatform {
    pub id: String,
    pub direction: TramDirection,
    pub name: String,
    pub lat: f64,
    pub lon: f64,
    /// Distance along the track from the origin of this platform's direction.
    #[serde(rename = "trackPos_m")]
    pub track_pos_m: u32,
    /// Scheduled time from the origin of this platform's direction.
    #[serde(rename = "runningTime_s")]
    pub running_time_s: u32,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BusLineKind {
    Day,
    Circular,
    Night,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct BusLine {
    /// Equal to `code`.
    pub id: String,
    pub code: String,
    pub name: String,
    pub kind: BusLineKind,
    /// `#RRGGBB`.
    pub color: String,
    /// A loop line has one direction, whose first pole is repeated at the end.
    pub directions: Vec<BusDirection>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusDirection {
    /// 0 or 1.
    #[schema(maximum = 1)]
    pub dir: u8,
    pub headsign: String,
    /// In travel order.
    pub pole_ids: Vec<String>,
    /// Simplified route as `[lat, lon]` pairs.
    pub shape: Vec<(f64, f64)>,
    /// Scheduled time from the first pole to each entry of `pole_ids`.
    #[serde(skip)]
    pub running_times_s: Vec<u32>,
    /// `trip_headsign` as published, which the destinations of live estimates repeat.
    #[serde(skip)]
    pub source_headsign: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusPole {
    /// `number` as a string.
    pub id: String,
    /// The number printed on the pole.
    pub number: u32,
    pub street: String,
    pub lat: f64,
    pub lon: f64,
    pub line_ids: Vec<String>,
}

impl TramStop {
    pub fn has_platform(&self, platform_id: &str) -> bool {
        self.platforms
            .iter()
            .any(|platform| platform.id == platform_id)
    }
}

impl Network {
    pub fn find_tram_stop(&self, id: &str) -> Option<&TramStop> {
        self.tram_stops.iter().find(|stop| stop.id == id)
    }

    pub fn find_tram_platform(&self, id: &str) -> Option<&TramPlatform> {
        self.tram_stops
            .iter()
            .flat_map(|stop| &stop.platforms)
            .find(|platform| platform.id == id)
    }

    pub fn find_stop_of_platform(&self, platform_id: &str) -> Option<&TramStop> {
        self.tram_stops
            .iter()
            .find(|stop| stop.has_platform(platform_id))
    }

    pub fn find_bus_pole(&self, id: &str) -> Option<&BusPole> {
        let number: u32 = id.parse().ok()?;
        let index = self
            .bus_poles
            .binary_search_by_key(&number, |pole| pole.number)
            .ok()?;
        // `0688` and `+688` parse to the same number but are not ids.
        Some(&self.bus_poles[index]).filter(|pole| pole.id == id)
    }
}
