CREATE TABLE users (
  tenant_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  username VARCHAR(64) NOT NULL,
  display_name VARCHAR(200) NOT NULL,
  email VARCHAR(254) NOT NULL,
  role VARCHAR(16) NOT NULL,
  password_hash VARCHAR(60) NOT NULL,
  deactivated_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  updated_at DATETIME(3) NOT NULL,
  PRIMARY KEY (tenant_id, id),
  UNIQUE KEY users_username (tenant_id, username)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
