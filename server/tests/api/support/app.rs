use std::net::TcpListener;
use std::sync::Arc;

use actix_web::dev::ServerHandle;
use actix_web::web::Data;
use clap::Parser;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::sync::{Semaphore, SemaphorePermit};
use wildweek_server::config::Config;
use wildweek_server::jobs::{self, Job};
use wildweek_server::notifications::drain_outbox;
use wildweek_server::server::start_http_server;
use wildweek_server::state::AppState;

use super::TestClient;
use super::database::{TestDatabase, block_on_new_runtime};
use super::fakes::{RecordingMailer, RecordingPushSender};

/// Six pools of 12 connections stay within PostgreSQL's default `max_connections` of 100.
static RUNNING_APP_LIMIT: Semaphore = Semaphore::const_new(6);

/// A server with an empty database. It runs no scheduler and no outbox worker; tests call those.
pub struct TestApp {
    pub guest: TestClient,
    pub pool: PgPool,
    pub state: Data<AppState>,
    pub mailer: Arc<RecordingMailer>,
    pub push_sender: Arc<RecordingPushSender>,
    pub database: TestDatabase,
    server: ServerHandle,
    _upload_directory: TempDir,
    _permit: SemaphorePermit<'static>,
}

impl TestApp {
    pub async fn start() -> Self {
        Self::start_with_config(|_| {}).await
    }

    pub async fn start_with_config(customize: impl FnOnce(&mut Config)) -> Self {
        let permit = RUNNING_APP_LIMIT.acquire().await.unwrap();
        let database = TestDatabase::create().await;
        let upload_directory = TempDir::new().unwrap();
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let mut config = Config {
            database_url: database.get_options(),
            public_url: base_url.clone(),
            upload_directory: upload_directory.path().to_owned(),
            ..build_base_config()
        };
        customize(&mut config);

        let mailer = Arc::new(RecordingMailer::default());
        let push_sender = Arc::new(RecordingPushSender::default());
        let state = Data::new(AppState::new(config, mailer.clone(), push_sender.clone()).unwrap());
        Self {
            guest: TestClient::new(base_url),
            pool: state.pool.clone(),
            server: spawn_server(state.clone(), listener),
            state,
            mailer,
            push_sender,
            database,
            _upload_directory: upload_directory,
            _permit: permit,
        }
    }

    /// Returns the tables that have `text` in any column of any row, ignoring case.
    pub async fn find_tables_containing(&self, text: &str) -> Vec<String> {
        sqlx::query_scalar(
            "SELECT tablename::text FROM pg_tables
             WHERE schemaname = 'public'
               AND table_to_xml(format('public.%I', tablename)::regclass, false, false, '')::text
                   ILIKE '%' || $1 || '%'
             ORDER BY tablename",
        )
        .bind(text)
        .fetch_all(&self.pool)
        .await
        .unwrap()
    }

    /// Delivers every push and email that is due.
    pub async fn drain_outbox(&self) {
        drain_outbox(&self.state).await.unwrap();
    }

    pub async fn run_job(&self, job: Job) {
        jobs::run_job(&self.state, job).await.unwrap();
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        block_on_new_runtime(self.server.stop(false));
    }
}

fn build_base_config() -> Config {
    Config::parse_from([
        "wildweek-server",
        "--database-url=postgres://",
        "--database-max-connections=12",
        "--request-timeout-seconds=120",
        "--jwt-secret=a-test-secret-of-at-least-32-bytes",
        "--smtp-url=smtp://localhost",
        "--mail-from=hello@example.com",
        "--auth-rate-limit-per-minute=10000",
        "--bcrypt-cost=4",
    ])
}

/// The server has a thread of its own, so that it can handle `stop` while the test is in `drop`.
fn spawn_server(state: Data<AppState>, listener: TcpListener) -> ServerHandle {
    let server = start_http_server(state, listener).unwrap();
    let handle = server.handle();
    std::thread::spawn(|| actix_web::rt::System::new().block_on(server));
    handle
}
