//! Periodic work. Each job is idempotent, and runs in one transaction under an advisory lock.

use std::sync::Arc;
use std::time::Duration;

use actix_web::web::Data;
use anyhow::Context;
use tokio::sync::Mutex;
use tokio_cron_scheduler::JobScheduler;

use crate::state::AppState;
use crate::{accounts, availability, demand, rate_limit, sessions, uploads};

const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_HOUR: &str = "0 30 * * * *";
const JOB_TIMEOUT: Duration = Duration::from_secs(10 * 60);
/// A job may run long queries, and deletes files between two statements.
const RAISE_TIMEOUTS: &str = "SET LOCAL statement_timeout = '10min';
                              SET LOCAL idle_in_transaction_session_timeout = '5min'";

/// The discriminant is the advisory lock key.
#[derive(Clone, Copy, Debug, clap::ValueEnum)]
pub enum Job {
    /// Recompute the demand cells.
    Demand = 1,
    /// Complete the sessions that have ended, with their bookings.
    CompleteSessions = 2,
    /// Delete the uploads that nothing refers to.
    DeleteUnusedUploads = 3,
    /// Delete the reset codes, availability windows and rate-limit counters that have expired.
    CleanUpAccounts = 4,
}

/// Waits while another instance runs the same job, so the result is current on return.
pub async fn run_job(state: &AppState, job: Job) -> anyhow::Result<()> {
    let mut transaction = state.pool.begin().await?;
    sqlx::raw_sql(RAISE_TIMEOUTS)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!("SELECT FROM pg_advisory_xact_lock($1)", job as i64)
        .execute(&mut *transaction)
        .await?;
    match job {
        Job::Demand => demand::recompute_demand(&mut transaction).await?,
        Job::CompleteSessions => sessions::complete_ended_sessions(&mut transaction).await?,
        Job::CleanUpAccounts => {
            accounts::delete_expired_reset_codes(&mut *transaction).await?;
            availability::delete_ended_availability(&mut transaction).await?;
            rate_limit::delete_expired_counters(&mut *transaction).await?
        }
        Job::DeleteUnusedUploads => {
            uploads::delete_unused_uploads(&mut transaction, &state.upload_storage).await?
        }
    }
    Ok(transaction.commit().await?)
}

/// Schedules every job and also starts it now, because the scheduler forgets missed ticks.
pub async fn start_scheduler(state: &Data<AppState>) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    let schedules = [
        (Job::Demand, state.config.demand_schedule.as_str()),
        (Job::CompleteSessions, EVERY_MINUTE),
        (Job::DeleteUnusedUploads, EVERY_HOUR),
        (Job::CleanUpAccounts, EVERY_HOUR),
    ];
    for (job, schedule) in schedules {
        let run_lock = Arc::new(Mutex::new(()));
        tokio::spawn(run_scheduled_job(state.clone(), job, run_lock.clone()));
        let state = state.clone();
        let cron_job = tokio_cron_scheduler::Job::new_async(schedule, move |_, _| {
            Box::pin(run_scheduled_job(state.clone(), job, run_lock.clone()))
        })
        .with_context(|| format!("invalid schedule {schedule:?} for job {job:?}"))?;
        scheduler.add(cron_job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

/// Skips the tick while the previous run holds `run_lock`, so that runs which wait for another
/// instance do not fill the connection pool.
async fn run_scheduled_job(state: Data<AppState>, job: Job, run_lock: Arc<Mutex<()>>) {
    let Ok(_guard) = run_lock.try_lock() else {
        return;
    };
    match tokio::time::timeout(JOB_TIMEOUT, run_job(&state, job)).await {
        Ok(Ok(())) => {}
        Ok(Err(error)) => tracing::error!(?job, "job failed: {error:#}"),
        Err(_) => tracing::error!(?job, "job failed: exceeded JOB_TIMEOUT"),
    }
}
