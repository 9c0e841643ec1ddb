// How much the lookup cache holds, and a way to clear it.

import { useTranslation } from 'react-i18next'

import { useStation } from '../../../store/hooks'
import { useLookupCacheSizeQuery } from '../../../store/lookup'
import { usePrompts } from '../../../ui/Prompts'
import { Row } from '../../../ui/Row'
import { useTask } from '../../../ui/useTask'

export function CacheRow () {
  const { t } = useTranslation()
  const { lookup } = useStation()
  const { confirm } = usePrompts()
  const { data: size } = useLookupCacheSizeQuery()

  const [clear] = useTask(async () => {
    if (await confirm({ title: t('lookup.cache.clearTitle'), text: t('lookup.cache.clearText'), label: t('lookup.cache.clear') })) await lookup.clearCache()
  })

  const value = size && t('lookup.cache.size', { count: size.callsigns, megabytes: Math.ceil(size.photoBytes / 1e5) / 10 })
  return <Row icon='database-remove-outline' title={t('lookup.cache.title')} value={value} onPress={clear} />
}
