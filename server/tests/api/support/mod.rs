mod app;
mod clock;
mod gtfs;
mod response;
mod tram_feed;

pub use app::{STREET_FIXTURE_PATH, TRAM_LIST_PATH, TestApp};
pub use clock::{START_TIME, TestClock};
pub use gtfs::GtfsBuilder;
pub use response::TestResponse;
pub use tram_feed::TramFeedBuilder;
