import Constants from 'expo-constants'
import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { RowCard } from '@/components/ui/card'
import { IconTile } from '@/components/ui/icon-tile'
import { SectionTitle } from '@/components/ui/section-title'
import { Text } from '@/components/ui/text'
import { useSignOut } from '@/features/auth/components/use-sign-out'
import { useTranslate } from '@/i18n/use-translate'
import { spacing } from '@/theme/tokens'

import { AccountSummary } from './account-summary'
import { LanguageRow } from './language-row'
import { ThemePicker } from './theme-picker'
import {
  useAppLockLink,
  useBillingLinks,
  useBooksLinks,
  type SettingsLink,
} from './use-settings-links'

export function SettingsScreen(): ReactNode {
  const t = useTranslate()
  const billingLinks = useBillingLinks()
  const booksLinks = useBooksLinks()
  const appLockLink = useAppLockLink()
  const signOut = useSignOut()
  return (
    <Screen title={t('shell.links.settings')} isNavy summary={<AccountSummary />}>
      <ScrollContent contentContainerStyle={{ paddingTop: spacing.md }}>
        <SectionTitle title={t('settings.sections.billing')} />
        <RowCard>{billingLinks.map(renderLink)}</RowCard>

        <SectionTitle title={t('settings.sections.phone')} />
        <RowCard>
          <ThemePicker />
          <LanguageRow />
          {renderLink(appLockLink)}
        </RowCard>

        {booksLinks.length > 0 && (
          <>
            <SectionTitle title={t('settings.sections.books')} />
            <RowCard>{booksLinks.map(renderLink)}</RowCard>
          </>
        )}

        <Button
          variant="outline"
          icon="log-out-outline"
          label={t('account.signOut')}
          onPress={signOut.run}
        />
        <Text variant="caption" align="center">
          {t('common.appName')} {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  )
}

function renderLink({ href, icon, title, detail }: SettingsLink): ReactNode {
  return (
    <ListRow
      key={href}
      title={title}
      subtitle={detail}
      leading={<IconTile icon={icon} />}
      hasChevron
      onPress={() => router.push(href)}
    />
  )
}
