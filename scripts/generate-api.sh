#!/usr/bin/env bash
# Generates server/openapi.json from the handlers, and src/types/api.ts from that file.
# With --check, writes nothing and fails when either committed file differs.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

cargo run --quiet --locked --manifest-path server/Cargo.toml -- openapi >"$output_directory/openapi.json"
npx openapi-typescript "$output_directory/openapi.json" --output "$output_directory/api.ts" >/dev/null

for committed_path in server/openapi.json src/types/api.ts; do
  generated_path="$output_directory/$(basename "$committed_path")"
  if [[ "${1:-}" != --check ]]; then
    cp "$generated_path" "$committed_path"
  elif ! diff -u "$committed_path" "$generated_path"; then
    echo "$committed_path is out of date: run 'npm run generate:api'" >&2
    exit 1
  fi
done
