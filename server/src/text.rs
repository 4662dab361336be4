//! Comparison of names that the sources spell differently.

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Upper-case words without accents or punctuation, separated by single spaces.
pub fn fold_text(text: &str) -> String {
    let letters: String = text
        .nfd()
        .filter(|character| !is_combining_mark(*character))
        .map(|character| {
            if character.is_alphanumeric() {
                character
            } else {
                ' '
            }
        })
        .collect();
    collapse_whitespace(&letters.to_uppercase())
}

pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Splits `Ci1` into `("Ci", "1")`.
pub fn split_trailing_digits(text: &str) -> (&str, &str) {
    let prefix = text.trim_end_matches(|character: char| character.is_ascii_digit());
    text.split_at(prefix.len())
}

/// Composes accents with their letters, and collapses white space.
pub fn normalize_text(text: &str) -> String {
    collapse_whitespace(&text.nfc().collect::<String>())
}

/// Converts the first character to upper case.
pub fn capitalize_word(word: &str) -> String {
    let mut characters = word.chars();
    let initial = characters.next().into_iter().flat_map(char::to_uppercase);
    initial.chain(characters).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn folding_ignores_case_accents_and_punctuation() {
        assert_eq!(
            fold_text("  Plaza  España - Tranvía."),
            "PLAZA ESPANA TRANVIA"
        );
    }
}
