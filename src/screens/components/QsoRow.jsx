// A contact as a ruled line of a paper log.

import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { useStyles } from '../../styles/useStyles'
import { confirmationsOf } from '../../tools/confirmations'
import { modeLabel } from '../../tools/modes'
import { PROGRAMS, referencesOf } from '../../tools/references'
import { megahertz, utcClock, utcDay } from '../../ui/formats'

import { QsoBadges } from './QsoBadges'
import { useCountry } from './useCountry'

const PROGRAM_ICONS = { POTA: 'pine-tree', SOTA: 'image-filter-hdr', WWFF: 'flower' }

const joined = (parts, separator) => parts.filter(Boolean).join(separator)

/** The handlers are given the contact. `withDay` is for lists without day headings. While `selected` is a boolean, the row is a checkbox. */
export const QsoRow = memo(function QsoRow ({ qso, withDay = false, selected, onPress, onLongPress }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { colors, iconSize } = useTheme()
  const selecting = selected !== undefined
  const content = (
    <View style={[styles.row, selected && styles.selected]}>
      {selecting && <Icon source={selected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={iconSize} color={colors.primary} />}
      <Lines qso={qso} withDay={withDay} />
    </View>
  )
  if (!onPress) return content

  return (
    <TouchableRipple
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={spokenName(qso, t)}
      onPress={() => onPress(qso)}
      onLongPress={onLongPress && (() => onLongPress(qso))}
    >
      {content}
    </TouchableRipple>
  )
})

function Lines ({ qso, withDay }) {
  const styles = useStyles(stylesFor)
  const { colors, fonts } = useTheme()
  const country = useCountry(qso.call)
  const reports = joined([qso.rstSent, qso.rstRcvd], '/')
  const programs = PROGRAMS.filter(program => referencesOf(qso, program, 'theirs').length > 0)
  const place = programs.length > 0 ? referencesOf(qso, programs[0], 'theirs')[0] : qso.gridsquare

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        <Text variant='bodyMedium' style={styles.figures}>{utcClock(qso.qsoDateTimeUtc)}</Text>
        <Text variant='titleMedium' style={styles.call}>{qso.call}</Text>
        <Text variant='bodyMedium'>{country?.flag}</Text>
        <Text variant='bodyMedium' numberOfLines={1} style={styles.name}>{qso.name}</Text>
        <Text variant='labelLarge'>{qso.band}</Text>
        <Text variant='labelLarge' style={styles.mode}>{modeLabel(qso)}</Text>
      </View>
      <View style={[styles.line, !withDay && styles.secondLine]}>
        <Text variant='bodySmall' style={styles.figures}>
          {joined([withDay && utcDay(qso.qsoDateTimeUtc), qso.freqMHz && megahertz(qso.freqMHz), reports], '  ')}
        </Text>
        <View style={styles.place}>
          {programs.map(program => <Icon key={program} source={PROGRAM_ICONS[program]} size={fonts.bodyMedium.fontSize} color={colors.tertiary} />)}
          <Text variant='bodySmall' style={styles.figures}>{place}</Text>
        </View>
        <QsoBadges qso={qso} />
      </View>
    </View>
  )
}

function spokenName (qso, t) {
  return joined([
    qso.call,
    qso.band,
    modeLabel(qso),
    t('log.atTime', { time: utcClock(qso.qsoDateTimeUtc) }),
    qso.name,
    qso.heldReason && t('log.heldSpoken'),
    ...confirmationsOf(qso).map(channel => t('log.confirmedBy', { channel: t(`log.channels.${channel}`) }))
  ], ', ')
}

const stylesFor = ({ colors, space, touchSize, typefaces, fonts, fontScale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(1.5),
    minHeight: touchSize,
    paddingHorizontal: space(2),
    paddingVertical: space(0.625),
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outlineVariant
  },
  selected: { backgroundColor: colors.secondaryContainer },
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space(1) },
  // In line with the callsign, past the time's five figures, while there is room for a margin.
  secondLine: { paddingLeft: fontScale <= 1.1 ? fonts.bodyMedium.fontSize * 3 + space(1) : 0 },
  figures: { flexShrink: 1, fontFamily: typefaces.mono, color: colors.onSurfaceVariant },
  call: { flexShrink: 1, fontFamily: typefaces.monoStrong, color: colors.primary },
  name: { flex: 1, minWidth: fonts.bodyMedium.fontSize * 2.5 },
  mode: { minWidth: fonts.labelLarge.fontSize * 2.5, color: colors.onSurfaceVariant },
  place: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space(0.25) }
})
