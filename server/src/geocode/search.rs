//! Town search by name.

use std::cmp::Reverse;
use std::ptr;

use super::gazetteer::{Region, Town};
use super::name_index::{NameMatch, find_name_matches, normalize_name};

const MAX_RESULT_COUNT: usize = 10;
const LEADING_WHOLE_NAME_COUNT: usize = 3;

/// Finds towns by a name or its beginning, optionally followed by a region or a country:
/// `berg`, `Bergen, Norway`, `bergen vestland`.
pub fn search_towns(query: &str) -> Vec<&'static Town> {
    let words = split_words(query);
    let before_comma = query.split(',').next().unwrap_or_default();
    // Without a comma the end of the name is unknown, so the longest name that matches wins.
    (1..=split_words(before_comma).len())
        .rev()
        .map(|name_word_count| {
            let (name_words, qualifiers) = words.split_at(name_word_count);
            find_towns(&name_words.concat(), qualifiers)
        })
        .find(|towns| !towns.is_empty())
        .unwrap_or_default()
}

fn split_words(text: &str) -> Vec<String> {
    text.split(|character: char| character.is_whitespace() || ",-".contains(character))
        .map(normalize_name)
        .filter(|word| !word.is_empty())
        .collect()
}

/// A few whole names lead, primary ones first. The other towns follow by population, so that
/// `berg` finds Bergen although many villages are named Berg. Partial alternate names come last.
fn find_towns(prefix: &str, qualifiers: &[String]) -> Vec<&'static Town> {
    let mut matches: Vec<NameMatch> = find_name_matches(prefix).collect();
    matches.sort_by_key(|name_match| {
        let population = Reverse(name_match.town.population);
        (name_match.is_partial && name_match.is_alternate, population)
    });
    let mut leading_matches: Vec<&NameMatch> = matches
        .iter()
        .filter(|name_match| !name_match.is_partial)
        .filter(|name_match| matches_qualifiers(&name_match.town.region, qualifiers))
        .collect();
    leading_matches.sort_by_key(|name_match| name_match.is_alternate);
    leading_matches.truncate(LEADING_WHOLE_NAME_COUNT);

    let mut towns: Vec<&Town> = Vec::new();
    for &NameMatch { town, .. } in leading_matches.into_iter().chain(&matches) {
        let is_duplicate = towns.iter().any(|listed| ptr::eq(*listed, town));
        if !is_duplicate && matches_qualifiers(&town.region, qualifiers) {
            towns.push(town);
        }
        if towns.len() == MAX_RESULT_COUNT {
            break;
        }
    }
    towns
}

/// Whether each qualifier begins a word of the region's name, country name or country code.
fn matches_qualifiers(region: &Region, qualifiers: &[String]) -> bool {
    qualifiers.iter().all(|qualifier| {
        [&region.name, region.country_name, region.country_code]
            .into_iter()
            .flat_map(split_words)
            .any(|word| word.starts_with(qualifier))
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn search_labels(query: &str) -> Vec<String> {
        search_towns(query)
            .iter()
            .map(|town| format!("{}, {}", town.name, town.region.country_code))
            .collect()
    }

    #[test]
    fn search_ignores_case_and_accents() {
        assert_eq!(search_labels("tromso")[0], "Tromsø, NO");
        assert_eq!(search_labels("lodz")[0], "Łódź, PL");
        assert_eq!(search_labels("  TROMSØ ")[0], "Tromsø, NO");
    }

    #[test]
    fn search_ignores_punctuation() {
        for query in ["st moritz", "St. Moritz", "st.moritz", "St-Moritz"] {
            assert_eq!(search_labels(query)[0], "St. Moritz, CH", "query {query}");
        }
    }

    #[test]
    fn search_knows_alternate_names() {
        assert_eq!(search_labels("munchen")[0], "Munich, DE");
        assert_eq!(search_labels("chamonix")[0], "Chamonix-Mont-Blanc, FR");
    }

    #[test]
    fn search_completes_the_beginning_of_a_name() {
        assert_eq!(search_labels("innsb")[0], "Innsbruck, AT");
    }

    #[test]
    fn towns_of_one_name_are_ranked_by_population() {
        assert_eq!(search_labels("bergen")[..2], ["Bergen, NO", "Bergen, NL"]);
    }

    #[test]
    fn primary_name_ranks_above_the_alternate_name_of_a_larger_town() {
        let labels = search_labels("berga");

        let find_index = |expected| labels.iter().position(|label| label == expected).unwrap();
        assert!(find_index("Berga, ES") < find_index("Bergen, NO"));
    }

    #[test]
    fn whole_name_ranks_above_a_larger_town_that_begins_with_it() {
        assert_eq!(search_labels("voss")[0], "Voss, NO");
    }

    #[test]
    fn large_town_is_listed_although_many_villages_have_the_whole_name() {
        assert!(search_labels("berg").contains(&"Bergen, NO".to_owned()));
    }

    #[test]
    fn country_or_region_narrows_the_results() {
        assert_eq!(search_labels("bergen, norway"), ["Bergen, NO"]);
        assert_eq!(search_labels("bergen norway"), ["Bergen, NO"]);
        assert_eq!(search_labels("Bergen, Vestland, NO"), ["Bergen, NO"]);
        assert_eq!(search_labels("bergen, lower sax")[0], "Bergen, DE");
    }

    #[test]
    fn town_that_matches_by_several_names_is_listed_once() {
        assert_eq!(search_labels("tromso, norway"), ["Tromsø, NO"]);
    }

    #[test]
    fn query_without_letters_or_digits_finds_nothing() {
        for query in ["", " ", "%", ", ,"] {
            assert!(search_towns(query).is_empty(), "query {query:?}");
        }
    }
}
