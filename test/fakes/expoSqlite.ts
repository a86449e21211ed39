import Sqlite from "better-sqlite3";

/** The part of expo-sqlite that the device adapter and Drizzle's driver call, over better-sqlite3. */
export function openDatabaseSync() {
  const connection = new Sqlite(":memory:");
  return {
    execSync: (source: string) => connection.exec(source),
    prepareSync(source: string) {
      const statement = connection.prepare(source);
      return {
        executeSync(parameters: unknown[]) {
          if (!statement.reader) return statement.run(parameters);
          const rows = statement.raw(false).all(parameters);
          return { getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
        },
        executeForRawResultSync: (parameters: unknown[]) => ({
          getAllSync: () => statement.raw(true).all(parameters),
        }),
      };
    },
  };
}
