DROP TABLE unit_rollups;
