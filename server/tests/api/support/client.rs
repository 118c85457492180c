use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;

/// Sends requests as one caller.
#[derive(Clone)]
pub struct TestClient {
    pub base_url: String,
    pub token: Option<String>,
    http_client: reqwest::Client,
}

impl TestClient {
    pub fn new(base_url: String) -> Self {
        let http_client = reqwest::Client::builder()
            .no_proxy()
            .pool_max_idle_per_host(0)
            .build()
            .unwrap();
        Self {
            base_url,
            token: None,
            http_client,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        TestResponse::receive(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        TestResponse::receive(self.build_request(Method::DELETE, path)).await
    }

    /// For a request with headers or another kind of body. Send it with [`TestResponse::receive`].
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Null` when the body is not JSON.
    pub body: Value,
    pub bytes: Vec<u8>,
}

impl TestResponse {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await.unwrap().to_vec();
        let body = serde_json::from_slice(&bytes).unwrap_or_default();
        Self {
            status,
            headers,
            body,
            bytes,
        }
    }

    /// Asserts the status and returns the body.
    #[track_caller]
    pub fn expect_status(self, expected_status: u16) -> Value {
        assert_eq!(
            self.status,
            expected_status,
            "body: {}",
            String::from_utf8_lossy(&self.bytes)
        );
        self.body
    }

    /// Asserts a 200 and returns the items of the list.
    #[track_caller]
    pub fn expect_items(self) -> Vec<Value> {
        self.expect_status(200)["items"].as_array().unwrap().clone()
    }

    /// Asserts a 422 and returns the message for `field`.
    #[track_caller]
    pub fn expect_field_error(self, field: &str) -> String {
        let problem = self.expect_status(422);
        let Some(message) = problem["errors"][field].as_str() else {
            panic!("no error for field {field} in {problem}");
        };
        message.to_owned()
    }
}
