use std::process::{ExitStatus, Stdio};

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader, Lines};
use tokio::process::{Child, ChildStdout, Command};

use super::TestApp;

/// The real binary, without the developer's environment.
pub fn build_server_command() -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_cierzo-server"));
    command.env_clear().kill_on_drop(true);
    command
}

/// The real binary, running on the database and the mock sources of a `TestApp`.
pub struct ServerProcess {
    pub base_url: String,
    child: Child,
    log_lines: Lines<BufReader<ChildStdout>>,
}

impl ServerProcess {
    /// `log_filter` must include the `info` level. The log is a pipe: a full one blocks the server.
    pub async fn spawn(app: &TestApp, log_filter: &str) -> Self {
        let config = &app.state.config;
        let mut child = build_server_command()
            .envs([
                ("LISTEN_ADDRESS", "127.0.0.1:0"),
                ("DATABASE_URL", &config.database_url),
                ("CITY_API_URL", config.city_api_url.as_str()),
                ("GBFS_URL", config.gbfs_url.as_str()),
                ("GTFS_URL", config.gtfs_url.as_str()),
                ("RUST_LOG", log_filter),
            ])
            .env("STREET_DATA_PATH", &config.street_data_path)
            .stdout(Stdio::piped())
            .spawn()
            .unwrap();
        let mut process = Self {
            base_url: String::new(),
            log_lines: BufReader::new(child.stdout.take().unwrap()).lines(),
            child,
        };
        process.base_url = process.wait_for_log("listening on ").await;
        process
    }

    /// Returns what follows `prefix` in the next line that contains it.
    pub async fn wait_for_log(&mut self, prefix: &str) -> String {
        while let Some(line) = self.log_lines.next_line().await.unwrap() {
            if let Some((_, remainder)) = line.split_once(prefix) {
                return remainder.to_owned();
            }
        }
        panic!("the server exited without logging {prefix:?}");
    }

    pub async fn get_status(&self, uri: &str) -> u16 {
        let response = reqwest::get(format!("{}{uri}", self.base_url)).await;
        response.unwrap().status().as_u16()
    }

    /// Sends SIGKILL.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    /// Sends SIGTERM, and returns the exit status and the unread part of the log.
    pub async fn terminate(mut self) -> (ExitStatus, String) {
        let kill_command = format!("kill -TERM {}", self.child.id().unwrap());
        let mut shell = Command::new("sh");
        shell.args(["-c", &kill_command]).status().await.unwrap();
        let mut log = String::new();
        let mut reader = self.log_lines.into_inner();
        reader.read_to_string(&mut log).await.unwrap();
        (self.child.wait().await.unwrap(), log)
    }
}
