// The release, and the licences of the work that it is built on.

import { useEffect, useState } from 'react'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { PRODUCT } from '../../data/product'
import { useStyles } from '../../styles/useStyles'
import { Action } from '../../ui/Action'
import { AppIcon } from '../../ui/AppIcon'
import { Modal } from '../../ui/Modal'
import { Row, RowHeading } from '../../ui/Row'
import { Screen } from '../../ui/Screen'

export function AboutScreen () {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [notices, setNotices] = useState([])
  const [opened, setOpened] = useState()
  const close = () => setOpened(undefined)

  useEffect(() => { import('../../data/notices.generated.json').then(module => setNotices(module.default)) }, [])

  const header = (
    <>
      <View style={styles.header}>
        <AppIcon />
        <Text role='heading' variant='headlineSmall'>{PRODUCT.name}</Text>
        <Text variant='bodyMedium'>{t('settings.version', PRODUCT)}</Text>
        <Text variant='bodyLarge' style={styles.centred}>{t('settings.privacy')}</Text>
        <Text variant='bodyMedium' style={styles.centred}>{t('settings.credits')}</Text>
      </View>
      <RowHeading>{t('settings.licences')}</RowHeading>
    </>
  )

  return (
    <Screen title={t('settings.about')} scrolls={false}>
      <FlashList
        data={notices}
        ListHeaderComponent={header}
        renderItem={({ item }) => <Row title={item.name} value={item.licence} onPress={item.text ? () => setOpened(item) : undefined} />}
      />
      {opened && (
        <Modal title={opened.name} actions={<Action label={t('common.close')} onPress={close} />} onDismiss={close}>
          <Text selectable variant='bodySmall'>{opened.text}</Text>
        </Modal>
      )}
    </Screen>
  )
}

const stylesFor = ({ space }) => ({
  header: { alignItems: 'center', gap: space(1), padding: space(2) },
  centred: { textAlign: 'center' }
})
