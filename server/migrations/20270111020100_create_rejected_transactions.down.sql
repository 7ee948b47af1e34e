DROP TABLE rejected_transactions;
