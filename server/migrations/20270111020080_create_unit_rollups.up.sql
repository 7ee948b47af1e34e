CREATE TABLE unit_rollups (
  tenant_id BINARY(16) NOT NULL,
  project_id BINARY(16) NOT NULL,
  local_date DATE NOT NULL,
  location_id BINARY(16) NOT NULL,
  status VARCHAR(64) NOT NULL,
  unit_count INT NOT NULL,
  PRIMARY KEY (tenant_id, project_id, local_date, location_id, status)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
