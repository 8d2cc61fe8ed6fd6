#!/bin/sh
# An Xcode build phase. Xcode exports each build setting as an environment variable.
set -e

[ "$CONFIGURATION" = Release ] || exit 0

for setting_name in DINAVARAVU_API_BASE_URL DINAVARAVU_MAPS_API_KEY DEVELOPMENT_TEAM; do
  if [ -z "$(printenv "$setting_name")" ]; then
    echo "error: A release build requires $setting_name in ios/Local.xcconfig. See docs/release.md." >&2
    exit 1
  fi
done

if ! echo "$DINAVARAVU_API_BASE_URL" | grep -Eq '^https://[A-Za-z0-9.-]+(:[0-9]+)?/?$'; then
  echo "error: DINAVARAVU_API_BASE_URL must be an HTTPS origin, written in an xcconfig file as" \
    "https:/\$()/api.example.com, but is '$DINAVARAVU_API_BASE_URL'." >&2
  exit 1
fi
