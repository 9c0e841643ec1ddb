// The app bar's title and buttons while contacts are being ticked.

import { BarAction } from '../../ui/BarAction'

export function pickingBar ({ picking, count, pickAll, stop }, t) {
  return picking && {
    title: t('log.picking.title', { count }),
    actions: (
      <>
        <BarAction icon='select-all' label={t('log.picking.all')} onPress={pickAll} />
        <BarAction icon='close' label={t('log.picking.stop')} onPress={stop} />
      </>
    )
  }
}
