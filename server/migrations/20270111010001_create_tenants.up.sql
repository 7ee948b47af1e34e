CREATE TABLE tenants (
  id BINARY(16) NOT NULL,
  slug VARCHAR(63) NOT NULL,
  name VARCHAR(200) NOT NULL,
  last_device_number INT NOT NULL DEFAULT 0,
  -- Incremented when an account changes or a device is revoked, so that open sockets check again.
  access_version BIGINT NOT NULL DEFAULT 0,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (id),
  UNIQUE KEY tenants_slug (slug),
  KEY tenants_created (created_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
