CREATE TABLE rejected_transactions (
  tenant_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  original_id BINARY(16) NULL,
  project_id BINARY(16) NULL,
  unit_id VARCHAR(128) NOT NULL,
  user_id BINARY(16) NOT NULL,
  device_id BINARY(16) NULL,
  payload MEDIUMBLOB NOT NULL,
  code VARCHAR(48) NOT NULL,
  reason TEXT NOT NULL,
  skew_seconds BIGINT NOT NULL,
  received_at DATETIME(3) NOT NULL,
  status VARCHAR(16) NOT NULL,
  reviewed_by BINARY(16) NULL,
  reviewed_at DATETIME(3) NULL,
  PRIMARY KEY (tenant_id, id),
  KEY rejected_transactions_by_status (tenant_id, status, received_at, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
