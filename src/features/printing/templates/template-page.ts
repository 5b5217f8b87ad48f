import type { TemplateId } from '@/db/schema'
import { translate } from '@/i18n/translate'
import { html, type Html } from '@/lib/html'

import type { PrintModel } from '../models/print-model'
import type { PrintPage } from '../print-page'
import { boldTemplate } from './bold'
import { classicTemplate } from './classic'
import { minimalTemplate } from './minimal'
import { modernTemplate } from './modern'
import { NARROW_SCREEN_CSS, SECTION_CSS } from './section-styles'
import type { Template } from './sections'

const TEMPLATES: Record<TemplateId, Template> = {
  modern: modernTemplate,
  classic: classicTemplate,
  minimal: minimalTemplate,
  bold: boldTemplate,
}

export const TEMPLATE_IDS = Object.keys(TEMPLATES) as TemplateId[]

export type CopySelection = 'original' | 'all'

function renderCopy(model: PrintModel, copyLabel: string | undefined): Html {
  return html`<article>
    ${model.isCancelled && html`<p class="cancelled-mark">${translate('printing.cancelled')}</p>`}
    ${copyLabel && html`<p class="copy-label muted paper-only">${copyLabel}</p>`}
    ${model.declaration && html`<p class="declaration">${model.declaration}</p>`}
    ${TEMPLATES[model.templateId].render(model)}
  </article>`
}

/** Repeats the number on every page, keeping only the characters that CGST Rule 46(b) allows. */
function buildFooterCss({ number }: PrintModel): string {
  const text = number?.replace(/[^A-Za-z0-9/-]/g, '') ?? ''
  return `@page { @bottom-left { content: '${text}'; } }`
}

export function buildTemplatePage(
  model: PrintModel,
  copies: CopySelection = 'original',
): PrintPage {
  const copyLabels = copies === 'all' ? model.copyLabels : [model.copyLabels[0]]
  return {
    title: model.fileTitle,
    body: html`${copyLabels.map((copyLabel) => renderCopy(model, copyLabel))}`,
    css: buildFooterCss(model) + SECTION_CSS + TEMPLATES[model.templateId].css + NARROW_SCREEN_CSS,
  }
}
