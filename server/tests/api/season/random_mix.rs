use std::collections::BTreeSet;
use std::iter::repeat_n;

use futures::future::join_all;
use rand::SeedableRng;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use serde_json::{Value, json};

use super::assert_booked_counts_match;
use super::operations::{ADVENTURER_OPERATIONS, ORGANIZER_OPERATIONS, Operation};
use crate::builders::activities::{get_activity_path, publish_activity};
use crate::builders::sessions::{build_daily_repeat, create_session};
use crate::support::{TestApp, TestUser};

const SEEDS: [u64; 3] = [1, 2, 3];
const ADVENTURER_COUNT: usize = 8;
const ORGANIZER_CLIENT_COUNT: usize = 3;
const STEP_COUNT: usize = 40;
/// Every client acts on this many of the earliest sessions, so that their requests collide.
const TARGET_SESSION_COUNT: usize = 3;

/// Sends random `operations` one after another, and returns those that succeeded.
async fn run_client(
    app: &TestApp,
    activity: &Value,
    user: &TestUser,
    operations: &[Operation],
    seed: u64,
) -> Vec<Operation> {
    let sessions_path = format!("{}/sessions", get_activity_path(activity));
    let mut random = StdRng::seed_from_u64(seed);
    let mut successes = Vec::new();
    for _ in 0..STEP_COUNT {
        let mut sessions = user.get(&sessions_path).await.expect_items();
        sessions.truncate(TARGET_SESSION_COUNT);
        let operation = *operations.choose(&mut random).unwrap();
        let Some(response) = operation.send(user, activity, &sessions, &mut random).await else {
            continue;
        };
        // PostgreSQL resolves a deadlock by failing a transaction, which the API reports as 500.
        assert!(
            response.status < 500,
            "{operation:?} with seed {seed}: {}",
            response.body
        );
        if response.status < 300 {
            successes.push(operation);
        }
        // Checked at every step, because cancelling a session resets a wrong count.
        assert_booked_counts_match(app).await;
    }
    successes
}

async fn run_concurrent_clients(seed: u64) -> Vec<Operation> {
    let app = TestApp::start().await;
    let organizer = app.register_organizer().await;
    let adventurers = join_all((0..ADVENTURER_COUNT).map(|_| app.register_adventurer())).await;
    let activity = publish_activity(&organizer, json!({})).await;
    for _ in 0..TARGET_SESSION_COUNT {
        create_session(&organizer, &activity, build_daily_repeat(3)).await;
    }

    let clients = adventurers
        .iter()
        .map(|adventurer| (adventurer, ADVENTURER_OPERATIONS))
        .chain(repeat_n(
            (&organizer, ORGANIZER_OPERATIONS),
            ORGANIZER_CLIENT_COUNT,
        ))
        .zip(seed * 100..)
        .map(|((user, operations), seed)| run_client(&app, &activity, user, operations, seed));
    join_all(clients).await.concat()
}

#[tokio::test]
async fn booked_equals_participants_plus_walk_ins_throughout_a_concurrent_random_mix() {
    let mut successes = BTreeSet::new();

    for seed in SEEDS {
        successes.extend(run_concurrent_clients(seed).await);
    }

    let all_operations = [ADVENTURER_OPERATIONS, ORGANIZER_OPERATIONS].concat();
    assert_eq!(successes, BTreeSet::from_iter(all_operations));
}
