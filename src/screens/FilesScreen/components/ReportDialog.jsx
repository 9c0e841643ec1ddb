// What an import or a restore did.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { reportLines } from '../../../i18n/importReport'
import { useStyles } from '../../../styles/useStyles'
import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'
import { Note } from '../../../ui/Note'
import { useUndoImport } from '../useUndoImport'

export function ReportDialog ({ report, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const navigation = useNavigation()
  const [undo, undoing] = useUndoImport(report, onClose)
  const isRestore = report.kind === 'backup'

  function openServices () {
    onClose()
    navigation.navigate('Services')
  }

  const actions = (
    <>
      {!isRestore && !report.undoneAt && report.added + report.revived > 0 && <Action label={t('files.undo.action')} disabled={undoing} onPress={undo} />}
      {report.credentialsNeeded?.length > 0 && <Action label={t('files.report.openServices')} onPress={openServices} />}
      <Action mode='contained' label={t('files.report.done')} onPress={onClose} />
    </>
  )

  return (
    <Modal title={t(isRestore ? 'files.report.restored' : 'files.report.imported')} actions={actions} onDismiss={onClose}>
      <Text variant='titleSmall'>{report.fileName}</Text>
      {reportLines(report).map(({ tone, text, details }) => (
        <View key={text}>
          <Note tone={tone}>{text}</Note>
          {details.length > 0 && <Text variant='bodyMedium' style={styles.details}>{details.join('\n')}</Text>}
        </View>
      ))}
    </Modal>
  )
}

const stylesFor = ({ colors, fonts, space }) => ({
  details: { color: colors.onSurfaceVariant, marginLeft: fonts.bodyMedium.lineHeight + space(1), marginTop: space(0.5) }
})
