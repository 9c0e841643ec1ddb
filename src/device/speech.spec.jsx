import { runOnAndroid } from '../mocks/field/phones'
import { speechEngine } from '../mocks/native/@react-native-voice/voice'

import { listenForSpeech, prepareSpeech } from './speech'

const listen = () => listenForSpeech(new AbortController().signal)

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('ends at a pause on iOS, frees the microphone, and listens again', async () => {
  for (const words of ['kilo one alpha', 'whiskey two bravo']) {
    const heard = listen()
    speechEngine.hear('so')
    await jest.advanceTimersByTimeAsync(1500)
    speechEngine.hear(words, 'something else')
    await jest.advanceTimersByTimeAsync(1500)
    expect(speechEngine.isListening).toBe(true)
    await jest.advanceTimersByTimeAsync(500)

    expect(await heard).toEqual([words, 'something else'])
    expect(speechEngine.isListening).toBe(false)
  }
})

it('takes Android\'s final results, which come after the end of speech', async () => {
  runOnAndroid()
  const heard = listen()

  speechEngine.hear('kilo one alpha', 'kilo won alpha')

  expect(await heard).toEqual(['kilo one alpha', 'kilo won alpha'])
})

it('gives up when nothing is said', async () => {
  const heard = listen()
  await jest.advanceTimersByTimeAsync(8000)

  expect([await heard, speechEngine.isListening]).toEqual([[], false])
})

it.each(['7/No match', '6/No speech input', '1110/No speech detected'])('takes "%s" as silence', async message => {
  const heard = listen()
  speechEngine.fail(message)

  expect(await heard).toEqual([])
})

it.each([
  ['9/Insufficient permissions', 'microphoneDenied'],
  ['User denied access to speech recognition', 'microphoneDenied'],
  ['13/Didn\'t understand, please try again.', 'notOnDevice'],
  ['No on-device speech recognition', 'notOnDevice'],
  ['3/Audio recording error', 'speechFailed']
])('reports "%s" as %s', async (message, reason) => {
  const heard = listen()
  speechEngine.fail(message)

  await expect(heard).rejects.toMatchObject({ key: `field.rover.${reason}` })
  expect(speechEngine.isListening).toBe(false)
})

it('does not ask for the microphone on a phone that would send audio away', async () => {
  const asked = runOnAndroid()
  speechEngine.worksOnDevice = false

  await expect(prepareSpeech()).rejects.toMatchObject({ key: 'field.rover.notOnDevice' })
  expect(asked).toEqual([])
})
