use std::sync::Arc;

use clap::Parser;
use wildweek_server::config::Config;
use wildweek_server::jobs::{self, Job};
use wildweek_server::mail::SmtpMailer;
use wildweek_server::moderation::{self, ModerationCommand};
use wildweek_server::notifications::LoggingPushSender;
use wildweek_server::state::AppState;
use wildweek_server::{openapi, server, telemetry};

/// The Wildweek API server.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Migrate the database, then serve the API and run the scheduled jobs.
    Serve(Config),
    /// Run one job and exit.
    RunJob {
        job: Job,
        #[command(flatten)]
        config: Config,
    },
    /// Review reports, and hide or restore content.
    Moderate {
        #[command(subcommand)]
        command: ModerationCommand,
        #[command(flatten)]
        config: Config,
    },
    /// Print the OpenAPI document.
    PrintOpenapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    telemetry::init_logging();
    match Command::parse() {
        Command::Serve(config) => server::serve(build_state(config)?).await,
        Command::RunJob { job, config } => jobs::run_job(&build_state(config)?, job).await,
        Command::Moderate { command, config } => {
            let output = moderation::run_command(&build_state(config)?, command).await?;
            println!("{output}");
            Ok(())
        }
        Command::PrintOpenapi => {
            println!("{}", openapi::build_document().to_pretty_json()?);
            Ok(())
        }
    }
}

fn build_state(config: Config) -> anyhow::Result<AppState> {
    let mailer = SmtpMailer::new(&config.smtp_url, config.mail_from.clone())?;
    AppState::new(config, Arc::new(mailer), Arc::new(LoggingPushSender))
}
