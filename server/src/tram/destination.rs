//! Resolves the city's abbreviated destinations to stops.

use super::reconstruction::Destination;
use crate::network::{TramPlatform, normalize_name};
use crate::text::fold_text;

/// Words that the city omits or abbreviates: "AVENIDA ACADEMIA" is "Avenida de la Academia".
const IGNORED_WORDS: [&str; 9] = ["DE", "DEL", "EL", "LA", "LAS", "LOS", "AV", "AVDA", "PZA"];

/// The platforms of one direction, searchable by name.
pub struct DestinationResolver<'a> {
    platforms: &'a [&'a TramPlatform],
    folded_names: Vec<String>,
}

impl<'a> DestinationResolver<'a> {
    /// `platforms` must be in travel order and not empty.
    pub fn new(platforms: &'a [&'a TramPlatform]) -> Self {
        let folded_names = platforms
            .iter()
            .map(|platform| fold_text(&platform.name))
            .collect();
        Self {
            platforms,
            folded_names,
        }
    }

    /// Resolves the folded `text` that the platform at `origin_index` displays.
    ///
    /// A tram whose destination is not a stop ahead keeps that text and is assumed to run to the
    /// terminus.
    pub fn resolve(&self, text: &str, origin_index: usize) -> Destination {
        let words: Vec<_> = text
            .split_whitespace()
            .filter(|word| !IGNORED_WORDS.contains(word))
            .collect();
        let matching_index = (origin_index..self.platforms.len()).rfind(|index| {
            let name = &self.folded_names[*index];
            words
                .iter()
                .all(|word| name.split(' ').any(|name_word| name_word == *word))
        });
        match matching_index {
            Some(platform_index) => Destination {
                platform_index,
                name: self.platforms[platform_index].name.clone(),
            },
            None => Destination {
                platform_index: self.platforms.len() - 1,
                name: normalize_name(text),
            },
        }
    }
}
