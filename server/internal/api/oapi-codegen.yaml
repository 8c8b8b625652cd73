package: api
output: api.gen.go
generate:
  gin-server: true
  strict-server: true
  models: true
  embedded-spec: true
compatibility:
  # Without the prefix, adding an enum to one feature can rename the constants of another.
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  type-mapping:
    number:
      default:
        type: float64
