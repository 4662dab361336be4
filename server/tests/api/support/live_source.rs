use serde_json::Value;

use super::{
    BIKE_LIST_PATH, BikeFeeds, GBFS_INFORMATION_PATH, GBFS_STATUS_PATH, TRAM_LIST_PATH, TestApp,
    TestClock, TramFeedBuilder, build_pole_body, get_pole_path,
};

/// An upstream resource with live data. Mocking `Gbfs` alone leaves the city's bike list failing.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum LiveSource {
    Tram,
    Bus,
    CityBike,
    Gbfs,
}

impl LiveSource {
    /// The route that serves the source's data.
    pub fn get_uri(self) -> &'static str {
        match self {
            Self::Tram => "/tram/arrivals?stopId=1301",
            Self::Bus => "/bus/estimates?poleId=11",
            Self::CityBike | Self::Gbfs => "/bike/stations",
        }
    }

    pub fn get_upstream_path(self) -> String {
        match self {
            Self::Tram => TRAM_LIST_PATH.to_owned(),
            Self::Bus => get_pole_path("11"),
            Self::CityBike => BIKE_LIST_PATH.to_owned(),
            Self::Gbfs => GBFS_STATUS_PATH.to_owned(),
        }
    }

    /// A valid body, updated at the current time of `clock`.
    pub fn build_body(self, clock: &TestClock) -> Value {
        let local_time = clock.format_local_time();
        match self {
            Self::Tram => TramFeedBuilder::new()
                .set_arrivals("1301", &[("MAGO DE OZ", 6), ("MAGO DE OZ", 11)])
                .set_last_updated(&local_time)
                .build_body(),
            Self::Bus => build_pole_body(
                &local_time,
                &[["21", "SIGLO XXI,", "5 minutos.", "9 minutos."]],
            ),
            Self::CityBike => BikeFeeds::new(3, clock).city,
            Self::Gbfs => BikeFeeds::new(3, clock).status,
        }
    }
}

impl TestApp {
    pub async fn mock_valid_source(&self, source: LiveSource) {
        if source == LiveSource::Gbfs {
            let feeds = BikeFeeds::new(3, &self.clock);
            self.mock_json(GBFS_INFORMATION_PATH, &feeds.information)
                .await;
        }
        self.mock_json(&source.get_upstream_path(), &source.build_body(&self.clock))
            .await;
    }
}
