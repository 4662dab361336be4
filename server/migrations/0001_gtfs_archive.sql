-- The last GTFS file that passed validation. It is stored whole and imported at every start,
-- so a release that changes the derived network needs no migration.
CREATE TABLE gtfs_archive (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    fetched_at TEXT NOT NULL,
    content BLOB NOT NULL
) STRICT;
