// Questions and passing notices, which any screen can raise and which outlive the screen that raised them.

import { createContext, useContext, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Portal, Snackbar, Text } from 'react-native-paper'

import { useStyles } from '../styles/useStyles'

import { Action } from './Action'
import { Modal } from './Modal'

const NOTICE_MS = 6000
const PromptContext = createContext()

/**
 * `ask({ title, text, choices: [{ value, label }] })` resolves to the chosen value, or undefined for Cancel.
 * `confirm({ title, text, label })` resolves to a boolean. `notify(text, { label, onPress })` shows a snackbar.
 */
export function usePrompts () {
  return useContext(PromptContext)
}

export function PromptProvider ({ children }) {
  const { t } = useTranslation()
  const styles = useStyles(stylesFor)
  const [question, setQuestion] = useState()
  const [notice, setNotice] = useState()

  const prompts = useMemo(() => {
    const ask = details => new Promise(resolve => setQuestion({ ...details, resolve }))
    return {
      ask,
      confirm: async ({ label, ...details }) => Boolean(await ask({ ...details, choices: [{ value: true, label }] })),
      notify: (text, action) => setNotice({ text, action })
    }
  }, [])

  const answer = value => {
    setQuestion(undefined)
    question.resolve(value)
  }
  const choices = question && [{ label: t('common.cancel') }, ...question.choices]

  return (
    <PromptContext value={prompts}>
      {/* A host of their own lets the screens' dialogs ask too, and keeps questions above them. */}
      <Portal.Host>{children}</Portal.Host>
      {question && (
        <Modal
          title={question.title}
          onDismiss={() => answer(undefined)}
          actions={choices.map(({ value, label }) => <Action key={label} label={label} onPress={() => answer(value)} />)}
        >
          <Text variant='bodyLarge'>{question.text}</Text>
        </Modal>
      )}
      {notice && (
        <Portal>
          <Snackbar key={notice.text} visible duration={NOTICE_MS} action={notice.action} onDismiss={() => setNotice(undefined)} wrapperStyle={styles.notice}>
            {notice.text}
          </Snackbar>
        </Portal>
      )}
    </PromptContext>
  )
}

const stylesFor = ({ space }) => ({
  // Clear of the tab bar and the floating button.
  notice: { bottom: space(18) }
})
