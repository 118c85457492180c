use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(_config: &mut ServiceConfig) {}

pub async fn complete_ended_sessions(_connection: &mut sqlx::PgConnection) -> sqlx::Result<()> {
    Ok(())
}
