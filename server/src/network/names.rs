//! Repairs the spelling of stop names, station names, line names and headsigns.
//!
//! The operator title-cases them with an ASCII-only function and omits some accents.

use crate::text::{capitalize_word, normalize_text};

const PREPOSITIONS: [&str; 5] = ["de", "del", "en", "con", "y"];
const ARTICLES: [&str; 4] = ["el", "la", "las", "los"];
const ACRONYMS: [&str; 6] = ["CDM", "CME", "IES", "MAZ", "RNE", "TV"];
const NUMBER_SIGN: &str = "N.º";
const NUMBER_SIGN_VARIANTS: [&str; 5] = ["N. º", "n.º", "Nº.", "Nº", "N°"];
const SPELLING_CORRECTIONS: [(&str, &str); 28] = [
    ("Alferez", "Alférez"),
    ("Alfocéa", "Alfocea"),
    ("Aljaferia", "Aljafería"),
    ("Américano", "Americano"),
    ("Aragon", "Aragón"),
    ("Av", "Av."),
    ("Av:", "Av."),
    ("Capitania", "Capitanía"),
    ("Constitucion", "Constitución"),
    ("Cristobal", "Cristóbal"),
    ("Estacion", "Estación"),
    ("Garces", "Garcés"),
    ("Guillen", "Guillén"),
    ("Itaca", "Ítaca"),
    ("Jimenez", "Jiménez"),
    ("Jose", "José"),
    ("Julian", "Julián"),
    ("Kasan", "Kasán"),
    ("Léon", "León"),
    ("Malibran", "Malibrán"),
    ("Maria", "María"),
    ("Paraiso", "Paraíso"),
    ("Pleyades", "Pléyades"),
    ("Prolongacion", "Prolongación"),
    ("Rodriguez", "Rodríguez"),
    ("Tomas", "Tomás"),
    ("Tranvia", "Tranvía"),
    ("Velazquez", "Velázquez"),
];

/// Turns `Av. De La Ilustración N. º 28/Siglo Xxi` into `Av. de la Ilustración N.º 28 / Siglo XXI`.
pub fn normalize_name(name: &str) -> String {
    let mut text = normalize_text(name).replace('/', " / ").replace(" .", ".");
    if !text.contains(|letter: char| letter.is_ascii_lowercase()) {
        text = text.to_lowercase();
    }
    for variant in NUMBER_SIGN_VARIANTS {
        text = text.replace(variant, NUMBER_SIGN);
    }
    let text = separate_abbreviations(&text.replace(NUMBER_SIGN, &format!("{NUMBER_SIGN} ")));

    let words: Vec<_> = text.split_whitespace().collect();
    let normalized_words: Vec<_> = (0..words.len())
        .map(|index| {
            if is_particle(&words, index) {
                words[index].to_lowercase()
            } else {
                words[index]
                    .split('-')
                    .map(correct_word)
                    .collect::<Vec<_>>()
                    .join("-")
            }
        })
        .collect();
    normalized_words.join(" ")
}

/// Inserts the space in `Av.Tiziano`, and leaves initials such as `I.E.S.` intact.
fn separate_abbreviations(text: &str) -> String {
    let mut separated_text = String::new();
    for part in text.split_inclusive('.') {
        let starts_with_word = part
            .chars()
            .take_while(|letter| letter.is_alphabetic())
            .count()
            > 1;
        if starts_with_word {
            separated_text.push(' ');
        }
        separated_text.push_str(part);
    }
    separated_text
}

/// Whether Spanish writes the word at `index` in lower case. An article that does not follow a
/// preposition is part of a proper name ("Plaza La Ermita"), except in a monarch's epithet.
fn is_particle(words: &[&str], index: usize) -> bool {
    let is_listed = |list: &[&str], word: &str| list.contains(&word.to_lowercase().as_str());
    if index == 0 || matches!(words[index - 1], "/" | "-") {
        return false;
    }
    let precedes_epithet = words
        .get(index + 1)
        .is_some_and(|word| word.starts_with("Católic"));
    is_listed(&PREPOSITIONS, words[index])
        || is_listed(&ARTICLES, words[index])
            && (is_listed(&PREPOSITIONS, words[index - 1]) || precedes_epithet)
}

fn correct_word(word: &str) -> String {
    let upper_case_word = word.to_uppercase();
    let is_roman_numeral = upper_case_word.chars().all(|letter| "IVX".contains(letter));
    if is_roman_numeral || ACRONYMS.contains(&upper_case_word.as_str()) {
        return upper_case_word;
    }
    let word = capitalize_word(word);
    let correction = SPELLING_CORRECTIONS
        .iter()
        .find(|(misspelling, _)| *misspelling == word);
    correction.map_or(word, |(_, spelling)| (*spelling).to_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn roman_numerals_and_acronyms_are_upper_case() {
        assert_eq!(
            normalize_name("Siglo Xxi / Cme Juan Pablo Ii"),
            "Siglo XXI / CME Juan Pablo II"
        );
    }

    #[test]
    fn upper_case_name_is_title_cased() {
        assert_eq!(normalize_name("PUERTA DEL CARMEN"), "Puerta del Carmen");
    }

    #[test]
    fn number_sign_has_one_spelling() {
        for name in [
            "Coso N. º 78",
            "Coso Nº 78",
            "Coso Nº.78",
            "Coso  N.º 78",
            "Coso n.º 78",
        ] {
            assert_eq!(normalize_name(name), "Coso N.º 78");
        }
    }

    #[test]
    fn accented_initial_is_capitalised() {
        assert_eq!(normalize_name("Miguel ángel"), "Miguel Ángel");
    }

    #[test]
    fn particles_inside_a_name_are_lower_case() {
        assert_eq!(
            normalize_name("Camino De Las Torres"),
            "Camino de las Torres"
        );
        assert_eq!(
            normalize_name("Echegaray Y Caballero"),
            "Echegaray y Caballero"
        );
        assert_eq!(
            normalize_name("P. Fernando El Católico"),
            "P. Fernando el Católico"
        );
    }

    #[test]
    fn article_that_starts_a_proper_name_keeps_its_capital() {
        assert_eq!(
            normalize_name("La Jota - Plaza La Ermita / Los Sitios"),
            "La Jota - Plaza La Ermita / Los Sitios"
        );
    }

    #[test]
    fn missing_accents_are_restored() {
        assert_eq!(
            normalize_name("Tranvia-Arcosur / Estacion"),
            "Tranvía-Arcosur / Estación"
        );
    }

    #[test]
    fn abbreviations_and_separators_are_spaced() {
        assert_eq!(
            normalize_name("Av.De Madrid/I.E.S. Goya"),
            "Av. de Madrid / I.E.S. Goya"
        );
    }
}
