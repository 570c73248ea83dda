package: apigen
output: internal/httpapi/apigen/apigen.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - package: wardline/server/internal/api
    alias: .
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
