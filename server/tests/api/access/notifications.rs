use super::{AccessCase, Callers};

pub async fn build_cases(_callers: &Callers<'_>) -> Vec<AccessCase> {
    vec![]
}
