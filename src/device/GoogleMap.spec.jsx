import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { connection } from '../mocks/native/@react-native-community/netinfo'
import { press, renderApp } from '../mocks/renderApp'
import { contact } from '../mocks/testStation'
import { gridCentre } from '../tools/grids'

it('draws on Google\'s map when the build has a key, and on the outline while offline', async () => {
  await renderApp({
    build: { hasMapsKey: true },
    settings: { mapLayers: ['squares'] },
    prepare: ({ station }) => station.logbook.add(contact({ gridsquare: 'PM95' }))
  })
  await press('Map', 'tab')
  const line = await waitFor(() => screen.UNSAFE_getByType('MapPolyline'))
  const map = screen.UNSAFE_getByType('NativeMap')

  expect(map.props.provider).toBe('google')
  expect(line.props).toMatchObject({ geodesic: true, coordinates: ['FN31pr', 'PM95'].map(gridCentre) })
  expect(screen.getByText('PM95')).toBeTruthy()

  fireEvent(map, 'regionChangeComplete', { latitude: 40, longitude: -70, latitudeDelta: 20, longitudeDelta: 20 })
  await waitFor(() => expect(screen.UNSAFE_queryByType('MapPolygon')).toBeNull())

  act(() => connection.setConnected(false))
  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeTruthy()
})
