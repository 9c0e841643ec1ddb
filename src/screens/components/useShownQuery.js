// A read that runs only while its screen shows. Tabs stay mounted, and would otherwise read the log again at every save.

import { useState } from 'react'
import { useIsFocused } from '@react-navigation/native'

/** Takes an RTK Query hook and its argument. The last `data` stays while the screen is hidden, and until new data arrives. */
export function useShownQuery (useQuery, argument) {
  const query = useQuery(argument, { skip: !useIsFocused() })
  const [data, setData] = useState()
  if (query.data !== undefined && query.data !== data) setData(query.data)
  return { ...query, data: query.data ?? data }
}
