// The typefaces, by their PostScript names, under which both phones find them.

export const FONTS = {
  text: 'Roboto-Regular',
  strong: 'Roboto-Medium',
  title: 'RobotoSlab-SemiBold',
  mono: 'RobotoMono-Regular',
  monoStrong: 'RobotoMono-Bold'
}
