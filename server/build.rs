fn main() {
    // `sqlx::migrate!` embeds this directory, and Cargo does not notice a new file by itself.
    println!("cargo:rerun-if-changed=migrations");

    // `query!` reads .sqlx/ by default, so a build needs no migrated database. While editing SQL,
    // set SQLX_OFFLINE=false to check queries against DATABASE_URL instead.
    println!("cargo:rerun-if-env-changed=SQLX_OFFLINE");
    if std::env::var_os("SQLX_OFFLINE").is_none() {
        println!("cargo:rustc-env=SQLX_OFFLINE=true");
    }
}
