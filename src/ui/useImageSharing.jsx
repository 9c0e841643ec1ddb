// Shares a picture that is drawn off screen, so that it is the same on every phone and at every font scale.

import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ThemeProvider, useTheme } from 'react-native-paper'

import { shareFiles } from '../device/files'
import { captureImage } from '../device/images'
import { buildTheme } from '../styles/theme'

import { useTask } from './useTask'

const nextFrame = () => new Promise(resolve => requestAnimationFrame(resolve))

/** Returns `{ share (title, picture), sharing, stage }`. The screen renders `stage`; the title names the file. */
export function useImageSharing () {
  const [staged, setStaged] = useState()

  const [share, sharing] = useTask(async (title, picture) => {
    const view = await new Promise(resolve => setStaged({ picture, onDrawn: resolve }))
    const file = await captureImage(view, `${title.replace(/[^A-Za-z0-9]+/g, '-')}.png`).finally(() => setStaged(undefined))
    await shareFiles([file])
  })
  return { share, sharing, stage: staged && <Stage {...staged} /> }
}

function Stage ({ picture, onDrawn }) {
  const { dark } = useTheme()
  const [theme] = useState(() => buildTheme({ dark, fontScale: 1 }))
  const view = useRef()
  useEffect(() => { nextFrame().then(nextFrame).then(() => onDrawn(view.current)) }, [onDrawn])

  return (
    <View aria-hidden style={styles.wings}>
      <View ref={view} collapsable={false}><ThemeProvider theme={theme}>{picture}</ThemeProvider></View>
    </View>
  )
}

const styles = StyleSheet.create({
  wings: { position: 'absolute', top: 0, left: -5000, alignItems: 'flex-start' }
})
