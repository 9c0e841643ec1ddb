// Jest's stand-in for a font file.

export default 'font'
