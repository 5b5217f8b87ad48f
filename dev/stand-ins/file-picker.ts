import type { FilePicker } from '@/platform/file-picker'

export const filePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const file = await openFileDialog()
    if (!file) return 'cancelled'
    if (file.size > maxByteCount) return 'tooLarge'
    return { fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
  },
}

export function openFileDialog(accept = ''): Promise<File | undefined> {
  const input = document.createElement('input')
  input.type = 'file'
  input.accept = accept
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0])
    input.click()
  })
}
