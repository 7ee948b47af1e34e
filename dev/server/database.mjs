import mysql from 'mysql2/promise';

export const DEFAULT_DATABASE_DSN = 'root@tcp(127.0.0.1:3306)/lodeline_dev';

const DSN_PATTERN =
  /^(?<user>[^:@]*)(?::(?<password>.*))?@(?<protocol>tcp|unix)\((?<address>[^)]+)\)\/(?<name>[^?]*)/;

const parseDsn = (dsn) => {
  const match = DSN_PATTERN.exec(dsn);
  if (!match) throw new Error(`DATABASE_DSN must look like ${DEFAULT_DATABASE_DSN}.`);
  return match.groups;
};

const connect = async (dsn) => {
  const { user, password, protocol, address } = parseDsn(dsn);
  const [, host, port = 3306] = /^\[?(.*?)\]?(?::(\d+))?$/.exec(address);
  const endpoint = protocol === 'unix' ? { socketPath: address } : { host, port: Number(port) };
  try {
    return await mysql.createConnection({ ...endpoint, user, password });
  } catch (error) {
    throw new Error(
      `Cannot sign in to a database at ${address} (${error.code}): start MySQL or MariaDB there, or set DATABASE_DSN.`,
      { cause: error },
    );
  }
};

/**
 * Runs one statement in which the first `??` is the name of the DSN's database.
 * @param {string} dsn
 * @param {string} statement
 * @returns {Promise<object[]>}
 */
export const queryDatabase = async (dsn, statement) => {
  const { name } = parseDsn(dsn);
  if (!name) throw new Error(`DATABASE_DSN must name a database, as in ${DEFAULT_DATABASE_DSN}.`);
  const connection = await connect(dsn);
  try {
    const [rows] = await connection.query(statement, [name]);
    return rows;
  } catch (error) {
    throw new Error(`The database of DATABASE_DSN refused a statement: ${error.message}.`, {
      cause: error,
    });
  } finally {
    await connection.end();
  }
};

/**
 * Creates the DSN's database unless it exists.
 * @param {string} dsn
 */
export const createDatabase = (dsn) =>
  queryDatabase(dsn, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');

/**
 * Returns a DSN for another database of the same server.
 * @param {string} dsn
 * @param {string} name
 */
export const replaceDatabaseName = (dsn, name) => dsn.replace(/\)\/[^?/]*(?=\?|$)/, `)/${name}`);
