#!/usr/bin/env bash
# Runs the server's tests. The #[ignore]d tests read CAPTURE_DIRECTORY and are included when it is set.
set -euo pipefail
cd "$(dirname "$0")/.."

harness_arguments=("$@")
if [[ -n "${CAPTURE_DIRECTORY:-}" ]]; then
  # Cargo runs tests from server/, so the path must be absolute.
  CAPTURE_DIRECTORY=$(cd "$CAPTURE_DIRECTORY" && pwd)
  harness_arguments+=(--include-ignored)
fi

exec cargo test --manifest-path server/Cargo.toml --locked -- ${harness_arguments[@]+"${harness_arguments[@]}"}
