CREATE TABLE anomaly_rollups (
  tenant_id BINARY(16) NOT NULL,
  project_id BINARY(16) NOT NULL,
  local_date DATE NOT NULL,
  location_id BINARY(16) NOT NULL,
  -- The nil UUID stands for an absent location or rule, because a key admits no NULL.
  origin_location_id BINARY(16) NOT NULL,
  destination_location_id BINARY(16) NOT NULL,
  rule_id BINARY(16) NOT NULL,
  kind VARCHAR(32) NOT NULL,
  anomaly_count INT NOT NULL,
  PRIMARY KEY (
      tenant_id, project_id, local_date, location_id,
      origin_location_id, destination_location_id, rule_id, kind
  )
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
