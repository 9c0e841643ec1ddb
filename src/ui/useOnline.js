// Whether the phone has a network.

import { useEffect, useState } from 'react'

import { watchOnline } from '../device/connectivity'

export function useOnline () {
  const [online, setOnline] = useState(true)
  useEffect(() => watchOnline(setOnline), [])
  return online
}
