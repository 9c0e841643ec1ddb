// A chart's frame: a scale at the left, rules across, and labels underneath.
// Words are views rather than SVG text, so that they follow the theme and keep their typeface in a shared image.

import { View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import Svg, { Path } from 'react-native-svg'

import { useStyles } from '../../styles/useStyles'

/** `ticks` are evenly spaced labels from the foot up. `children` are drawn in a box `columns` wide and 1 high, with 0 at the top. */
export function Chart ({ label, ticks, columns, children }) {
  const styles = useStyles(stylesFor)
  const { colors } = useTheme()
  const heights = ticks.map((_, index) => 1 - index / (ticks.length - 1))
  return (
    <View accessible role='img' aria-label={label} style={styles.chart}>
      <View style={styles.gutter}>
        {ticks.map((tick, index) => <Figure key={tick} style={[styles.tick, { top: `${heights[index] * 100}%` }]}>{tick}</Figure>)}
      </View>
      <View style={styles.plot}>
        <Svg width='100%' height='100%' viewBox={`0 0 ${columns} 1`} preserveAspectRatio='none'>
          <Path d={heights.map(y => `M0 ${y}H${columns}`).join('')} stroke={colors.outlineVariant} vectorEffect='non-scaling-stroke' />
          {children}
        </Svg>
      </View>
    </View>
  )
}

/** One label for each column, of which every `step`th shows. */
export function ColumnLabels ({ labels, step = 1 }) {
  const styles = useStyles(stylesFor)
  const percent = columns => `${columns / labels.length * 100}%`
  return (
    <View aria-hidden style={styles.labels}>
      {labels.map((text, index) => index % step === 0 && (
        <Figure key={index} style={[styles.columnLabel, { left: percent(index + 0.5 - step), width: percent(2 * step) }]}>{text}</Figure>
      ))}
    </View>
  )
}

/** A row under or in place of a plot, named in the same gutter. */
export function ChartRow ({ name, label, children }) {
  const styles = useStyles(stylesFor)
  return (
    <View accessible role='img' aria-label={label} style={styles.row}>
      <View style={styles.gutter}><Figure style={styles.rowName}>{name}</Figure></View>
      <View style={styles.cells}>{children}</View>
    </View>
  )
}

/** Small print that grows only as far as a chart has room. */
export function Figure ({ style, children }) {
  const styles = useStyles(stylesFor)
  return <Text allowFontScaling={false} numberOfLines={1} style={[styles.figure, style]}>{children}</Text>
}

const stylesFor = ({ colors, space, typefaces, fontScale }) => {
  const fontSize = 11 * Math.min(fontScale, 1.2)
  const [lineHeight, gutter] = [fontSize * 1.4, fontSize * 3.4]
  return {
    figure: { fontFamily: typefaces.text, fontSize, lineHeight, color: colors.onSurfaceVariant },
    chart: { flexDirection: 'row', height: space(20), marginTop: lineHeight / 2 },
    gutter: { width: gutter, justifyContent: 'center' },
    tick: { position: 'absolute', right: fontSize / 2, marginTop: -lineHeight / 2 },
    plot: { flex: 1 },
    labels: { height: lineHeight, marginLeft: gutter, marginVertical: space(0.5) },
    columnLabel: { position: 'absolute', textAlign: 'center' },
    row: { flexDirection: 'row', marginBottom: 2 },
    rowName: { textAlign: 'right', marginRight: fontSize / 2 },
    cells: { flex: 1, flexDirection: 'row', gap: 1 }
  }
}
