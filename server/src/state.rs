//! The services that handlers share.

use std::sync::Arc;

use anyhow::Context;
use sqlx::SqlitePool;

use crate::bike::BikeSource;
use crate::bus::BusService;
use crate::clock::SharedClock;
use crate::config::Config;
use crate::database::open_database;
use crate::feedback::FeedbackService;
use crate::network::NetworkStore;
use crate::tram::TramSource;
use crate::upstream::cache::UpstreamCache;
use crate::upstream::city::CityApi;
use crate::upstream::client::UpstreamClient;
use crate::walk_service::WalkService;

pub struct AppState {
    pub config: Config,
    pub clock: SharedClock,
    pub database: SqlitePool,
    pub feedback: FeedbackService,
    pub network: Arc<NetworkStore>,
    pub tram: Arc<UpstreamCache<TramSource>>,
    pub bus: BusService,
    pub bike: Arc<UpstreamCache<BikeSource>>,
    pub walk: WalkService,
}

pub type SharedState = Arc<AppState>;

impl AppState {
    /// Opens the database and loads the streets and the stored network. Makes no upstream request.
    pub async fn load(config: Config, clock: SharedClock) -> anyhow::Result<SharedState> {
        let database = open_database(&config.database_url).await?;
        let client = UpstreamClient::new()?;
        let city_api = CityApi::new(client.clone(), config.city_api_url.clone());
        let network = Arc::new(NetworkStore::new(
            client.clone(),
            config.gtfs_url.clone(),
            config.gtfs_timeout,
            database.clone(),
            clock.clone(),
        ));

        let (walk, ()) = tokio::join!(
            WalkService::load(config.street_data_path.clone()),
            network.restore()
        );
        let walk = walk.context("cannot load STREET_DATA_PATH")?;

        let timeout = config.upstream_timeout;
        let tram_source = TramSource::new(city_api.clone(), network.clone(), clock.clone());
        let tram = UpstreamCache::new(tram_source, clock.clone(), timeout);
        let bus = BusService::new(city_api.clone(), network.clone(), clock.clone(), timeout);
        let bike_source = BikeSource {
            city_api,
            client,
            gbfs_url: config.gbfs_url.clone(),
            clock: clock.clone(),
        };
        let bike = UpstreamCache::new(bike_source, clock.clone(), timeout);
        let feedback = FeedbackService::new(database.clone(), clock.clone());
        Ok(Arc::new(Self {
            config,
            clock,
            database,
            feedback,
            network,
            tram,
            bus,
            bike,
            walk,
        }))
    }
}
