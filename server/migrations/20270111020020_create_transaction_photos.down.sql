DROP TABLE transaction_photos;
