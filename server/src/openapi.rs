//! The OpenAPI document, collected from the mounted handlers.

use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use crate::error::{PROBLEM_CONTENT_TYPE, Problem};
use crate::server::configure_routes;

// Every operation requires a token, unless its handler declares `security(())`.
#[derive(OpenApi)]
#[openapi(
    info(title = "Wildweek API"),
    components(schemas(Problem)),
    security(("bearer" = []))
)]
struct BaseDocument;

pub fn build_document() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(configure_routes)
        .split_for_parts();
    // utoipa derives an empty license from Cargo.toml.
    document.info.license = None;
    add_bearer_scheme(&mut document);
    add_problem_responses(&mut document);
    document
}

fn add_bearer_scheme(document: &mut openapi::OpenApi) {
    let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", scheme);
}

fn add_problem_responses(document: &mut openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name("Problem")));
    let response = ResponseBuilder::new()
        .description("The request failed. `code` says why.")
        .content(PROBLEM_CONTENT_TYPE, content)
        .build();
    let components = document.components.get_or_insert_default();
    components
        .responses
        .insert("Problem".to_owned(), response.into());

    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let problem = Ref::from_response_name("Problem").into();
            operation
                .responses
                .responses
                .insert("default".to_owned(), problem);
        }
    }
}
