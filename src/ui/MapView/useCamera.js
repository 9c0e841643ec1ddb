// Dragging, pinching and tapping on the outline map.

import { useRef, useState } from 'react'

import { keptInFrame, positionAt, worldPoint } from '../../tools/mercator'

const TAP_SLOP = 8

/** Where the fingers are on average, and how far apart. */
function gripOf ({ nativeEvent: { touches } }) {
  const [first, second = first] = touches
  return {
    fingers: touches.length,
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) || 1
  }
}

/** `camera` follows the fingers, and `restingCamera` only moves once they lift. */
export function useCamera ({ centre, frame, onPress }) {
  const [x, y] = worldPoint(centre)
  const [resting, setResting] = useState({ x, y, zoom: 0 })
  const [moving, setMoving] = useState()
  const gesture = useRef()
  const camera = keptInFrame(moving ?? resting, frame)

  function release () {
    if (gesture.current.moved) setResting(camera)
    setMoving(undefined)
  }

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant (event) {
      gesture.current = { grip: gripOf(event), camera, tapAt: [event.nativeEvent.locationX, event.nativeEvent.locationY] }
    },
    onResponderMove (event) {
      const grip = gripOf(event)
      if (grip.fingers !== gesture.current.grip.fingers) gesture.current = { grip, camera, moved: true }
      const start = gesture.current
      const [across, down] = [grip.x - start.grip.x, grip.y - start.grip.y]
      start.moved ||= Math.hypot(across, down) > TAP_SLOP
      if (!start.moved) return
      const zoom = start.camera.zoom * grip.spread / start.grip.spread
      setMoving({ x: start.camera.x - across / zoom, y: start.camera.y - down / zoom, zoom })
    },
    onResponderRelease () {
      release()
      if (!gesture.current.moved) onPress(positionAt(gesture.current.tapAt, camera, frame))
    },
    onResponderTerminate: release
  }

  return { camera, restingCamera: keptInFrame(resting, frame), handlers, zoomBy: factor => setResting({ ...resting, zoom: camera.zoom * factor }) }
}
