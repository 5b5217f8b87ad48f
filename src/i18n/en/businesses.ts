export const businesses = {
  createTitle: 'Create business',
  name: 'Business name',
  legalName: 'Legal name',
  gstinHint: 'Optional',
  moreDetails: 'Legal name, address',
  created: 'Business created',
}
