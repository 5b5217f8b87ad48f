import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query'

import type { QueryState } from '@/hooks/use-local-query'
import { useServices } from '@/hooks/use-services'
import { FONT_ASSETS } from '@/theme/font-assets'
import { fontFamilies } from '@/theme/tokens'

import type { PrintFonts } from '../print-page'

function useFontQueryOptions() {
  const { fontReader } = useServices()
  return queryOptions({
    queryKey: ['printFonts'],
    queryFn: async (): Promise<PrintFonts> => ({
      regularUri: await fontReader.readDataUri(FONT_ASSETS[fontFamilies.regular]!),
      semiboldUri: await fontReader.readDataUri(FONT_ASSETS[fontFamilies.semibold]!),
    }),
    staleTime: 'static',
    gcTime: Infinity,
  })
}

export function usePrintFonts(): QueryState<PrintFonts> {
  return useQuery(useFontQueryOptions())
}

export function usePrintFontLoader(): () => Promise<PrintFonts> {
  const queryClient = useQueryClient()
  const options = useFontQueryOptions()
  return () => queryClient.fetchQuery(options)
}
