// How many of the contacts that an account is about to be sent have no My Grid.

export async function countWithoutMyGrid (sql, accountSeq) {
  const [{ count }] = await sql(
    `SELECT count(*) AS count FROM links JOIN qsos ON qsos.seq = qsoSeq
     WHERE accountSeq = ? AND status <> 'sent' AND status IN ('pending', 'error', 'backlog') AND coalesce(myGrid, '') = ''`,
    [accountSeq]
  )
  return count
}
