CREATE TABLE browser_tokens (
  tenant_id BINARY(16) NOT NULL,
  secret_hash BINARY(32) NOT NULL,
  purpose VARCHAR(16) NOT NULL,
  user_id BINARY(16) NOT NULL,
  credential_hash BINARY(32) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (tenant_id, secret_hash),
  KEY browser_tokens_user (tenant_id, user_id, purpose)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
