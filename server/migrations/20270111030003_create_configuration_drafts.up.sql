CREATE TABLE configuration_drafts (
  tenant_id BINARY(16) NOT NULL,
  project_id BINARY(16) NOT NULL,
  revision BINARY(16) NOT NULL,
  base_version INT NOT NULL,
  change_count INT NOT NULL,
  document MEDIUMTEXT NOT NULL,
  PRIMARY KEY (tenant_id, project_id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
