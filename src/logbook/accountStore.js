// The service accounts. Their secrets are in the secure store, under `credentialRef`.

// The secret's name follows from the id, so that no restored file can point one account at another's.
/** An account's record of what it has sent and received, before it has done either. */
export const NOTHING_EXCHANGED = {
  cursor: undefined,
  lastUploadAt: undefined,
  lastExport: undefined,
  lastDownloadAt: undefined,
  lastDownloadCount: 0,
  lastDownloadNew: 0,
  remoteDeletes: [],
  deletesAgreed: undefined,
  notice: undefined
}

const accountOfRow = ({ details, ...row }) => ({ ...JSON.parse(details), ...row, credentialRef: credentialRefOf(row.id) })

export const credentialRefOf = accountId => `account.${accountId}`

export async function allAccounts (sql) {
  return (await sql('SELECT * FROM accounts ORDER BY seq')).map(accountOfRow)
}

export async function accountById (sql, id) {
  return (await sql('SELECT * FROM accounts WHERE id = ?', [id])).map(accountOfRow)[0]
}

export async function insertAccount (sql, { id, kind, ...details }) {
  await sql('INSERT INTO accounts (id, kind, details) VALUES (?, ?, ?)', [id, kind, JSON.stringify(details)])
  return accountById(sql, id)
}

/** `changes` may be a function of the account as it stands. An account that was removed meanwhile is left alone. */
export async function changeAccount (sql, accountId, changes) {
  const account = await accountById(sql, accountId)
  if (!account) return undefined
  const changed = { ...account, ...(typeof changes === 'function' ? changes(account) : changes) }
  const { seq, id, kind, ...details } = changed
  await sql('UPDATE accounts SET details = ? WHERE seq = ?', [JSON.stringify(details), seq])
  return changed
}

export async function deleteAccount (sql, { seq }) {
  await sql('DELETE FROM accounts WHERE seq = ?', [seq])
}
