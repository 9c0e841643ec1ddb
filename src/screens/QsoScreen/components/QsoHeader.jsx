// Who was worked, where they are, and how the contact stands.

import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from 'react-native-paper'

import { useStyles } from '../../../styles/useStyles'
import { gridCentre, isGrid } from '../../../tools/grids'
import { bearing, distanceKm } from '../../../tools/paths'
import { Action, ActionRow } from '../../../ui/Action'
import { Note } from '../../../ui/Note'
import { QsoBadges } from '../../components/QsoBadges'
import { useCountry } from '../../components/useCountry'

export function QsoHeader ({ qso }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { navigate } = useNavigation()
  const country = useCountry(qso.call)
  const whereabouts = [country && `${country.flag} ${country.name}`, pathInWords(qso, t)].filter(Boolean).join(' · ')

  return (
    <View style={styles.header}>
      <Text selectable role='heading' variant='headlineLarge' style={styles.call}>{qso.call}</Text>
      {Boolean(whereabouts) && <Text variant='bodyLarge'>{whereabouts}</Text>}
      <ActionRow><QsoBadges qso={qso} /></ActionRow>
      {Boolean(qso.deletedAt) && <Note tone='caution' icon='trash-can-outline'>{t('log.detail.inTrash')}</Note>}
      {Boolean(qso.heldReason) && !qso.deletedAt && (
        <>
          <Note tone='caution'>{t('log.detail.held')}</Note>
          <ActionRow><Action mode='outlined' label={t('log.detail.review')} onPress={() => navigate('Review')} /></ActionRow>
        </>
      )}
    </View>
  )
}

function pathInWords ({ myGrid, gridsquare }, t) {
  if (!isGrid(myGrid) || !isGrid(gridsquare)) return undefined
  const ends = [gridCentre(myGrid), gridCentre(gridsquare)]
  const km = Math.round(distanceKm(...ends))
  return km > 0 && t('log.detail.path', { km, degrees: Math.round(bearing(...ends)) % 360 })
}

const stylesFor = ({ colors, space, typefaces }) => ({
  header: { gap: space(0.75), padding: space(2), backgroundColor: colors.elevation.level1 },
  call: { fontFamily: typefaces.monoStrong, color: colors.primary }
})
