//! Settings, read from environment variables or the equivalent flags.

use std::path::PathBuf;
use std::time::Duration;

use anyhow::ensure;
use axum::http::HeaderValue;
use clap::Parser;
use reqwest::Url;

/// Leaves time to answer within 7 s; the app waits 8 s.
const UPSTREAM_TIMEOUT: Duration = Duration::from_millis(6_500);
const GTFS_TIMEOUT: Duration = Duration::from_mins(2);

/// Serves the API of the Cierzo app.
#[derive(Parser)]
#[command(version)]
pub struct Config {
    /// host:port to listen on
    #[arg(long, env, default_value = "127.0.0.1:3000")]
    pub listen_address: String,

    /// SQLite URL; the file is created and migrated at start
    #[arg(long, env, default_value = "sqlite://cierzo.db")]
    pub database_url: String,

    /// Base URL of the city's open data API
    #[arg(long, env, value_parser = parse_base_url,
        default_value = "https://www.zaragoza.es/sede/servicio/urbanismo-infraestructuras/")]
    pub city_api_url: Url,

    /// Directory of station_information.json and station_status.json
    #[arg(long, env, value_parser = parse_base_url,
        default_value = "https://zaragoza.publicbikesystem.net/customer/gbfs/v2/en/")]
    pub gbfs_url: Url,

    /// GTFS ZIP file
    #[arg(long, env, value_parser = parse_http_url,
        default_value = "https://files.mobilitydatabase.org/mdb-2773/latest.zip")]
    pub gtfs_url: Url,

    /// OpenStreetMap .osm.pbf file that covers the city
    #[arg(long, env)]
    pub street_data_path: PathBuf,

    /// Secret of the admin routes; without it they do not exist
    #[arg(long, env, hide_env_values = true)]
    admin_token: Option<String>,

    /// Comma-separated origins that browsers may call the API from
    #[arg(long, env, value_parser = parse_origins, default_value = "")]
    pub allowed_origins: Origins,

    /// Covers one fetch of live data with its retries and fallbacks. Not a setting, because it
    /// depends on the app's timeout.
    #[arg(skip = UPSTREAM_TIMEOUT)]
    pub upstream_timeout: Duration,

    /// Covers one download of the GTFS file.
    #[arg(skip = GTFS_TIMEOUT)]
    pub gtfs_timeout: Duration,
}

/// An alias, so that clap parses the whole list as one value.
type Origins = Vec<HeaderValue>;

impl Config {
    /// A blank value counts as unset, so that `ADMIN_TOKEN=` never admits an empty bearer token.
    pub fn get_admin_token(&self) -> Option<&str> {
        self.admin_token
            .as_deref()
            .map(str::trim)
            .filter(|token| !token.is_empty())
    }
}

fn parse_http_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text)?;
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "the scheme must be http or https"
    );
    Ok(url)
}

/// Adds the trailing slash, so that a relative path can be appended.
fn parse_base_url(text: &str) -> anyhow::Result<Url> {
    let mut url = parse_http_url(text)?;
    url.set_path(&format!("{}/", url.path().trim_end_matches('/')));
    Ok(url)
}

fn parse_origins(text: &str) -> anyhow::Result<Origins> {
    text.split(',')
        .filter(|origin| !origin.trim().is_empty())
        .map(|origin| {
            Ok(parse_http_url(origin)?
                .origin()
                .ascii_serialization()
                .try_into()?)
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_flag(flag: &str) -> Result<Config, clap::Error> {
        Config::try_parse_from(["cierzo-server", "--street-data-path=streets.osm.pbf", flag])
    }

    #[test]
    fn blank_admin_token_counts_as_unset() {
        for flag in ["--admin-token=", "--admin-token=  "] {
            assert_eq!(parse_flag(flag).unwrap().get_admin_token(), None);
        }
    }

    #[test]
    fn base_url_gains_a_trailing_slash() {
        let config = parse_flag("--city-api-url=http://127.0.0.1:1/city").unwrap();
        assert_eq!(config.city_api_url.as_str(), "http://127.0.0.1:1/city/");
    }

    #[test]
    fn origins_are_normalised() {
        let config = parse_flag("--allowed-origins=http://LOCALHOST:8081/, http://127.0.0.1:8081,");
        assert_eq!(
            config.unwrap().allowed_origins,
            ["http://localhost:8081", "http://127.0.0.1:8081"]
        );
    }

    #[test]
    fn wildcard_origin_is_rejected() {
        assert!(parse_flag("--allowed-origins=*").is_err());
    }
}
