// A long list a page at a time, so that a screen never holds more than one.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../styles/useStyles'
import { Action, ActionRow } from '../../ui/Action'

export const PAGE_SIZE = 25

/** `paging` asks for one row too many, which tells whether another page follows. */
export function usePages () {
  const [starts, setStarts] = useState([])
  return {
    paging: { after: starts.at(-1), limit: PAGE_SIZE + 1 },
    back: starts.length > 0 && (() => setStarts(starts.slice(0, -1))),
    onward: after => setStarts([...starts, after])
  }
}

/** `placeOf (row)` is what the next page starts after. */
export function Pager ({ pages: { back, onward }, rows, placeOf }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const hasMore = rows.length > PAGE_SIZE
  return (back || hasMore) && (
    <ActionRow style={styles.pager}>
      <Action icon='chevron-left' label={t('serviceCards.contacts.previous')} disabled={!back} onPress={() => back()} />
      <Action icon='chevron-right' label={t('serviceCards.contacts.next')} disabled={!hasMore} onPress={() => onward(placeOf(rows[PAGE_SIZE - 1]))} />
    </ActionRow>
  )
}

const stylesFor = ({ space }) => ({
  pager: { justifyContent: 'space-between', padding: space(1) }
})
