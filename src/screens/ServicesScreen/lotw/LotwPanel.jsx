// What LoTW adds to its card: the certificates, what can be signed now, and why the rest waits.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useCertificatesQuery } from '../../../store/lotw'
import { useStyles } from '../../../styles/useStyles'
import { Action, ActionRow } from '../../../ui/Action'
import { Note } from '../../../ui/Note'

import { CertificateRow } from './CertificateRow'
import { useCertificateImport } from './useCertificateImport'
import { WaitingReasons } from './WaitingReasons'

/** There is no `account` until the first certificate is imported. */
export function LotwPanel ({ account }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { data: held = [], isSuccess } = useCertificatesQuery(account?.id)
  const { start, busy, dialog } = useCertificateImport(account?.id)
  const needsOne = isSuccess && !held.some(({ hasKey, daysLeft }) => hasKey && daysLeft >= 0)

  return (
    <>
      {account?.counts.due > 0 && <Note icon='draw-pen'>{t('lotw.signable', { count: account.counts.due })}</Note>}
      {isSuccess && held.length === 0 && <Note icon='certificate-outline'>{t('lotw.intro')}</Note>}
      {account && (
        <View style={styles.rows}>
          <WaitingReasons accountId={account.id} />
          {held.map(entry => <CertificateRow key={entry.certificate.secureRef} accountId={account.id} {...entry} />)}
        </View>
      )}
      <ActionRow>
        <Action mode={needsOne ? 'contained' : 'text'} icon='file-key-outline' label={t('lotw.import')} loading={busy} onPress={start} />
      </ActionRow>
      {dialog}
    </>
  )
}

const stylesFor = ({ space }) => ({
  rows: { marginHorizontal: -space(2) }
})
