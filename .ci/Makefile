# The steps of .ci/run, which sets NODE_24_PREFIX.

INSTALL_STEPS := install-system install-node-24 install-app install-backend install-interop
# make starts steps in this order, so the unit tests overlap the export, not the browser tests.
CHECK_STEPS := export-release test lint typecheck knip format prebuild production-backend \
	test-e2e test-interop

.PHONY: install check generate-api $(INSTALL_STEPS) $(CHECK_STEPS)

# node-gyp runs its own make.
unexport MAKEFLAGS

export CI := true
export DEBIAN_FRONTEND := noninteractive
export EXPO_NO_TELEMETRY := 1
export EXPO_OFFLINE := 1
export EXPO_UNSTABLE_HEADLESS := 1

WITH_NODE_24 := PATH="$(NODE_24_PREFIX)/bin:$$PATH"

install: $(INSTALL_STEPS)

# sqlite3 and better-sqlite3 compile several times faster without optimization.
install: export CFLAGS := -O0
install: export CXXFLAGS := -O0

install-system:
	apt-get update -qq
	apt-get install -qq --no-install-recommends chromium postgresql redis-server \
		fonts-noto-core fonts-noto-cjk fonts-noto-color-emoji

install-node-24:
	micromamba create --yes --quiet --prefix "$(NODE_24_PREFIX)" --channel conda-forge nodejs=24

install-app:
	npm ci

install-backend:
	npm ci --prefix backend

install-interop: install-node-24
	$(WITH_NODE_24) npm_config_nodedir="$(NODE_24_PREFIX)" \
		CPLUS_INCLUDE_PATH="$(NODE_24_PREFIX)/include" npm ci --prefix backend/interop

check: $(CHECK_STEPS)

# The other checks read the files that this step rewrites.
$(CHECK_STEPS): generate-api

generate-api:
	npm run generate:api
	@if git status --porcelain backend/openapi.json src/api/generated | grep .; then \
		echo 'These files are stale. Commit the output of npm run generate:api.'; exit 1; \
	fi

test lint typecheck knip:
	npm run $@

format:
	npm run format:check

prebuild:
	node .ci/check-prebuild.mjs

production-backend:
	.ci/check-production-backend

# The Hermes compiler has no build for Linux on Arm.
BYTECODE_FLAG := $(if $(filter aarch64,$(shell uname -m)),--no-bytecode)

export-release:
	EXPO_PUBLIC_API_URL=https://dogear.example npx expo export --platform ios --platform android \
		--source-maps $(BYTECODE_FLAG) --output-dir dist/release
	node .ci/check-release-bundles.mjs dist/release

# Expo commands share NativeWind's cache, so the steps that run one form a chain.
test-e2e: export-release
	npm run test:e2e

test-interop: test-e2e
	npm run typecheck --prefix backend/interop
	$(WITH_NODE_24) .ci/with-services npm run test:interop
