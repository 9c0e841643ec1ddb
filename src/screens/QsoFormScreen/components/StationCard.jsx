// Who is being worked: photo or flag, name, country, beam heading, and what the log says of them.

import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'
import { Icon, Text, useTheme } from 'react-native-paper'

import { inWords } from '../../../i18n'
import { useNoveltyQuery } from '../../../store/entry'
import { usePhotoQuery } from '../../../store/lookup'
import { useStyles } from '../../../styles/useStyles'
import { gridCentre, isGrid } from '../../../tools/grids'
import { modeLabel } from '../../../tools/modes'
import { bearing, distanceKm } from '../../../tools/paths'
import { shortDay } from '../../../ui/formats'
import { useCountry } from '../../components/useCountry'
import { useForm } from '../formContext'

import { Panel } from './Panel'

const joined = (parts, separator) => parts.filter(Boolean).join(separator)
const placeOf = (grid = '') => isGrid(grid.trim()) ? gridCentre(grid.trim()) : undefined

/** `known` and `remark` come from useLookup. */
export function StationCard ({ call, known, remark, hintsNovelty }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { text, fields } = useForm()
  const country = useCountry(call)
  const { currentData: novelty } = useNoveltyQuery({ call, band: fields.band }, { skip: !hintsNovelty || !country })

  const [here, there] = [placeOf(text.myGrid), placeOf(text.gridsquare)]
  const target = there ?? country
  const path = here && target && t(there ? 'entry.station.path' : 'entry.station.roughPath', {
    km: Math.round(distanceKm(here, target)),
    degrees: Math.round(bearing(here, target)) % 360
  })

  return (
    <Panel style={styles.card}>
      <Portrait call={call} photoUrl={known?.photoUrl} flag={country?.flag} />
      <View style={styles.words}>
        <View style={styles.headline}>
          <Text variant='titleMedium' style={styles.name}>{known?.name ?? country?.name ?? call}</Text>
          {Boolean(novelty) && country && <Text variant='labelMedium' style={styles.novelty}>{t(`entry.station.new.${novelty}`)}</Text>}
        </View>
        <Text variant='bodyMedium' style={styles.quiet}>{joined([known?.name && (country?.name ?? known.country), path], ' · ')}</Text>
        {known?.worked && <WorkedBefore {...known.worked} />}
        {remark && <Text variant='bodySmall' style={styles.quiet}>{inWords(remark)}</Text>}
      </View>
    </Panel>
  )
}

function Portrait ({ call, photoUrl, flag }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, space } = useTheme()
  const { currentData: uri } = usePhotoQuery(photoUrl, { skip: !photoUrl })
  if (photoUrl && uri) return <Image accessible role='img' aria-label={t('entry.station.photo', { call })} source={{ uri }} resizeMethod='resize' style={styles.portrait} />
  return (
    <View aria-hidden style={styles.portrait}>
      {flag ? <Text allowFontScaling={false} style={styles.flag}>{flag}</Text> : <Icon source='account-outline' size={space(4)} color={colors.outline} />}
    </View>
  )
}

function WorkedBefore ({ count, last }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const when = joined([shortDay(last.qsoDateTimeUtc), last.band, modeLabel(last)], ' ')
  return <Text variant='labelLarge' style={styles.worked}>{t('entry.station.worked', { count, last: when })}</Text>
}

const stylesFor = ({ colors, space }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center', gap: space(1.5) },
  portrait: { width: space(8), height: space(8), alignItems: 'center', justifyContent: 'center', borderRadius: space(1), backgroundColor: colors.surfaceVariant },
  flag: { fontSize: space(4.5) },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: space(20) },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space(1) },
  name: { flexShrink: 1 },
  novelty: { overflow: 'hidden', paddingHorizontal: space(0.75), paddingVertical: space(0.25), borderRadius: space(0.5), color: colors.onAccent, backgroundColor: colors.accent },
  quiet: { color: colors.onSurfaceVariant },
  worked: { color: colors.good }
})
