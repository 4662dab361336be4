//! Which OpenStreetMap ways a pedestrian may use. The rules match OSRM's foot profile.

const FORBIDDEN_ACCESS_VALUES: [&str; 5] =
    ["no", "private", "agricultural", "forestry", "delivery"];

/// `highway` values that are walkable when the way has no `foot` or `access` tag.
const WALKABLE_HIGHWAY_VALUES: [&str; 17] = [
    "footway",
    "living_street",
    "path",
    "pedestrian",
    "platform",
    "primary",
    "primary_link",
    "residential",
    "road",
    "secondary",
    "secondary_link",
    "service",
    "steps",
    "tertiary",
    "tertiary_link",
    "track",
    "unclassified",
];

/// `foot` overrides `access`, and either overrides the default of the `highway` value. A way
/// without `highway` is never a street: car parks and buildings carry `access` tags too.
pub fn is_walkable<'a>(tags: impl IntoIterator<Item = (&'a str, &'a str)>) -> bool {
    let (mut highway, mut foot, mut access) = (None, None, None);
    for (key, value) in tags {
        match key {
            "highway" => highway = Some(value),
            "foot" => foot = Some(value),
            "access" => access = Some(value),
            _ => {}
        }
    }
    match (highway, foot.or(access)) {
        (None | Some("proposed"), _) => false,
        (Some(_), Some(permission)) => !FORBIDDEN_ACCESS_VALUES.contains(&permission),
        (Some(highway), None) => WALKABLE_HIGHWAY_VALUES.contains(&highway),
    }
}

#[cfg(test)]
mod tests {
    use super::is_walkable;

    #[test]
    fn includes_streets_and_paths_without_access_tags() {
        for highway in ["footway", "steps", "residential", "primary_link", "track"] {
            assert!(is_walkable([("highway", highway)]), "{highway}");
        }
    }

    #[test]
    fn excludes_other_highways_without_access_tags() {
        for highway in ["motorway", "trunk", "cycleway", "construction"] {
            assert!(!is_walkable([("highway", highway)]), "{highway}");
        }
    }

    #[test]
    fn excludes_forbidden_access_values() {
        for key in ["foot", "access"] {
            for value in ["no", "private", "agricultural", "forestry", "delivery"] {
                let tags = [("highway", "service"), (key, value)];
                assert!(!is_walkable(tags), "{key}={value}");
            }
        }
    }

    #[test]
    fn includes_any_highway_with_another_access_value() {
        assert!(is_walkable([("highway", "cycleway"), ("foot", "yes")]));
        assert!(is_walkable([("highway", "trunk"), ("access", "customers")]));
    }

    #[test]
    fn foot_overrides_access() {
        let create_tags = |foot, access| [("highway", "path"), ("foot", foot), ("access", access)];
        assert!(is_walkable(create_tags("yes", "private")));
        assert!(!is_walkable(create_tags("no", "yes")));
    }

    #[test]
    fn excludes_proposed_ways_that_permit_pedestrians() {
        assert!(!is_walkable([("highway", "proposed"), ("foot", "yes")]));
    }

    #[test]
    fn excludes_ways_without_a_highway_tag() {
        assert!(!is_walkable([("amenity", "parking"), ("access", "yes")]));
    }
}
