#!/usr/bin/env bash
# Fails if `npm run generate` changes a file, that is, if generated code lags server/openapi.yaml.
set -euo pipefail
cd "$(dirname "$0")/.."

hash_files() {
  find lib/api/generated server/internal -type f -exec cksum {} + | sort -k 3
}

checksums_before=$(hash_files)
npm run --silent generate
if ! diff <(echo "$checksums_before") <(hash_files); then
  echo "Generated code was out of date and has been regenerated; commit the files listed above." >&2
  exit 1
fi
