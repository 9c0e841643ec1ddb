// One service's files, and how to load them at the other end.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { Action, ActionRow } from '../../../ui/Action'
import { Note } from '../../../ui/Note'
import { Card, CardPart } from '../../components/Card'

import { FileRow } from './FileRow'

const FILES_AT_A_TIME = 20

/** `onShare` and `onAlreadyThere` are false where they do not apply. */
export function TargetFiles ({ service, plan: { files, choice }, onShare, onAlreadyThere }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [shown, setShown] = useState(FILES_AT_A_TIME)
  const { kind, name, type } = service
  const hidden = Math.min(files.length - shown, FILES_AT_A_TIME)

  return (
    <Card name={name}>
      <Text role='heading' variant='titleMedium' style={styles.name}>{name}</Text>
      {files.slice(0, shown).map(file => <FileRow key={file.name} {...file} />)}
      <CardPart>
        {hidden > 0 && <Action label={t('exporting.moreFiles', { count: hidden })} onPress={() => setShown(shown + hidden)} />}
        {files.length === 0 && <Text variant='bodyLarge'>{t(`exporting.nothing.${type === 'live' ? 'due' : choice.scope}`, { name })}</Text>}
        {files.length === 0 && choice.scope === 'all' && service.activations && <Note>{t('exporting.needsReference')}</Note>}
        <Note>{t(type === 'export' ? `services.${kind}.setUp` : 'exporting.liveHowTo')}</Note>
        {files.length > 0 && (onShare || onAlreadyThere) && (
          <ActionRow style={styles.actions}>
            {onShare && <Action icon='share-variant' label={t('exporting.shareFor', { name })} onPress={onShare} />}
            {onAlreadyThere && <Action label={t('exporting.alreadyThere')} onPress={onAlreadyThere} />}
          </ActionRow>
        )}
      </CardPart>
    </Card>
  )
}

const stylesFor = ({ colors, space }) => ({
  name: { marginHorizontal: space(2), marginTop: space(1.5), marginBottom: space(1), color: colors.primary },
  actions: { justifyContent: 'flex-end', marginBottom: -space(1) }
})
