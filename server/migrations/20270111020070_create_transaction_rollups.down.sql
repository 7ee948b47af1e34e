DROP TABLE transaction_rollups;
