CREATE TABLE anomaly_events (
  tenant_id BINARY(16) NOT NULL,
  anomaly_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  action VARCHAR(16) NOT NULL,
  comment TEXT NULL,
  user_id BINARY(16) NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (tenant_id, anomaly_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
