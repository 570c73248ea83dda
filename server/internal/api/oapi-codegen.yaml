package: api
output: internal/api/api.gen.go
generate:
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # WebSocket messages are schemas that no operation references.
  skip-prune: true
