CREATE TABLE projects (
  tenant_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  name VARCHAR(200) NOT NULL,
  material_kind VARCHAR(200) NOT NULL,
  time_zone VARCHAR(64) NOT NULL,
  is_active BOOLEAN NOT NULL,
  config_version INT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  KEY projects_updated (tenant_id, updated_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
