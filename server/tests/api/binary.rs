//! The `wildweek-server` executable: its settings and its log.

use std::io::{BufRead, BufReader};
use std::process::{Child, Command, Stdio};

use sqlx::ConnectOptions;

use crate::support::{TestApp, TestClient};

/// Kills the process when a test ends or panics.
struct ServerProcess(Child);

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.0.kill().unwrap();
        self.0.wait().unwrap();
    }
}

/// Returns a command for a second instance on the database of `app`.
fn build_command(app: &TestApp, arguments: &[&str]) -> Command {
    let config = &app.state.config;
    let mut command = Command::new(env!("CARGO_BIN_EXE_wildweek-server"));
    command
        .args(arguments)
        .env_remove("RUST_LOG")
        .env("DATABASE_URL", config.database_url.to_url_lossy().as_str())
        .env("DATABASE_MAX_CONNECTIONS", "4")
        .env("JWT_SECRET", &config.jwt_secret)
        .env("SMTP_URL", &config.smtp_url)
        .env("MAIL_FROM", config.mail_from.to_string())
        .env("BIND_ADDRESS", "127.0.0.1:0")
        .env("UPLOAD_DIRECTORY", &config.upload_directory)
        .env("BCRYPT_COST", "4");
    command
}

#[tokio::test]
async fn missing_jwt_secret_stops_the_start() {
    let app = TestApp::start().await;

    let output = build_command(&app, &["serve"])
        .env_remove("JWT_SECRET")
        .output()
        .unwrap();

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("JWT_SECRET"));
}

#[tokio::test]
async fn run_job_takes_the_documented_job_names() {
    let app = TestApp::start().await;

    for job_name in ["demand", "complete-sessions"] {
        let output = build_command(&app, &["run-job", job_name])
            .output()
            .unwrap();
        assert!(output.status.success(), "{output:?}");
    }
}

#[tokio::test]
async fn moderate_prints_the_result_of_its_subcommand() {
    let app = TestApp::start().await;

    let output = build_command(&app, &["moderate", "list-reports"])
        .output()
        .unwrap();

    assert_eq!(
        String::from_utf8_lossy(&output.stdout),
        "No open reports.\n"
    );
}

#[tokio::test]
async fn request_log_has_the_route_but_no_coordinates_or_client_address() {
    let app = TestApp::start().await;
    let mut server = ServerProcess(
        build_command(&app, &["serve"])
            .stderr(Stdio::piped())
            .spawn()
            .unwrap(),
    );
    let mut log_lines = BufReader::new(server.0.stderr.take().unwrap())
        .lines()
        .map(Result::unwrap);
    let base_url = log_lines.find_map(|line| Some(line.split_once("listening on ")?.1.to_owned()));

    TestClient::new(base_url.unwrap())
        .get("/activities?lat=60.3913&lng=5.3221")
        .await;

    let line = log_lines.find(|line| line.contains("status=")).unwrap();
    assert!(line.contains(r#"route="/activities""#), "{line}");
    for private_text in ["60.3913", "5.3221", "127.0.0.1"] {
        assert!(!line.contains(private_text), "{line}");
    }
}
