// Which contacts to export: the new ones or all, from any date or from some days.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles/useStyles'
import { ActionRow } from '../../../ui/Action'
import { Chip } from '../../../ui/Chip'
import { DatesDialog, datesInWords } from '../../components/DatesDialog'

const SCOPE_ICONS = { new: 'playlist-plus', all: 'format-list-bulleted', last: 'repeat' }

export function ChoiceBar ({ choice, offersLast, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [isPickingDates, setPickingDates] = useState(false)

  return (
    <ActionRow style={styles.bar}>
      {['new', 'all', ...(offersLast ? ['last'] : [])].map(scope => (
        <Chip
          key={scope}
          chosen={scope === choice.scope}
          icon={SCOPE_ICONS[scope]}
          label={t(`exporting.scopes.${scope}`)}
          onPress={() => onChange({ ...choice, scope })}
        />
      ))}
      {choice.scope !== 'last' && <Chip icon='calendar-range' label={datesInWords(choice, t) || t('exporting.anyDate')} onPress={() => setPickingDates(true)} />}
      {isPickingDates && <DatesDialog dates={choice} onChoose={dates => onChange({ ...choice, ...dates })} onDismiss={() => setPickingDates(false)} />}
    </ActionRow>
  )
}

const stylesFor = ({ space }) => ({
  bar: { rowGap: 0, paddingHorizontal: space(1.5), paddingTop: space(1.5) }
})
