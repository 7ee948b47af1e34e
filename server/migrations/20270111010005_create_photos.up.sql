CREATE TABLE photos (
  tenant_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  user_id BINARY(16) NOT NULL,
  transaction_id BINARY(16) NOT NULL,
  sha256 BINARY(32) NOT NULL,
  content_type VARCHAR(32) NOT NULL,
  byte_count INT NOT NULL,
  width INT NOT NULL,
  height INT NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (tenant_id, id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
