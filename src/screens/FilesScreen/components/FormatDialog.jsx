// Chooses the format of an export or a backup.

import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/useStyles'
import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'
import { Note } from '../../../ui/Note'
import { Row } from '../../../ui/Row'

const ICONS = { adif: 'radio-tower', csv: 'table', json: 'code-json' }

export function FormatDialog ({ job, count, formats, onChoose, onCancel }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const words = (name, values) => t(`files.formats.${job}.${name}`, values)
  return (
    <Modal title={words('title', { count })} actions={<Action label={t('common.cancel')} onPress={onCancel} />} onDismiss={onCancel}>
      <View style={styles.rows}>
        {formats.map(format => (
          <Row key={format} icon={ICONS[format]} title={words(`${format}.title`)} value={words(`${format}.detail`)} onPress={() => onChoose(format)} />
        ))}
      </View>
      <Note>{words('note')}</Note>
    </Modal>
  )
}

const stylesFor = ({ space }) => ({
  rows: { marginHorizontal: -space(2) }
})
