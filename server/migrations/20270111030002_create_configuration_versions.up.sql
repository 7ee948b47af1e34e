CREATE TABLE configuration_versions (
  tenant_id BINARY(16) NOT NULL,
  project_id BINARY(16) NOT NULL,
  version INT NOT NULL,
  document MEDIUMTEXT NOT NULL,
  published_by BINARY(16) NULL,
  published_at DATETIME(3) NOT NULL,
  PRIMARY KEY (tenant_id, project_id, version)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
