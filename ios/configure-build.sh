#!/bin/sh
# An Xcode build phase: allows cleartext HTTP to the local network in debug builds, and requires HTTPS in the others.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -q '^API_URL=https://' "$SRCROOT/../config/release.env"; then
  echo 'error: API_URL in config/release.env must start with https://' >&2
  exit 1
fi
