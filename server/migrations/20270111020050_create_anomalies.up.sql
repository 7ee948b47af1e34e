CREATE TABLE anomalies (
  tenant_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  project_id BINARY(16) NOT NULL,
  transaction_id BINARY(16) NOT NULL,
  unit_id VARCHAR(128) NOT NULL,
  chain_unit_id VARCHAR(128) NOT NULL,
  tx_type_id BINARY(16) NOT NULL,
  location_id BINARY(16) NOT NULL,
  origin_location_id BINARY(16) NULL,
  destination_location_id BINARY(16) NULL,
  rule_id BINARY(16) NULL,
  kind VARCHAR(32) NOT NULL,
  severity VARCHAR(16) NOT NULL,
  message TEXT NOT NULL,
  measurement TEXT NOT NULL,
  override_reason TEXT NOT NULL,
  group_key BINARY(16) NOT NULL,
  occurred_at DATETIME(3) NOT NULL,
  opened_at DATETIME(3) NOT NULL,
  waiting_until DATETIME(3) NULL,
  is_cleared BOOLEAN NOT NULL,
  -- status, comment and updated_by belong to reviewers; replay never writes them.
  status VARCHAR(16) NOT NULL DEFAULT 'open',
  comment TEXT NULL,
  updated_by BINARY(16) NULL,
  effective_status VARCHAR(16) AS (IF(is_cleared, 'resolved', status)) STORED,
  notified_at DATETIME(3) NULL,
  updated_at DATETIME(3) NOT NULL DEFAULT CURRENT_TIMESTAMP(3) ON UPDATE CURRENT_TIMESTAMP(3),
  PRIMARY KEY (tenant_id, id),
  KEY anomalies_by_time (tenant_id, project_id, occurred_at, id),
  -- The columns after id let lists and counts filter without reading rows. MySQL does that only
  -- in a forward scan, hence DESC.
  KEY anomalies_by_status (
    tenant_id, project_id, effective_status, occurred_at DESC, id DESC,
    waiting_until, location_id, origin_location_id, destination_location_id
  ),
  KEY anomalies_by_group (
    tenant_id, group_key, occurred_at DESC, id DESC,
    project_id, effective_status, location_id, origin_location_id, destination_location_id
  ),
  KEY anomalies_by_chain (tenant_id, project_id, chain_unit_id),
  KEY anomalies_by_transaction (tenant_id, transaction_id),
  KEY anomalies_by_update (tenant_id, project_id, updated_at),
  KEY anomalies_to_notify (tenant_id, effective_status, notified_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
