CREATE TABLE audit_entries (
  tenant_id BINARY(16) NOT NULL,
  project_id BINARY(16) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  id BINARY(16) NOT NULL,
  user_id BINARY(16) NULL,
  summary TEXT NOT NULL,
  details JSON NOT NULL,
  PRIMARY KEY (tenant_id, project_id, created_at, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
