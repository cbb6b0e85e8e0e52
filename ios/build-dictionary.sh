#!/bin/bash
# Xcode build phase: writes the dictionary files that the Resources phase copies.
set -e

source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
PATH="$(dirname "$NODE_BINARY"):$PATH"
cd "$SRCROOT/.."

if [ "$CONFIGURATION" = Release ]; then
  npm run dictionary:build -- --require-downloads
else
  npm run dictionary:build
fi
