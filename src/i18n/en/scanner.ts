export const scanner = {
  title: 'Scan barcode',
  scan: 'Scan',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  typeCode: 'Type the barcode',
  submitCode: 'Use this barcode',
  denied: 'Camera access is off. Type the barcode, or allow the camera in Settings.',
  unavailable: 'The camera did not start. Type the barcode instead.',
  unknownCode: 'No item has the barcode {{code}}.',
}
