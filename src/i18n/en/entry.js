// The contact form.

export const entry = {}
