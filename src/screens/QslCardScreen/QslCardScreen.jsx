// Export QSL card: pick a theme, see the card, and share it as a PNG.

import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { useSetting } from '../../store/hooks'
import { useQsoQuery } from '../../store/log'
import { CARD_THEMES } from '../../styles/cardThemes'
import { useStyles } from '../../styles/useStyles'
import { Action, ActionRow } from '../../ui/Action'
import { Chip } from '../../ui/Chip'
import { Note } from '../../ui/Note'
import { Placard, QueryPlacard } from '../../ui/Placard'
import { Screen } from '../../ui/Screen'
import { useImageSharing } from '../../ui/useImageSharing'
import { Section } from '../components/Section'

import { cardFacts } from './cardFacts'
import { CARD_WIDTH, QslCard } from './components/QslCard'

export function QslCardScreen ({ route }) {
  const { t } = useTranslation()
  const query = useQsoQuery(route.params.id)
  const [myCall] = useSetting('myCall')
  const [myGrid] = useSetting('myGrid')
  return (
    <Screen title={t('explore.card.title')} padded>
      {query.data && <CardMaker facts={cardFacts(query.data, { myCall, myGrid })} />}
      {query.data === null && <Placard icon='delete-outline' text={t('explore.card.gone')} />}
      {query.data === undefined && <QueryPlacard query={query} />}
    </Screen>
  )
}

function CardMaker ({ facts }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const { space } = useTheme()
  const width = Math.min(useWindowDimensions().width - 2 * space(2), CARD_WIDTH)
  const [theme, setTheme] = useSetting('qslTheme')
  const { share, sharing, stage } = useImageSharing()

  return (
    <>
      <View style={styles.preview}><QslCard facts={facts} theme={theme} width={width} /></View>
      <Section title={t('explore.card.theme')}>
        <ActionRow style={styles.themes}>
          {Object.keys(CARD_THEMES).map(name => (
            <Chip key={name} role='radio' aria-checked={name === theme} chosen={name === theme} icon='palette-outline' label={t(`explore.card.themes.${name}`)} onPress={() => setTheme(name)} />
          ))}
        </ActionRow>
      </Section>
      <Note icon='lock-outline'>{t('explore.card.privacy')}</Note>
      {!facts.myCall && <Note tone='caution'>{t('explore.card.noCall')}</Note>}
      <Action
        mode='contained'
        icon='share-variant'
        label={t('explore.card.share')}
        loading={sharing}
        onPress={() => share(`QSL ${facts.call} ${facts.columns.date}`, <QslCard facts={facts} theme={theme} />)}
      />
      {stage}
    </>
  )
}

const stylesFor = ({ colors }) => ({
  preview: { alignSelf: 'center', boxShadow: `0 1px 6px ${colors.backdrop}` },
  themes: { rowGap: 0 }
})
