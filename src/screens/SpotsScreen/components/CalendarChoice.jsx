// The first visit to Contests: WA7BNM's calendar with its credit and terms, or any other iCalendar address.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, ScrollView } from 'react-native'

import { calendarAddress, WA7BNM } from '../../../extensions/feeds/contests'
import { useStyles } from '../../../styles/useStyles'
import { Action } from '../../../ui/Action'
import { Field } from '../../../ui/Field'
import { Placard } from '../../../ui/Placard'

export function CalendarChoice ({ onChoose }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [{ text, error }, setTyped] = useState({ text: '' })

  function chooseTyped () {
    const address = calendarAddress(text)
    if (address) onChoose(address)
    else setTyped({ text, error: t('explore.contests.badAddress') })
  }

  return (
    <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.page}>
      <Placard icon='trophy-outline' title={t('explore.contests.chooseTitle')} text={t('explore.contests.offer', WA7BNM)}>
        <Action mode='contained' label={t('explore.contests.useOffer')} onPress={() => onChoose(WA7BNM.calendar)} />
        <Action label={t('explore.contests.terms')} onPress={() => Linking.openURL(WA7BNM.terms)} />
      </Placard>
      <Field kind='address' label={t('explore.contests.address')} value={text} error={error} onChange={next => setTyped({ text: next })} onSubmitEditing={chooseTyped} />
      <Action mode='outlined' label={t('explore.contests.useAddress')} onPress={chooseTyped} />
    </ScrollView>
  )
}

const stylesFor = ({ space, readingWidth }) => ({
  page: { width: '100%', maxWidth: readingWidth, alignSelf: 'center', padding: space(2), gap: space(1.5) }
})
