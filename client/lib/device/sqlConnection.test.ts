import { createSqlConnection } from "./sqlConnection";

const SQL = "DELETE FROM settings WHERE key = ?";

function createConnection() {
  const statement = {
    executeAsync: jest.fn(async () => ({ changes: 1 })),
    finalizeAsync: jest.fn(async () => {}),
  };
  const database = {
    prepareAsync: jest.fn(async () => statement),
    closeAsync: jest.fn(async () => {}),
  };
  return { statement, database, connection: createSqlConnection(database) };
}

test("a repeated statement is prepared once", async () => {
  const { connection, database } = createConnection();

  await connection.run(SQL, ["a"]);
  await connection.run(SQL, ["b"]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(1);
});

test("a statement that failed is prepared again", async () => {
  const { connection, database, statement } = createConnection();
  statement.executeAsync.mockRejectedValueOnce(new Error("disk is full"));
  await expect(connection.run(SQL, ["a"])).rejects.toThrow("disk is full");

  await connection.run(SQL, ["a"]);

  expect(database.prepareAsync).toHaveBeenCalledTimes(2);
});

test("close finalises each prepared statement", async () => {
  const { connection, statement } = createConnection();
  await connection.run(SQL, ["a"]);

  await connection.close();

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
