#!/bin/sh
# Turns .env into build settings. Runs during `pod install` and as the scheme's build pre-action.
set -e
cd "$(dirname "$0")/.."
ruby ../node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb .. Environment.xcconfig
