use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::Config;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const STATEMENT_TIMEOUT: &str = "10s";

/// Connects lazily. Short timeouts turn an outage or an overload into a prompt 503.
pub fn create_pool(config: &Config) -> PgPool {
    // JIT compilation takes longer than any query here runs.
    let settings = [("statement_timeout", STATEMENT_TIMEOUT), ("jit", "off")];
    PgPoolOptions::new()
        .max_connections(config.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .connect_lazy_with(config.database_url.clone().options(settings))
}

/// Uses a connection of its own, because a migration may outlast the pool's statement timeout.
pub async fn run_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let (host, port) = (options.get_host(), options.get_port());
    let mut connection = PgConnection::connect_with(options)
        .await
        .with_context(|| format!("cannot connect to DATABASE_URL at {host}:{port}"))?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}
