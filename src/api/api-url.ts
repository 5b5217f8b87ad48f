/** Only a development build may send the session token over plain HTTP. */
export function requireApiUrl(apiUrl: string | undefined, isDevelopment: boolean): string {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set')
  if (!isDevelopment && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https:// in a release build: ${apiUrl}`)
  }
  return apiUrl
}
