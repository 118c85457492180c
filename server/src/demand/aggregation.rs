use sqlx::PgConnection;

/// Replaces every cell. Call it in a transaction: readers then see the old cells until the commit.
/// `TRUNCATE` would block them instead.
pub async fn recompute_demand(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM demand_cells")
        .execute(&mut *connection)
        .await?;
    sqlx::query_file!("src/demand/insert_cells.sql")
        .execute(&mut *connection)
        .await?;
    sqlx::query!("UPDATE demand_computation SET computed_at = now()")
        .execute(connection)
        .await?;
    Ok(())
}
