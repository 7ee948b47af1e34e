CREATE TABLE corrections (
  tenant_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  transaction_id BINARY(16) NOT NULL,
  sequence_number INT NOT NULL,
  kind VARCHAR(8) NOT NULL,
  field_values MEDIUMTEXT NULL,
  reason TEXT NOT NULL,
  user_id BINARY(16) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (tenant_id, transaction_id, sequence_number),
  UNIQUE KEY corrections_by_id (tenant_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
