// A service that has no account yet, as one line that starts setting it up.

import { useState } from 'react'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, TouchableRipple, useTheme } from 'react-native-paper'

import { Action, ActionRow } from '../../../ui/Action'
import { CardPart } from '../../components/Card'
import { PANELS } from '../panels'

import { ServiceHeading } from './ServiceHeading'

export function UnusedService ({ service }) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const { colors, iconSize, space } = useTheme()
  const [isOpen, setOpen] = useState(false)
  const { kind, name, type } = service
  const { Panel } = PANELS[kind] ?? {}
  const addAccount = () => navigate('Account', { kind })

  const { icon, start } = (type === 'export' && { icon: 'chevron-right', start: () => navigate('Export', { kinds: [kind] }) }) ||
    (Panel && { icon: isOpen ? 'chevron-up' : 'chevron-down', start: () => setOpen(!isOpen) }) ||
    { icon: 'plus', start: addAccount }

  return (
    <View role='group' aria-label={name}>
      <TouchableRipple role='button' aria-label={t(type === 'export' ? 'exporting.spoken' : 'serviceCards.setUpSpoken', { name })} onPress={start}>
        <ServiceHeading
          service={service}
          detail={t(`services.${kind}.about`, '')}
          trailing={<View style={{ padding: space(1.5) }}><Icon source={icon} size={iconSize} color={colors.primary} /></View>}
        />
      </TouchableRipple>
      {isOpen && (
        <CardPart>
          <Panel />
          <ActionRow><Action icon='plus' label={t('serviceCards.addAccount')} onPress={addAccount} /></ActionRow>
        </CardPart>
      )}
    </View>
  )
}
