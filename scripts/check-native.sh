#!/usr/bin/env bash
# Checks the Android and iOS release builds as far as is possible without a platform SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly output_directory=build/native
readonly max_bytecode_bytes=4000000

case "$(uname -s)" in
  Darwin) hermesc_binary=osx-bin/hermesc ;;
  Linux) hermesc_binary=linux64-bin/hermesc ;;
  *) hermesc_binary=win64-bin/hermesc.exe ;;
esac

fail() {
  echo "check-native: $1" >&2
  exit 1
}

check_autolinking() {
  local platform=$1 package_names
  package_names=$(npx expo-modules-autolinking resolve --platform "${platform/ios/apple}" --json)
  for package_name in expo-image-manipulator expo-print; do
    grep -qF "\"$package_name\"" <<< "$package_names" ||
      fail "$package_name is not linked on $platform."
  done
  # React Native links the expo package only if the native project calls Expo's autolinking.
  npx react-native config --platform "$platform" |
    node -e 'process.exitCode = JSON.parse(fs.readFileSync(0)).dependencies.expo?.platforms[process.argv[1]] ? 0 : 1' "$platform" ||
    fail "expo is not linked on $platform."
}

check_codegen() {
  local platform=$1 codegen_directory="$output_directory/$1/codegen"
  npx react-native codegen --platform "$platform" --outputPath "$codegen_directory" > "$codegen_directory.log"
  if grep -rqF --include=RCTModuleProviders.mm RNDatePickerManager "$codegen_directory"; then
    fail "codegen names RNDatePickerManager, which crashes iOS at launch. Run npx patch-package."
  fi
}

check_bundle() {
  local platform=$1 bundle="$output_directory/$1/index.js" development_sources bytecode_bytes
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --assets-dest "$output_directory/$platform/assets" \
    --sourcemap-output "$bundle.map" > "$bundle.log"

  development_sources=$(node -p 'JSON.parse(fs.readFileSync(0)).sources
    .map((source) => path.relative(".", source))
    .filter((source) => ["dev", "test"].includes(source.split(path.sep)[0]))
    .join(", ")' < "$bundle.map")
  [[ -z $development_sources ]] || fail "the $platform bundle contains $development_sources."

  # With a source map, as in a release build, hermesc leaves debug information out of the bytecode.
  "node_modules/hermes-compiler/hermesc/$hermesc_binary" -O -w -emit-binary -output-source-map \
    -out "$bundle.hbc" "$bundle"
  bytecode_bytes=$(($(wc -c < "$bundle.hbc")))
  ((bytecode_bytes <= max_bytecode_bytes)) ||
    fail "the $platform bytecode has $bytecode_bytes bytes; the limit is $max_bytecode_bytes."
  echo "$platform: $bytecode_bytes bytes of Hermes bytecode"
}

rm -rf "$output_directory"
for platform in android ios; do
  mkdir -p "$output_directory/$platform"
  check_autolinking "$platform"
  check_codegen "$platform"
  check_bundle "$platform"
done
