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
          <Text role='heading' variant='titleLarge' style={styles.title}>{title}</Text>
          <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.body}>{children}</ScrollView>
          <ActionRow style={styles.actions}>{actions}</ActionRow>
        </Dialog>
      </KeyboardAvoidingView>
    </Portal>
  )
}

const stylesFor = ({ space, readingWidth }) => ({
  frame: { flex: 1 },
  dialog: { maxHeight: '90%', width: '90%', maxWidth: readingWidth * 0.7, alignSelf: 'center', marginHorizontal: 0 },
  title: { marginHorizontal: space(2.5), marginBottom: space(1) },
  body: { paddingHorizontal: space(2.5), paddingVertical: space(1), gap: space(1.5) },
  actions: { justifyContent: 'flex-end', padding: space(1.5) }
})
