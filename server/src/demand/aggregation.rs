use sqlx::PgConnection;

/// Recomputes every cell and writes those that differ. Call it in a transaction: readers then see
/// the old cells until the commit.
pub async fn recompute_demand(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query_file!("src/demand/update_cells.sql")
        .execute(&mut *connection)
        .await?;
    sqlx::query!("UPDATE demand_computation SET computed_at = now()")
        .execute(connection)
        .await?;
    Ok(())
}
