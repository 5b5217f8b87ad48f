import { useMemo, type ReactNode } from 'react'

import { EmptyState } from '@/components/data/empty-state'
import { QueryView } from '@/components/data/query-view'
import { Screen } from '@/components/layout/screen'
import { Notice } from '@/components/ui/notice'
import { loadPartyNamesByPhone } from '@/features/parties/party-phones'
import { useAction } from '@/hooks/use-action'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import { useTranslate } from '@/i18n/use-translate'
import type { PhoneBook } from '@/platform/contacts'

import { buildContactCandidates } from '../contact-candidates'
import { ContactSelector } from './contact-selector'
import { usePhoneBook } from './use-phone-book'

export function ContactsScreen(): ReactNode {
  const t = useTranslate()
  const query = usePhoneBook()
  return (
    <Screen title={t('contacts.title')} leading="close">
      <QueryView query={query}>
        {(phoneBook) =>
          phoneBook.access === 'denied' ? (
            <DeniedAccess />
          ) : (
            <GrantedAccess phoneBook={phoneBook} onAccessChange={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  )
}

function DeniedAccess(): ReactNode {
  const t = useTranslate()
  const openSettings = useAction(useServices().links.openAppSettings)
  return (
    <EmptyState
      icon="lock-closed-outline"
      tone="warning"
      title={t('contacts.deniedTitle')}
      message={t('contacts.deniedMessage')}
      action={{
        label: t('common.openSettings'),
        icon: 'settings-outline',
        onPress: openSettings.run,
      }}
    />
  )
}

interface GrantedAccessProps {
  phoneBook: PhoneBook
  onAccessChange(): unknown
}

function GrantedAccess({ phoneBook, onAccessChange }: GrantedAccessProps): ReactNode {
  const t = useTranslate()
  const { contacts } = useServices()
  const {
    data: partyNamesByPhone,
    error,
    refetch,
  } = useLocalQuery(['partyNamesByPhone'], loadPartyNamesByPhone)
  const candidates = useMemo(
    () => partyNamesByPhone && buildContactCandidates(phoneBook.contacts, partyNamesByPhone),
    [phoneBook, partyNamesByPhone],
  )
  const sharing = useAction(async () => {
    await contacts.requestMoreContacts()
    onAccessChange()
  })
  const notice = phoneBook.access === 'limited' && (
    <Notice
      tone="primary"
      icon="information-circle-outline"
      message={t('contacts.limited')}
      action={{ label: t('contacts.shareMore'), onPress: sharing.run }}
    />
  )
  return <ContactSelector query={{ data: candidates, error, refetch }} notice={notice} />
}
