CREATE TABLE transaction_photos (
  tenant_id BINARY(16) NOT NULL,
  photo_id BINARY(16) NOT NULL,
  transaction_id BINARY(16) NOT NULL,
  PRIMARY KEY (tenant_id, photo_id, transaction_id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
