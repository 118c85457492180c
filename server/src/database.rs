use std::io;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, Executor, PgConnection, PgPool, SqlStr};
use tokio::time::timeout;

use crate::config::Config;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const RELEASE_TIMEOUT: Duration = Duration::from_secs(5);
const MIGRATION_CONNECT_TIMEOUT: Duration = Duration::from_secs(30);
/// A connection that was idle for longer is pinged before use. A busy pool pays for no ping.
const MAX_UNCHECKED_IDLE_TIME: Duration = Duration::from_secs(1);
const STATEMENT_TIMEOUT: &str = "10s";

/// Connects lazily. Short timeouts turn an outage or an overload into a prompt 503.
pub fn create_pool(config: &Config) -> PgPool {
    let request_timeout = format!("{}s", config.request_timeout_seconds);
    let settings = [
        ("statement_timeout", STATEMENT_TIMEOUT),
        // Frees the row locks of an instance that froze or lost its network during a transaction.
        ("idle_in_transaction_session_timeout", &request_timeout),
        // JIT compilation takes longer than any query here runs.
        ("jit", "off"),
        // The default assumes spinning disks, and gives Explore a slower bitmap scan.
        ("random_page_cost", "1.1"),
    ];
    PgPoolOptions::new()
        .max_connections(config.database_max_connections)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(ping_if_stale(connection, metadata.idle_for))
        })
        .after_release(|connection, _| Box::pin(finish_cancelled_query(connection)))
        .connect_lazy_with(config.database_url.clone().options(settings))
}

/// Uses a connection of its own, because a migration may outlast the pool's statement timeout.
pub async fn run_migrations(options: &PgConnectOptions) -> anyhow::Result<()> {
    let (host, port) = (options.get_host(), options.get_port());
    let mut connection = timeout(
        MIGRATION_CONNECT_TIMEOUT,
        PgConnection::connect_with(options),
    )
    .await
    .unwrap_or_else(|elapsed| Err(io::Error::from(elapsed).into()))
    .with_context(|| format!("cannot connect to DATABASE_URL at {host}:{port}"))?;
    sqlx::migrate!().run(&mut connection).await?;
    Ok(connection.close().await?)
}

async fn ping_if_stale(connection: &mut PgConnection, idle_time: Duration) -> sqlx::Result<bool> {
    if idle_time > MAX_UNCHECKED_IDLE_TIME {
        connection.ping().await?;
    }
    Ok(true)
}

/// The pool itself waits for a cancelled query without a timeout, so a dead connection would keep
/// its slot. Preparing a cached statement waits for that query too, and adds no round trip.
async fn finish_cancelled_query(connection: &mut PgConnection) -> sqlx::Result<bool> {
    timeout(
        RELEASE_TIMEOUT,
        connection.prepare(SqlStr::from_static("SELECT")),
    )
    .await
    .map_err(io::Error::from)??;
    Ok(true)
}
