use std::io::{self, IsTerminal};

use cierzo_server::config::Config;
use cierzo_server::{allocator, routes, server};
use clap::{Command, CommandFactory, FromArgMatches};
use tracing::level_filters::LevelFilter;
use tracing_subscriber::EnvFilter;

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let matches = Config::command()
        .subcommand(Command::new("openapi").about("Print the OpenAPI document"))
        .subcommand_negates_reqs(true)
        .get_matches();
    if matches.subcommand_name() == Some("openapi") {
        println!("{}", routes::build_openapi().to_pretty_json()?);
        return Ok(());
    }

    let filter = EnvFilter::builder()
        .with_default_directive(LevelFilter::INFO.into())
        .from_env_lossy();
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(io::stdout().is_terminal())
        .init();
    allocator::release_large_blocks_on_free();
    server::serve(Config::from_arg_matches(&matches)?).await
}
