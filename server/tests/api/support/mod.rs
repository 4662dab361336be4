mod app;
mod bike_feed;
mod bus_feed;
mod clock;
mod faults;
mod gtfs;
mod live_source;
mod response;
mod tram_feed;

pub use app::{GTFS_PATH, STREET_FIXTURE_PATH, TRAM_LIST_PATH, TestApp};
pub use bike_feed::{BIKE_LIST_PATH, BikeFeeds, GBFS_INFORMATION_PATH, GBFS_STATUS_PATH};
pub use bus_feed::{PoleRow, build_pole_body, get_pole_path};
pub use clock::{START_TIME, TestClock};
pub use faults::{build_hanging_response, list_immediate_faults, list_stalling_faults};
pub use gtfs::GtfsBuilder;
pub use live_source::LiveSource;
pub use response::TestResponse;
pub use tram_feed::TramFeedBuilder;
