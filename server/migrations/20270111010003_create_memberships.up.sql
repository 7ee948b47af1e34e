CREATE TABLE memberships (
  tenant_id BINARY(16) NOT NULL,
  user_id BINARY(16) NOT NULL,
  project_id BINARY(16) NOT NULL,
  has_all_locations BOOLEAN NOT NULL,
  location_ids JSON NOT NULL,
  PRIMARY KEY (tenant_id, user_id, project_id),
  KEY memberships_project (tenant_id, project_id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
