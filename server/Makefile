.PHONY: bench build generate lint test

build:
	CGO_ENABLED=0 go build -trimpath -o bin/lodeline ./cmd/lodeline

# Writes the Go wire types and the app's declarations from api/openapi.yaml.
generate:
	go generate ./api
	cd .. && npx --no-install openapi-typescript server/api/openapi.yaml --output src/api/schema.d.ts

# Flags go in ARGS, as in: make bench ARGS='-size 100000 -run ingest'
bench: build
	go run ./cmd/bench $(ARGS)

lint:
	golangci-lint run ./...

# Needs the database server that DATABASE_DSN names.
test:
	go test -race ./...
