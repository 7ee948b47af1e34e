package: api
output: api.gen.go
generate:
  models: true
  std-http-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  include-tags:
    - health
    - accounts
    - photos
    - units
    - anomalies
    - dashboard
    - corrections
    - origins
    - transactions
    - events
    - exports
