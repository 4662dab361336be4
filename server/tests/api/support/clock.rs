use std::sync::{Arc, Mutex};

use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Europe::Madrid;
use cierzo_server::clock::Clock;

/// 08:00 in Europe/Madrid.
pub const START_TIME: &str = "2027-01-15T07:00:00Z";

pub struct TestClock(Mutex<DateTime<Utc>>);

impl TestClock {
    pub fn new() -> Arc<Self> {
        Arc::new(Self(Mutex::new(START_TIME.parse().unwrap())))
    }

    pub fn set_time(&self, time: &str) {
        *self.0.lock().unwrap() = time.parse().unwrap();
    }

    /// The format of the city's `lastUpdated`.
    pub fn format_local_time(&self) -> String {
        self.now()
            .with_timezone(&Madrid)
            .format("%FT%T")
            .to_string()
    }

    pub fn advance_seconds(&self, seconds: i64) {
        *self.0.lock().unwrap() += TimeDelta::seconds(seconds);
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
