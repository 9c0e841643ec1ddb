// How a screen reaches the station and the settings.

import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { settingsChanged } from './settings'

export function useStation () {
  return useDispatch()((dispatch, getState, { station }) => station)
}

export function useSetting (name) {
  const dispatch = useDispatch()
  const value = useSelector(state => state.settings[name])
  return [value, useCallback(next => dispatch(settingsChanged({ [name]: next })), [dispatch, name])]
}
