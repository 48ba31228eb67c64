package: openapi
output: ../internal/httpapi/openapi/openapi.gen.go
generate:
  echo5-server: true
  strict-server: true
  models: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
