// A dialog whose body scrolls, with its buttons at the foot.

import { KeyboardAvoidingView, ScrollView } from 'react-native'
import { Dialog, Portal, Text } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

import { ActionRow } from './Action'

/** Shown while mounted. Without `onDismiss` only its buttons close it. */
export function Modal ({ title, actions, onDismiss, children }) {
  const styles = useStyles(stylesFor)
  return (
    <Portal>
      <KeyboardAvoidingView behavior='padding' style={styles.frame}>
        <Dialog visible dismissable={Boolean(onDismiss)} dismissableBackButton={Boolean(onDismiss)} onDismiss={onDismiss} style={styles.dialog}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps='handled' style={styles.scroller} contentContainerStyle={styles.body}>
            <Text role='heading' variant='titleLarge' style={styles.title}>{title}</Text>
            {children}
          </ScrollView>
          <ActionRow style={styles.actions}>{actions}</ActionRow>
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  )
}

const stylesFor = ({ fonts, fontScale, space, readingWidth }) => ({
  frame: { flex: 1 },
  dialog: { maxHeight: '90%', width: '90%', maxWidth: readingWidth * 0.7, alignSelf: 'center', marginHorizontal: 0 },
  scroller: { outlineWidth: 0 },
  // Beyond 160% a title would take a line for each word.
  title: { fontSize: fonts.titleLarge.fontSize * Math.min(1, 1.6 / fontScale), lineHeight: fonts.titleLarge.lineHeight * Math.min(1, 1.6 / fontScale) },
  body: { paddingHorizontal: space(2.5), paddingBottom: space(1), gap: space(1.5) },
  actions: { justifyContent: 'flex-end', rowGap: 0, padding: space(1.5) }
})
