// Which contacts to export: the new ones or all, from any date or from some days.

import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles/useStyles'
import { Action, ActionRow } from '../../../ui/Action'
import { DatesDialog, datesInWords } from '../../components/DatesDialog'

export function ChoiceBar ({ choice, offersLast, onChange }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [isPickingDates, setPickingDates] = useState(false)

  return (
    <ActionRow style={styles.bar}>
      {['new', 'all', ...(offersLast ? ['last'] : [])].map(scope => (
        <Action
          key={scope}
          mode={scope === choice.scope ? 'contained-tonal' : 'outlined'}
          icon={scope === choice.scope ? 'check' : undefined}
          label={t(`exporting.scopes.${scope}`)}
          onPress={() => onChange({ ...choice, scope })}
        />
      ))}
      {choice.scope !== 'last' && <Action icon='calendar-range' label={datesInWords(choice, t) || t('exporting.anyDate')} onPress={() => setPickingDates(true)} />}
      {isPickingDates && <DatesDialog dates={choice} onChoose={dates => onChange({ ...choice, ...dates })} onDismiss={() => setPickingDates(false)} />}
    </ActionRow>
  )
}

const stylesFor = ({ space }) => ({
  bar: { paddingHorizontal: space(1.5), paddingTop: space(1.5) }
})
