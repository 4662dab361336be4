//! Pedestrian routing over an OpenStreetMap extract.
