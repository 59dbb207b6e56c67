#!/bin/bash
# The "Configure app" build phase.
set -euo pipefail
cd "$SRCROOT/.."

build_type=release
if [ "$CONFIGURATION" = Debug ]; then
  build_type=debug
  # Metro and the emulators use cleartext HTTP, which a release build refuses.
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi

"$NODE_BINARY" --import tsx scripts/printBuildSettings.ts ios "$build_type" \
  >"$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/BuildSettings.json"
