//! Currencies and prices. Amounts are decimals, never floats.

use anyhow::Context;
use iso_currency::Currency;
use rust_decimal::Decimal;
use validator::ValidationError;

use crate::error::ApiError;
use crate::extract::build_rule_error;

const MAX_PRICE: u32 = 100_000_000;

/// The ISO 4217 currencies in circulation: no funds, metals, test codes or superseded currencies.
pub fn list_currencies() -> impl Iterator<Item = Currency> {
    (0..1000)
        .filter_map(Currency::from_numeric)
        .filter(|currency| currency.flags().is_empty())
}

pub fn validate_currency(code: &str) -> Result<(), ValidationError> {
    if list_currencies().any(|currency| currency.code() == code) {
        return Ok(());
    }
    Err(build_rule_error("Choose a currency from the list."))
}

/// Returns `price` with exactly the currency's decimal places, or an error on `pricePerPerson`.
/// It never rounds.
pub fn normalize_price(price: Decimal, currency_code: &str) -> Result<Decimal, ApiError> {
    let decimal_count = Currency::from_code(currency_code)
        .and_then(Currency::exponent)
        .with_context(|| format!("currency {currency_code} has no ISO 4217 minor unit"))?
        .into();
    let mut price = price.normalize();
    if let Some(message) = describe_invalid_price(price, currency_code, decimal_count) {
        return Err(ApiError::invalid_field("pricePerPerson", message));
    }
    price.rescale(decimal_count);
    Ok(price)
}

fn describe_invalid_price(
    price: Decimal,
    currency_code: &str,
    decimal_count: u32,
) -> Option<String> {
    if price < Decimal::ZERO || price > MAX_PRICE.into() {
        return Some(format!("This must be 0 to {MAX_PRICE}."));
    }
    (price.scale() > decimal_count).then(|| match decimal_count {
        0 => format!("Prices in {currency_code} have no decimals."),
        _ => format!("Prices in {currency_code} have at most {decimal_count} decimals."),
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn normalize(price: &str, currency_code: &str) -> Result<String, String> {
        normalize_price(price.parse().unwrap(), currency_code)
            .map(|price| price.to_string())
            .map_err(|error| error.to_string())
    }

    #[test]
    fn price_takes_the_decimal_places_of_its_currency() {
        assert_eq!(normalize("8.5", "EUR").unwrap(), "8.50");
        assert_eq!(normalize("10000.00", "JPY").unwrap(), "10000");
        assert_eq!(normalize("1.25", "KWD").unwrap(), "1.250");
    }

    #[test]
    fn fraction_of_a_yen_is_refused() {
        let message = normalize("100.50", "JPY").unwrap_err();

        assert_eq!(message, "Prices in JPY have no decimals.");
    }

    #[test]
    fn fraction_of_a_cent_is_refused() {
        let message = normalize("8.505", "EUR").unwrap_err();

        assert_eq!(message, "Prices in EUR have at most 2 decimals.");
    }

    #[test]
    fn price_outside_the_limits_is_refused() {
        assert!(normalize("-0.01", "EUR").is_err());
        assert!(normalize("100000000.01", "EUR").is_err());
    }

    #[test]
    fn only_currencies_in_circulation_are_valid() {
        for code in ["NOK", "JPY", "XOF", "XCG"] {
            assert!(validate_currency(code).is_ok(), "code {code}");
        }
        for code in ["XXX", "XAU", "CLF", "HRK", "ABC"] {
            assert!(validate_currency(code).is_err(), "code {code}");
        }
    }
}
