import { useState, type ReactNode } from 'react'

import { QueryView } from '@/components/data/query-view'
import { Row } from '@/components/layout/flex'
import { Footer } from '@/components/layout/footer'
import { navigateBack } from '@/components/layout/navigation'
import { Screen } from '@/components/layout/screen'
import { ScrollContent } from '@/components/layout/scroll-content'
import { Button } from '@/components/ui/button'
import { updateBusiness } from '@/features/businesses/business-service'
import {
  useServiceContext,
  useToday,
  useWorkspace,
} from '@/features/businesses/components/use-workspace'
import { useAction } from '@/hooks/use-action'
import { useFeedback } from '@/hooks/use-feedback'
import { useLocalQuery } from '@/hooks/use-local-query'
import { useTranslate } from '@/i18n/use-translate'

import { PaperView } from './paper-view'
import { TemplateThumbnail } from './template-thumbnail'
import { loadDocumentModel } from '../models/document-model'
import { buildSampleInvoice } from '../models/sample-invoice'
import { TEMPLATE_IDS } from '../templates/template-page'

export function TemplatesScreen(): ReactNode {
  const t = useTranslate()
  const context = useServiceContext()
  const { business } = useWorkspace()
  const today = useToday()
  const { showSuccess } = useFeedback()
  const [templateId, setTemplateId] = useState(business.defaultTemplateId)
  const name = t(`printing.template.${templateId}`)
  const query = useLocalQuery(['sampleInvoice'], ({ database }) =>
    loadDocumentModel(database, buildSampleInvoice(business, today)),
  )
  const save = useAction(async () => {
    await updateBusiness(context, { defaultTemplateId: templateId })
    showSuccess(t('printing.template.saved', { name }))
    navigateBack()
  })

  return (
    <Screen title={t('printing.template.title')}>
      <QueryView query={query}>
        {(model) => (
          <>
            <ScrollContent>
              <Row
                role="radiogroup"
                aria-label={t('printing.template.label')}
                gap="xs"
                align="flex-start"
              >
                {TEMPLATE_IDS.map((id) => (
                  <TemplateThumbnail
                    key={id}
                    model={model}
                    templateId={id}
                    isSelected={id === templateId}
                    onPress={() => setTemplateId(id)}
                  />
                ))}
              </Row>
              <PaperView model={{ ...model, templateId }} title={t('printing.preview')} />
            </ScrollContent>
            <Footer>
              <Button
                grow={1}
                label={t('printing.template.use', { name })}
                isBusy={save.isRunning}
                onPress={save.run}
              />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  )
}
