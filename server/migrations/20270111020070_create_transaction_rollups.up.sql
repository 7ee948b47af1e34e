CREATE TABLE transaction_rollups (
  tenant_id BINARY(16) NOT NULL,
  project_id BINARY(16) NOT NULL,
  local_date DATE NOT NULL,
  location_id BINARY(16) NOT NULL,
  tx_type_id BINARY(16) NOT NULL,
  quantity_unit VARCHAR(2) NOT NULL,
  transaction_count INT NOT NULL,
  quantity DECIMAL(30, 6) NOT NULL,
  PRIMARY KEY (tenant_id, project_id, local_date, location_id, tx_type_id, quantity_unit)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
