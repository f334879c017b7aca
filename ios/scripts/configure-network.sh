#!/bin/sh
# Debug builds may reach Metro and the dev server over HTTP. Release builds require HTTPS.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the dev server.' "$info_plist"
  exit 0
fi

case "$API_URL" in
  https://*) ;;
  *)
    echo "error: A release build requires an https API_URL in .env, got '$API_URL'." >&2
    exit 1
    ;;
esac
