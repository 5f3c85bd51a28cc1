const statements = (idType) => [
  // Which changes a record's version holds, as JSON. Rows from before this have none.
  `alter table records add column clock text`,

  // A random name for each state that a device was shown. A restored database lacks the names of the states that it lost.
  `create table sync_checkpoints (
    account_id ${idType} not null references accounts on delete cascade,
    revision integer not null,
    name text not null,
    primary key (account_id, revision)
  )`,
];

export const SYNC_HISTORY = { postgres: statements('uuid'), sqlite: statements('text') };
