// A file that an export would write. Each of its warnings opens the contacts that it is about.

import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { useStyles } from '../../../styles/useStyles'
import { Action } from '../../../ui/Action'
import { Modal } from '../../../ui/Modal'
import { Note } from '../../../ui/Note'
import { QsoRow } from '../../components/QsoRow'

export function FileRow ({ name, count, warnings }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, iconSize } = useTheme()
  const [opened, setOpened] = useState()

  return (
    <View style={styles.file}>
      <View style={styles.line}>
        <Icon source='file-document-outline' size={iconSize} color={colors.onSurfaceVariant} />
        <View style={styles.words}>
          <Text variant='bodyMedium' style={styles.name}>{name}</Text>
          <Text variant='bodySmall' style={styles.count}>{t('common.contacts', { count })}</Text>
        </View>
      </View>
      {warnings.map(warning => {
        const text = inWords(warning.message)
        return (
          <TouchableRipple key={text} role='button' aria-label={text} onPress={() => setOpened(warning)}>
            <View style={[styles.line, styles.warning]}>
              <Note tone='caution' style={styles.words}>{text}</Note>
              <Icon source='chevron-right' size={iconSize} color={colors.onSurfaceVariant} />
            </View>
          </TouchableRipple>
        )
      })}
      {opened && <AffectedContacts {...opened} onClose={() => setOpened(undefined)} />}
    </View>
  )
}

function AffectedContacts ({ message, count, examples, onClose }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { navigate } = useNavigation()

  function correct ({ id }) {
    onClose()
    navigate('QsoForm', { id, thenBack: true })
  }

  return (
    <Modal title={t('common.contacts', { count })} onDismiss={onClose} actions={<Action label={t('common.close')} onPress={onClose} />}>
      <Note tone='caution'>{inWords(message)}</Note>
      <Text variant='bodyMedium'>{t(examples.length < count ? 'exporting.affectedFirst' : 'exporting.affected', { shown: examples.length, count })}</Text>
      <View style={styles.flush}>{examples.map(qso => <QsoRow key={qso.id} withDay qso={qso} onPress={correct} />)}</View>
    </Modal>
  )
}

const stylesFor = ({ colors, space, touchSize, typefaces }) => ({
  file: { marginBottom: space(1.5) },
  line: { flexDirection: 'row', alignItems: 'center', gap: space(1), paddingHorizontal: space(2) },
  words: { flex: 1 },
  name: { fontFamily: typefaces.monoStrong },
  count: { color: colors.onSurfaceVariant },
  warning: { minHeight: touchSize, paddingVertical: space(0.5) },
  flush: { marginHorizontal: -space(2) }
})
