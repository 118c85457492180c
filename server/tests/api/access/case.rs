use reqwest::RequestBuilder;
use serde_json::Value;

use crate::support::{TestApp, TestClient, TestResponse, TestUser};

pub struct Callers<'a> {
    pub app: &'a TestApp,
    pub adventurer: TestUser,
    pub other_adventurer: TestUser,
    pub organizer: TestUser,
    pub other_organizer: TestUser,
}

pub struct AccessCase {
    operation: &'static str,
    expected_statuses: [u16; 5],
    path: String,
    customize_request: Box<dyn Fn(RequestBuilder) -> RequestBuilder>,
}

impl AccessCase {
    /// `operation` is as in the OpenAPI document: `"GET /bookings/{id}"`. `expected_statuses` are
    /// for a guest, `adventurer`, `other_adventurer`, `organizer` and `other_organizer`.
    pub fn new(operation: &'static str, expected_statuses: [u16; 5]) -> Self {
        let (_, path) = operation.split_once(' ').unwrap();
        Self {
            operation,
            expected_statuses,
            path: path.to_owned(),
            customize_request: Box::new(|request| request),
        }
    }

    /// Sets the concrete path, with its query string.
    pub fn with_path(self, path: impl Into<String>) -> Self {
        Self {
            path: path.into(),
            ..self
        }
    }

    pub fn with_body(self, body: Value) -> Self {
        self.with_request(move |request| request.json(&body))
    }

    pub fn with_request(
        self,
        customize: impl Fn(RequestBuilder) -> RequestBuilder + 'static,
    ) -> Self {
        Self {
            customize_request: Box::new(customize),
            ..self
        }
    }

    async fn send_as(&self, client: &TestClient) -> TestResponse {
        let (method, _) = self.operation.split_once(' ').unwrap();
        let request = client.build_request(method.parse().unwrap(), &self.path);
        TestResponse::receive((self.customize_request)(request)).await
    }
}

/// Runs the cases in order with new callers, and returns the operations that it checked.
pub async fn check_cases(
    app: &TestApp,
    build_cases: impl AsyncFn(&Callers<'_>) -> Vec<AccessCase>,
) -> Vec<&'static str> {
    let callers = Callers {
        app,
        adventurer: app.register_adventurer().await,
        other_adventurer: app.register_adventurer().await,
        organizer: app.register_organizer().await,
        other_organizer: app.register_organizer().await,
    };
    let cases = build_cases(&callers).await;
    for case in &cases {
        check_case(&callers, case).await;
    }
    cases.iter().map(|case| case.operation).collect()
}

async fn check_case(callers: &Callers<'_>, case: &AccessCase) {
    let [
        guest,
        adventurer,
        other_adventurer,
        organizer,
        other_organizer,
    ] = case.expected_statuses;
    // Owners call last, so that the others' 404 is not the result of an owner's DELETE.
    let calls: [(&str, &TestClient, u16); 5] = [
        ("guest", &callers.app.guest, guest),
        (
            "other_adventurer",
            &callers.other_adventurer,
            other_adventurer,
        ),
        ("other_organizer", &callers.other_organizer, other_organizer),
        ("adventurer", &callers.adventurer, adventurer),
        ("organizer", &callers.organizer, organizer),
    ];
    for (name, client, expected_status) in calls {
        let TestResponse { status, body, .. } = case.send_as(client).await;
        assert_eq!(
            status, expected_status,
            "{} as {name}: {body}",
            case.operation
        );
    }
}
