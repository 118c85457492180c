use std::net::TcpListener;
use std::time::Duration;

use actix_cors::Cors;
use actix_web::dev::Server;
use actix_web::http::header;
use actix_web::middleware::{Condition, from_fn};
use actix_web::web::{self, Data, PathConfig};
use actix_web::{App, HttpServer, ResponseError};
use anyhow::Context;
use tokio::signal::unix::{SignalKind, signal};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::ApiError;
use crate::shutdown::{DrainLock, drain_on_signal, track_request};
use crate::state::AppState;
use crate::{auth, database, deadline, geocode, jobs, notifications, telemetry};

const CORS_MAX_AGE_SECONDS: usize = 3600;
/// How long the rest of a refused body is discarded. Closing earlier resets the connection, and the
/// client then sees a network error instead of the 413.
const CLIENT_DISCONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// The time that responses get to reach their clients after the drain.
const SHUTDOWN_TIMEOUT_SECONDS: u64 = 5;

/// Migrates the database, starts the background work, and serves until SIGTERM.
pub async fn serve(state: AppState) -> anyhow::Result<()> {
    let state = Data::new(state);
    let address = state.config.bind_address;
    geocode::preload_in_background();
    database::run_migrations(&state.config.database_url).await?;
    let listener = TcpListener::bind(address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {address}"))?;
    let mut scheduler = jobs::start_scheduler(&state).await?;
    notifications::start_outbox_workers(&state);

    tracing::info!("listening on http://{}", listener.local_addr()?);
    start_http_server(state, listener)?.await?;
    Ok(scheduler.shutdown().await?)
}

pub fn start_http_server(state: Data<AppState>, listener: TcpListener) -> std::io::Result<Server> {
    let request_timeout = Duration::from_secs(state.config.request_timeout_seconds);
    let drain_lock = Data::new(DrainLock::default());
    let drained = drain_on_signal(signal(SignalKind::terminate())?, drain_lock.clone());
    let server = HttpServer::new(move || {
        App::new()
            .into_utoipa_app()
            .configure(configure_routes)
            .into_app()
            .default_service(web::to(async || ApiError::NotFound.error_response()))
            .app_data(state.clone())
            .app_data(drain_lock.clone())
            .app_data(PathConfig::default().error_handler(|_, _| ApiError::NotFound.into()))
            .wrap(from_fn(auth::authenticate))
            .wrap(from_fn(deadline::enforce_deadline))
            .wrap(from_fn(track_request))
            .wrap(from_fn(telemetry::log_request))
            .wrap(build_cors(&state.config.cors_allowed_origins))
    });
    Ok(server
        .tcp_nodelay(true)
        .client_request_timeout(request_timeout)
        .client_disconnect_timeout(CLIENT_DISCONNECT_TIMEOUT)
        .shutdown_signal(drained)
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run())
}

pub fn configure_routes(config: &mut ServiceConfig) {
    crate::accounts::configure(config);
    crate::activities::configure(config);
    crate::announcements::configure(config);
    crate::availability::configure(config);
    crate::bookings::configure(config);
    crate::companies::configure(config);
    crate::dashboard::configure(config);
    crate::demand::configure(config);
    crate::follows::configure(config);
    crate::geocode::configure(config);
    crate::health::configure(config);
    crate::moderation::configure(config);
    crate::notifications::configure(config);
    crate::reviews::configure(config);
    crate::sessions::configure(config);
    crate::uploads::configure(config);
    crate::waitlist::configure(config);
}

fn build_cors(allowed_origins: &[String]) -> Condition<Cors> {
    let cors = allowed_origins
        .iter()
        .fold(Cors::default(), |cors, origin| cors.allowed_origin(origin))
        .allow_any_method()
        .allow_any_header()
        .expose_headers([header::RETRY_AFTER])
        .max_age(CORS_MAX_AGE_SECONDS);
    Condition::new(!allowed_origins.is_empty(), cors)
}
