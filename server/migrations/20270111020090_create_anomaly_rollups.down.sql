DROP TABLE anomaly_rollups;
