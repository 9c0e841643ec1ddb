// A view filled from top to bottom with `colors`.

export { LinearGradient as Gradient } from 'react-native-linear-gradient'
