// The picture behind each card theme, in the card's own units.

import { Circle, G, Path } from 'react-native-svg'

const times = (count, draw) => Array.from({ length: count }, (_, index) => draw(index))

function Tower ({ color }) {
  const bracing = times(8, rung => `M${466 - rung * 1.2} ${70 + rung * 18}L${475 + rung * 1.2} ${88 + rung * 18}H${465 - rung * 1.2}`).join('')
  return (
    <G stroke={color} fill='none' strokeLinecap='round'>
      <Path d={`M466 70L456 220M474 70L484 220${bracing}`} strokeWidth={1.4} />
      <Path d='M470 70V48M436 56L506 44M424 40L452 70M457 37L483 62M491 34L515 56' strokeWidth={2.2} />
    </G>
  )
}

function Hills ({ far, near }) {
  return (
    <>
      <Path d='M0 178Q70 148 150 172T320 168T550 160V350H0Z' fill={far} />
      <Path d='M0 196Q120 176 250 192T550 178V350H0Z' fill={near} />
    </>
  )
}

const Sunrise = colors => (
  <>
    {[84, 62, 42].map((radius, ring) => <Circle key={radius} cx={410} cy={166} r={radius} fill={colors.glow} opacity={[0.15, 0.25, 1][ring]} />)}
    <Hills {...colors} />
    <Tower color={colors.near} />
  </>
)

const Night = colors => (
  <>
    {times(70, star => <Circle key={star} cx={star * 197 % 550} cy={star * star * 37 % 165} r={0.5 + star % 3 * 0.35} fill={colors.glow} opacity={0.7} />)}
    <Circle cx={470} cy={72} r={52} fill={colors.glow} />
    <Hills {...colors} />
    <Tower color={colors.near} />
  </>
)

const pine = (x, top, height) => times(3, tier => `M${x} ${top + tier * height / 5}l${height / 6 + tier * height / 16} ${height / 2}h${-height / 3 - tier * height / 8}Z`).join('')

const Forest = colors => (
  <>
    <Circle cx={440} cy={62} r={28} fill={colors.glow} />
    <Path d='M230 200L345 128L375 146L440 84L490 132L515 114L550 144V220H230Z' fill={colors.far} />
    <Hills {...colors} />
    <Path d={[[418, 140, 56], [455, 118, 80], [492, 136, 58], [526, 104, 92]].map(tree => pine(...tree)).join('')} fill={colors.near} />
  </>
)

const Classic = colors => (
  <>
    {times(9, wave => <Circle key={wave} cx={470} cy={50} r={34 + wave * 26} fill='none' stroke={colors.glow} strokeWidth={2} opacity={1 - wave / 9} />)}
    <Tower color={colors.near} />
    <Path d='M7 7H543V343H7Z' fill='none' stroke={colors.near} strokeWidth={3} />
  </>
)

export const SCENERY = { sunrise: Sunrise, night: Night, forest: Forest, classic: Classic }
