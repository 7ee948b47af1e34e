DROP TABLE anomaly_events;
