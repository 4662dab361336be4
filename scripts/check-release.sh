#!/usr/bin/env bash
# Checks what can be checked of a release without Xcode or the Android SDK. Recreates ios/, android/ and dist/.
set -euo pipefail
cd "$(dirname "$0")/.."

# Nothing is signed or run, so any well-formed values will do.
export EXPO_PUBLIC_API_URL=https://127.0.0.1 APPLE_TEAM_ID=0000000000 GOOGLE_MAPS_API_KEY=unused

npx tsx scripts/check-swift.ts

npx expo prebuild --no-install
npx tsx scripts/check-native-projects.ts

# The phone bundles also catch imports that only the web build accepts.
npx expo export --platform ios --platform android --source-maps
npx tsx scripts/check-bundles.ts
