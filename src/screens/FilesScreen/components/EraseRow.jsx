// Erases the log, after offering a backup.

import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native-paper'

import { useStation } from '../../../store/hooks'
import { usePrompts } from '../../../ui/Prompts'
import { Row } from '../../../ui/Row'
import { useTask } from '../../../ui/useTask'

export function EraseRow ({ onBackUp }) {
  const { t } = useTranslation()
  const { files, logbook } = useStation()
  const { ask, notify } = usePrompts()

  const [erase, erasing] = useTask(async () => {
    await files.eraseLog()
    notify(t('files.erase.done'))
  })
  const [askFirst] = useTask(async () => {
    const act = await ask({
      title: t('files.erase.title'),
      text: t('files.erase.text', { contacts: t('common.contacts', { count: await logbook.count({}) }) }),
      choices: [{ value: onBackUp, label: t('files.erase.backUpFirst') }, { value: erase, label: t('files.erase.action') }]
    })
    await act?.()
  })

  return (
    <Row
      icon='delete-forever-outline'
      title={t('files.rows.erase.title')}
      value={t('files.rows.erase.detail')}
      trailing={erasing && <ActivityIndicator aria-label={t('common.loading')} />}
      onPress={askFirst}
    />
  )
}
