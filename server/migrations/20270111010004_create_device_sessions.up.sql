CREATE TABLE device_sessions (
  tenant_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  user_id BINARY(16) NOT NULL,
  device_number INT NOT NULL,
  device_name VARCHAR(200) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  last_sync_at DATETIME(3) NOT NULL,
  revoked_at DATETIME(3) NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE KEY device_sessions_number (tenant_id, device_number),
  KEY device_sessions_user (tenant_id, user_id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
