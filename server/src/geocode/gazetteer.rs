//! The bundled list of towns. `data/CREDITS.md` describes its columns.

use std::collections::HashMap;
use std::io::{BufRead, BufReader};
use std::sync::{Arc, LazyLock};

use anyhow::bail;
use flate2::read::GzDecoder;

use crate::geo::Point;

const TOWNS_TSV_GZ: &[u8] = include_bytes!("../../data/towns.tsv.gz");
const COUNTRIES_TSV: &str = include_str!("../../data/countries.tsv");

/// Sorted by latitude. The first caller in a process loads it, and the others wait.
pub static TOWNS: LazyLock<Vec<Town>> =
    LazyLock::new(|| load_towns().expect("data/towns.tsv.gz is well-formed"));

#[derive(Debug)]
pub struct Town {
    pub name: Box<str>,
    pub point: Point,
    pub population: u32,
    pub region: Arc<Region>,
    /// Separated by `|`.
    pub(super) alternate_names: Box<str>,
}

/// A first-level division of a country, shared by its towns to save memory.
#[derive(Debug)]
pub struct Region {
    /// Empty where the country has no divisions.
    pub name: String,
    pub country_code: &'static str,
    pub country_name: &'static str,
}

fn load_towns() -> anyhow::Result<Vec<Town>> {
    let mut regions = HashMap::new();
    let mut towns = BufReader::new(GzDecoder::new(TOWNS_TSV_GZ))
        .lines()
        .map(|line| parse_town(&line?, &mut regions))
        .collect::<anyhow::Result<Vec<_>>>()?;
    towns.sort_unstable_by(|a, b| a.point.lat.total_cmp(&b.point.lat));
    towns.shrink_to_fit();
    Ok(towns)
}

fn parse_town(line: &str, regions: &mut HashMap<String, Arc<Region>>) -> anyhow::Result<Town> {
    let columns: Vec<&str> = line.split('\t').collect();
    let [
        name,
        lat,
        lng,
        country_code,
        region_name,
        population,
        _,
        alternate_names,
    ] = columns[..]
    else {
        bail!("expected 8 columns in line {line:?}");
    };
    let region = regions
        .entry(format!("{country_code}{region_name}"))
        .or_insert_with(|| Arc::new(build_region(country_code, region_name)));
    Ok(Town {
        name: name.into(),
        point: Point {
            lat: lat.parse()?,
            lng: lng.parse()?,
        },
        population: population.parse()?,
        region: Arc::clone(region),
        alternate_names: alternate_names.into(),
    })
}

fn build_region(country_code: &str, name: &str) -> Region {
    let (country_code, country_name) = COUNTRIES_TSV
        .lines()
        .filter_map(|line| line.split_once('\t'))
        .find(|(code, _)| *code == country_code)
        .expect("data/countries.tsv lists every country_code of data/towns.tsv.gz");
    Region {
        name: name.to_owned(),
        country_code,
        country_name,
    }
}
