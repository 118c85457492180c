use std::ops::Deref;

use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestClient, merge_json, parse_uuid};

pub const PASSWORD: &str = "correct horse 9";

/// A registered user. It dereferences to a client that sends the user's token.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    company_id: Option<Uuid>,
    client: TestClient,
}

impl TestUser {
    pub fn get_company_id(&self) -> Uuid {
        self.company_id.expect("the user is not an Organizer")
    }
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

/// Returns a valid registration of an Adventurer with an unused email.
pub fn build_registration(overrides: Value) -> Value {
    let defaults = json!({
        "email": format!("{}@example.com", Uuid::new_v4()),
        "password": PASSWORD,
        "displayName": "Ana Berg",
        "role": "adventurer",
    });
    merge_json(defaults, overrides)
}

impl TestApp {
    pub async fn register_user(&self, overrides: Value) -> TestUser {
        let response = self
            .guest
            .post("/auth/register", build_registration(overrides))
            .await;
        let body = response.expect_status(201);
        TestUser {
            id: parse_uuid(&body["user"]["id"]),
            email: body["user"]["email"].as_str().unwrap().to_owned(),
            company_id: serde_json::from_value(body["user"]["companyId"].clone()).unwrap(),
            client: self.guest.with_token(body["token"].as_str().unwrap()),
        }
    }

    pub async fn register_adventurer(&self) -> TestUser {
        self.register_user(json!({})).await
    }

    /// Registers the owner of "Ridge Trails Co", a company that has not been set up.
    pub async fn register_new_organizer(&self) -> TestUser {
        self.register_user(json!({
            "role": "organizer",
            "displayName": "Ola Dahl",
            "companyName": "Ridge Trails Co",
        }))
        .await
    }

    /// Registers the owner of "Ridge Trails Co", set up with the currency NOK.
    pub async fn register_organizer(&self) -> TestUser {
        let organizer = self.register_new_organizer().await;
        sqlx::query("UPDATE companies SET currency = 'NOK' WHERE id = $1")
            .bind(organizer.get_company_id())
            .execute(&self.pool)
            .await
            .unwrap();
        organizer
    }
}
