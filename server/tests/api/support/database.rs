use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions, Connection};
use uuid::Uuid;
use wildweek_server::database::run_migrations;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost:5432/wildweek";

/// A migrated database on the server that DATABASE_URL names. The database in that URL is not used.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let database = Self {
            name: format!("wildweek_test_{}", Uuid::new_v4().simple()),
        };
        execute_on_server(format!("CREATE DATABASE {}", database.name)).await;
        run_migrations(&database.get_options()).await.unwrap();
        database
    }

    pub fn get_options(&self) -> PgConnectOptions {
        get_server_options().database(&self.name)
    }

    pub async fn delete(&self) {
        execute_on_server(format!(
            "DROP DATABASE IF EXISTS {} WITH (FORCE)",
            self.name
        ))
        .await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        block_on_new_runtime(self.delete());
    }
}

/// Awaits `future` inside a `drop`, where the test's own runtime cannot be blocked on.
pub fn block_on_new_runtime(future: impl Future<Output = ()> + Send) {
    std::thread::scope(|scope| {
        scope.spawn(|| actix_web::rt::Runtime::new().unwrap().block_on(future));
    });
}

fn get_server_options() -> PgConnectOptions {
    let url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.to_owned());
    url.parse().expect("DATABASE_URL is not a PostgreSQL URL")
}

async fn execute_on_server(statement: String) {
    let options = get_server_options().database("postgres");
    let mut connection = options
        .connect()
        .await
        .expect("cannot connect to the server in DATABASE_URL");
    sqlx::query(AssertSqlSafe(statement))
        .execute(&mut connection)
        .await
        .unwrap();
    connection.close().await.unwrap();
}
