//! Seeded property tests over random windows.

use std::collections::{BTreeMap, BTreeSet};

use chrono::{Datelike, Days, NaiveDate, Utc, Weekday};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};
use uuid::Uuid;
use wildweek_server::jobs::Job;

use super::list_all_cells;
use crate::builders::availability::publish_matching_activity;
use crate::support::{TestApp, TestUser};

const SEEDS: [u64; 3] = [1, 2, 3];
const NOTE: &str = "private note";
/// In hundredths of a degree: Bergen, the south-west, (0, 0) and both sides of the antimeridian.
const CENTERS: [(i32, i32); 5] = [
    (6039, 532),
    (-3325, -7025),
    (0, 0),
    (-1680, 17970),
    (-1680, -17970),
];

struct Window {
    user_id: Uuid,
    start_date: NaiveDate,
    end_date: NaiveDate,
    types: Vec<&'static str>,
    lat_hundredths: i32,
    lng_hundredths: i32,
}

/// Half of the windows lie around today, and half around the end of next year.
fn generate_window(random: &mut StdRng, user_id: Uuid, today: NaiveDate) -> Window {
    let year_end = NaiveDate::from_ymd_opt(today.year() + 1, 12, 31).unwrap();
    let start_date = *[today, year_end].choose(random).unwrap() - Days::new(14)
        + Days::new(random.random_range(0..24));
    let (lat, lng) = CENTERS.choose(random).unwrap();
    let type_count = random.random_range(1..=2);
    Window {
        user_id,
        start_date,
        end_date: start_date + Days::new(random.random_range(0..10)),
        types: ["hiking", "kayaking"]
            .sample(random, type_count)
            .copied()
            .collect(),
        lat_hundredths: lat + random.random_range(-30..=30),
        lng_hundredths: lng + random.random_range(-30..=30),
    }
}

/// Inserts by SQL, because the API accepts neither ended windows nor a distant year end.
async fn insert_random_windows(app: &TestApp, seed: u64, today: NaiveDate) -> Vec<Window> {
    let mut random = StdRng::seed_from_u64(seed);
    let mut windows = Vec::new();
    for _ in 0..30 {
        let user_id = app.register_adventurer().await.id;
        windows.extend((0..15).map(|_| generate_window(&mut random, user_id, today)));
    }
    for window in &windows {
        sqlx::query(
            "INSERT INTO availability (
                 user_id, start_date, end_date, types, lat, lng, note, time_zone, place_name, radius_km
             )
             VALUES ($1, $2, $3, $4::activity_type[], $5 / 100.0, $6 / 100.0, $7, 'UTC', $7, 25)",
        )
        .bind(window.user_id)
        .bind(window.start_date)
        .bind(window.end_date)
        .bind(&window.types)
        .bind(window.lat_hundredths)
        .bind(window.lng_hundredths)
        .bind(NOTE)
        .execute(&app.pool)
        .await
        .unwrap();
    }
    app.run_job(Job::Demand).await;
    windows
}

fn format_area_coordinate(hundredths: i32) -> String {
    let rounded = hundredths.signum() * ((hundredths.abs() + 25) / 50 * 50);
    let wrapped = if rounded == -18_000 { 18_000 } else { rounded };
    format!("{:.1}", f64::from(wrapped) / 100.0)
}

/// Expands every window to single days, and returns `[adventurerCount, bestDay]` by key.
fn aggregate_naively(windows: &[Window], today: NaiveDate) -> BTreeMap<String, Value> {
    let mut users_by_key: BTreeMap<String, BTreeMap<NaiveDate, BTreeSet<Uuid>>> = BTreeMap::new();
    for window in windows {
        let [lat, lng] = [window.lat_hundredths, window.lng_hundredths].map(format_area_coordinate);
        let days = window.start_date.max(today).iter_days();
        for day in days.take_while(|day| *day <= window.end_date) {
            for name in &window.types {
                let key = format!("{name}_{lat}_{lng}_{}", day.week(Weekday::Mon).first_day());
                let users_by_day = users_by_key.entry(key).or_default();
                users_by_day.entry(day).or_default().insert(window.user_id);
            }
        }
    }
    users_by_key
        .into_iter()
        .filter_map(|(key, users_by_day)| {
            let users: BTreeSet<&Uuid> = users_by_day.values().flatten().collect();
            let best_day = users_by_day
                .iter()
                .filter(|(_, users)| users.len() >= 3)
                .max_by_key(|(day, users)| (users.len(), day.weekday() == Weekday::Sat, **day))
                .map(|(day, _)| day);
            (users.len() >= 3).then(|| (key, json!([users.len(), best_day])))
        })
        .collect()
}

#[tokio::test]
async fn aggregation_equals_a_naive_reference() {
    for seed in SEEDS {
        let app = TestApp::start().await;
        let today = Utc::now().date_naive();
        let windows = insert_random_windows(&app, seed, today).await;

        let actual: BTreeMap<String, Value> = list_all_cells(&app.register_organizer().await, "")
            .await
            .iter()
            .map(|cell| {
                let key = cell["key"].as_str().unwrap().to_owned();
                (key, json!([cell["adventurerCount"], cell["bestDay"]]))
            })
            .collect();

        assert!(
            actual.keys().any(|key| key.contains("_180.0_")),
            "seed {seed}"
        );
        assert_eq!(actual, aggregate_naively(&windows, today), "seed {seed}");
    }
}

/// Collects what the Organizer can read about demand, with and without filters.
async fn collect_demand_responses(organizer: &TestUser, today: NaiveDate) -> Vec<Value> {
    let mut items = Vec::new();
    let one_day = format!("from={today}&to={today}");
    for query in [
        "",
        "type=hiking",
        "lat=0.1&lng=0.1",
        "lat=-16.8&lng=180",
        &one_day,
    ] {
        items.extend(list_all_cells(organizer, query).await);
        items.extend(
            organizer
                .get(&format!("/demand/weeks?{query}"))
                .await
                .expect_items(),
        );
    }
    let path = format!("/demand/{}", items[0]["key"].as_str().unwrap());
    items.push(organizer.get(&path).await.expect_status(200));
    items
}

#[tokio::test]
async fn no_response_holds_an_identity_a_note_exact_coordinates_or_a_count_below_three() {
    for seed in SEEDS {
        let app = TestApp::start().await;
        let today = Utc::now().date_naive();
        let windows = insert_random_windows(&app, seed, today).await;
        let user_ids: BTreeSet<String> = windows
            .iter()
            .map(|window| window.user_id.to_string())
            .collect();
        let organizer = app.register_organizer().await;
        publish_matching_activity(&organizer, json!({})).await;

        for item in collect_demand_responses(&organizer, today).await {
            let text = item.to_string();
            let mut coordinates = [&item["lat"], &item["lng"]]
                .into_iter()
                .filter_map(Value::as_f64);
            assert!(!text.contains(NOTE), "seed {seed}: {text}");
            assert!(
                !user_ids.iter().any(|id| text.contains(id)),
                "seed {seed}: {text}"
            );
            assert!(
                coordinates.all(|degrees| degrees % 0.5 == 0.0),
                "seed {seed}: {text}"
            );
            assert!(
                item["adventurerCount"].as_i64() >= Some(3),
                "seed {seed}: {text}"
            );
        }
    }
}
