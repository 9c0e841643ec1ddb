// Services repeat keys and passwords in their error texts. This takes them out before a message is stored or shown.

export function withoutSecrets (message, secrets) {
  const spellings = secrets.filter(Boolean).flatMap(secret => [secret, encodeURIComponent(secret)])
  const hide = value => typeof value === 'string' ? spellings.reduce((text, secret) => text.split(secret).join('•••'), value) : value
  return {
    key: message.key,
    values: message.values && Object.fromEntries(Object.entries(message.values).map(([name, value]) => [name, hide(value)]))
  }
}
