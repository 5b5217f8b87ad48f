import type { NewParty } from '@/features/parties/party-service'

import { createGstin, createPhone } from './identifiers'

const STREETS = [
  'Station Road',
  'Karve Road',
  'Tilak Road',
  'Paud Road',
  'Market Yard',
  'Sinhagad Road',
]
const CITIES_BY_STATE_CODE = { '27': 'Pune', '29': 'Belagavi', '24': 'Surat' }

interface PartySet extends Pick<NewParty, 'type' | 'creditDays'> {
  groupName: string
  hasGstin: boolean
  stateCode: keyof typeof CITIES_BY_STATE_CODE
  names: string[]
}

// prettier-ignore
const PARTY_SETS: PartySet[] = [
  {
    type: 'customer', groupName: 'Wholesale', creditDays: 15, hasGstin: true, stateCode: '27',
    names: ['Sharma Traders', 'Om Sai Provisions', 'Mauli Kirana', 'Balaji Super Market', 'Jain Brothers', 'Ganesh Mini Mart'],
  },
  {
    type: 'customer', groupName: 'Wholesale', creditDays: 30, hasGstin: true, stateCode: '29',
    names: ['Nandi Stores', 'Kaveri Provisions'],
  },
  {
    type: 'customer', groupName: 'Hotels and caterers', creditDays: 15, hasGstin: true, stateCode: '27',
    names: ['Hotel Annapurna', 'Patil Caterers', 'Udupi Bhavan', 'Green Leaf Cafe', 'Sahyadri Dhaba', 'Royal Bakers'],
  },
  {
    type: 'customer', groupName: 'Hotels and caterers', creditDays: 7, hasGstin: false, stateCode: '27',
    names: ['Khan Tea House', 'Aai Tiffin Service', 'Corner Vada Pav', 'Swad Mess'],
  },
  {
    type: 'customer', groupName: 'Monthly khata', creditDays: 30, hasGstin: false, stateCode: '27',
    names: [
      'Joshi, Flat 12', 'Kulkarni, Flat 4', 'Deshmukh Bungalow', 'Shaikh, B Wing', 'Iyer, Flat 21', 'Pawar Tailors',
      'Sunrise Clinic', 'Little Stars School', 'Shanti Housing Society', 'Vidya Hostel', 'Speed Auto Garage', 'New Look Salon',
    ],
  },
  {
    type: 'supplier', groupName: 'Distributors', creditDays: 21, hasGstin: true, stateCode: '27',
    names: [
      'Gokul Dairy Agency', 'Agarwal Grain Merchants', 'Kesar Oil and Masala', 'Deccan Beverages', 'Mehta Snack Agency',
      'Swachh Home Products', 'Shree Cosmetics Agency', 'Pioneer Packaging',
    ],
  },
  {
    type: 'supplier', groupName: 'Distributors', creditDays: 30, hasGstin: true, stateCode: '24',
    names: ['Tapi Foods', 'Narmada Oil Mills'],
  },
]

export const DEMO_PARTIES: (NewParty & { groupName: string })[] = PARTY_SETS.flatMap(
  ({ names, ...set }) => names.map((name) => ({ ...set, name })),
).map(({ hasGstin, ...party }, index) => ({
  ...party,
  phone: createPhone(index + 1),
  gstin: hasGstin ? createGstin(party.stateCode, index + 100) : null,
  address: `${index + 3} ${STREETS[index % STREETS.length]}, ${CITIES_BY_STATE_CODE[party.stateCode]}`,
}))
