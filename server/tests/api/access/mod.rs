//! Every operation of the OpenAPI document, called by five kinds of caller. Each resource's file
//! creates records that belong to `adventurer` and `organizer`, and lists the expected statuses.

mod accounts;
mod activities;
mod announcements;
mod availability;
mod bookings;
mod case;
mod companies;
mod dashboard;
mod demand;
mod follows;
mod geocode;
mod moderation;
mod notifications;
mod reviews;
mod sessions;
mod uploads;
mod waitlist;

use std::collections::BTreeSet;

use case::{AccessCase, Callers, check_cases};
use wildweek_server::openapi::build_document;

use crate::support::TestApp;

#[tokio::test]
async fn every_operation_answers_each_caller_as_expected() {
    let app = TestApp::start().await;

    let checked_operations = [
        check_cases(&app, accounts::build_cases).await,
        check_cases(&app, activities::build_cases).await,
        check_cases(&app, announcements::build_cases).await,
        check_cases(&app, availability::build_cases).await,
        check_cases(&app, bookings::build_cases).await,
        check_cases(&app, companies::build_cases).await,
        check_cases(&app, dashboard::build_cases).await,
        check_cases(&app, demand::build_cases).await,
        check_cases(&app, follows::build_cases).await,
        check_cases(&app, geocode::build_cases).await,
        check_cases(&app, moderation::build_cases).await,
        check_cases(&app, notifications::build_cases).await,
        check_cases(&app, reviews::build_cases).await,
        check_cases(&app, sessions::build_cases).await,
        check_cases(&app, uploads::build_cases).await,
        check_cases(&app, waitlist::build_cases).await,
    ]
    .concat();

    let mut unchecked_operations = list_documented_operations();
    unchecked_operations.retain(|operation| !checked_operations.contains(&operation.as_str()));
    assert!(
        unchecked_operations.is_empty(),
        "operations without an AccessCase: {unchecked_operations:?}"
    );
}

fn list_documented_operations() -> BTreeSet<String> {
    let document = serde_json::to_value(build_document()).unwrap();
    let mut operations = BTreeSet::new();
    for (path, methods) in document["paths"].as_object().unwrap() {
        for method in methods.as_object().unwrap().keys() {
            operations.insert(format!("{} {path}", method.to_uppercase()));
        }
    }
    operations
}
