use std::collections::BTreeMap;
use std::io::{Cursor, Write};

use zip::ZipWriter;
use zip::write::SimpleFileOptions;

/// Southbound id and name, northbound id and name, and latitude. The stops are 2 minutes apart.
pub const TRAM_STOPS: [(&str, &str, &str, &str, f64); 6] = [
    (
        "0101",
        "Avenida de la Academia",
        "0102",
        "Avenida de la Academia",
        41.6664,
    ),
    ("0501", "Margarita Xirgu", "0502", "García Abril", 41.6614),
    ("1001", "La Chimenea", "1002", "La chimenea", 41.6564),
    ("1301", "Plaza España", "1302", "Plaza España", 41.6514),
    ("1401", "Gran Vía", "1402", "Gran Vía", 41.6464),
    ("2501", "Mago de Oz", "2502", "Mago de Oz", 41.6414),
];

const STOPS: &str = "stop_id,stop_code,stop_name,stop_desc,stop_lat,stop_lon
p1,PA00010,\"Paseo De La Ribera  N. º 2\",,41.6464,-0.8866
p2,PA00011,Miguel ángel,,41.6514,-0.8866
p3,PA00688,Siglo Xxi,,41.6564,-0.8866
p4,PA00999,Sin Servicio,,41.6564,-0.8766
";
const ROUTES: &str = "route_id,route_short_name,route_long_name,route_desc,route_type,route_color
tram,TRA,Tranvía L1,,900,00CC00
night,N2,Nocturna,,704,FF696B
loop,Ci3,Circular 3,,704,91007e
shuttle,C1,Lanzadera,,704,
day,21,Ribera - Siglo XXI,,704,978685
unused,CEM,Cementerio,,704,000000
";
const CALENDAR: &str =
    "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
daily,1,1,1,1,1,1,1,20270101,20271231
";

/// A small synthetic GTFS file in the operators' format, along the street fixture.
pub struct GtfsBuilder {
    files: BTreeMap<String, String>,
    trip_count: usize,
    service_id: String,
    start_minute: usize,
}

impl GtfsBuilder {
    pub fn new() -> Self {
        let mut stops = STOPS.to_owned();
        for (south_id, south_name, north_id, north_name, lat) in TRAM_STOPS {
            stops += &format!("{south_id},{south_id},{south_name},,{lat},-0.8816\n");
            stops += &format!("{north_id},{north_id},{north_name},,{lat},-0.8812\n");
        }
        let files = [
            ("stops.txt", stops.as_str()),
            ("routes.txt", ROUTES),
            ("calendar.txt", CALENDAR),
            (
                "trips.txt",
                "route_id,service_id,trip_id,trip_headsign,direction_id,shape_id\n",
            ),
            (
                "stop_times.txt",
                "trip_id,arrival_time,departure_time,stop_id,stop_sequence\n",
            ),
        ];
        let files = files
            .map(|(name, text)| (name.to_owned(), text.to_owned()))
            .into();
        let mut northbound_ids = TRAM_STOPS.map(|stop| stop.2);
        northbound_ids.reverse();
        Self {
            files,
            trip_count: 0,
            service_id: "daily".to_owned(),
            start_minute: 24 * 60,
        }
        .add_trip("tram", 0, "", &TRAM_STOPS.map(|stop| stop.0))
        .add_trip("tram", 1, "", &northbound_ids)
        .add_trip("day", 0, "Siglo Xxi", &["p1", "p2", "p3"])
        .add_trip("day", 1, "Paseo De La Ribera", &["p3", "p1"])
        .add_trip("shuttle", 0, "Complejo", &["p1", "p2"])
        .add_trip("loop", 0, "Las Fuentes", &["p1", "p2", "p3", "p2", "p1"])
        .add_trip("night", 0, "Ribera - Siglo XXI", &["p2", "p3"])
        .add_trip("night", 1, "Ribera - Siglo XXI", &["p3", "p2"])
    }

    /// Applies to the trips added afterwards, in place of `daily` and `24:00`.
    pub fn set_schedule(mut self, service_id: &str, start_time: &str) -> Self {
        let (hour, minute) = start_time.split_once(':').unwrap();
        self.start_minute = hour.parse::<usize>().unwrap() * 60 + minute.parse::<usize>().unwrap();
        self.service_id = service_id.to_owned();
        self
    }

    /// The trip takes 2 minutes between stops. Its shape id is `route_id`.
    pub fn add_trip(
        mut self,
        route_id: &str,
        direction: u8,
        headsign: &str,
        stop_ids: &[&str],
    ) -> Self {
        self.trip_count += 1;
        let (trip_id, service_id) = (self.trip_count, &self.service_id);
        *self.files.get_mut("trips.txt").unwrap() +=
            &format!("{route_id},{service_id},{trip_id},{headsign},{direction},{route_id}\n");
        for (index, stop_id) in stop_ids.iter().enumerate() {
            let minute = self.start_minute + index * 2;
            let time = format!("{:02}:{:02}:00", minute / 60, minute % 60);
            *self.files.get_mut("stop_times.txt").unwrap() +=
                &format!("{trip_id},{time},{time},{stop_id},{}\n", index + 8);
        }
        self
    }

    /// Creates the file if it does not exist.
    pub fn edit_file(mut self, name: &str, edit: impl FnOnce(&str) -> String) -> Self {
        let text = self.files.entry(name.to_owned()).or_default();
        *text = edit(text);
        self
    }

    pub fn edit_all_files(mut self, edit: impl Fn(&str) -> String) -> Self {
        self.files.values_mut().for_each(|text| *text = edit(text));
        self
    }

    pub fn remove_file(mut self, name: &str) -> Self {
        self.files.remove(name);
        self
    }

    pub fn enclose_in_directory(mut self, directory: &str) -> Self {
        self.files = self
            .files
            .into_iter()
            .map(|(name, text)| (format!("{directory}/{name}"), text))
            .collect();
        self
    }

    pub fn build(self) -> Vec<u8> {
        let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
        for (name, text) in self.files {
            writer
                .start_file(name, SimpleFileOptions::default())
                .unwrap();
            writer.write_all(text.as_bytes()).unwrap();
        }
        writer.finish().unwrap().into_inner()
    }
}
