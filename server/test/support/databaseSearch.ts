/** Names the tables in which any column of any row contains `text`. */
export function listTablesContaining({db}, text) {
  const readRows = query => db.$client.prepare(query).all();
  return readRows("select name from sqlite_schema where type = 'table'")
    .map(table => table.name)
    .filter(name =>
      JSON.stringify(readRows(`select * from "${name}"`)).includes(text),
    );
}
