// react-native-linear-gradient, as a host element.

export const LinearGradient = 'LinearGradient'
