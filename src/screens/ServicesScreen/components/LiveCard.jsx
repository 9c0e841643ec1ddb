// A live service's card, with a part for each of its accounts.

import { Fragment } from 'react'
import { Divider } from 'react-native-paper'

import { Card } from '../../components/Card'
import { accountName } from '../../components/syncWords'

import { AccountPart } from './AccountPart'

export function LiveCard ({ service, accounts }) {
  return (
    <Card name={service.name}>
      {accounts.filter(({ kind }) => kind === service.kind).map((account, index) => (
        <Fragment key={account.id}>
          {index > 0 && <Divider bold />}
          <AccountPart service={service} account={account} name={accountName(service, account, accounts)} />
        </Fragment>
      ))}
    </Card>
  )
}
