export const reportTitles = {
  'sales-register': {
    title: 'All sale bills',
    question: 'Which bills did I make?',
  },
  'sales-by-period': {
    title: 'Sales by day or month',
    question: 'Are sales rising or falling?',
  },
  'sales-by-weekday': {
    title: 'My busy days',
    question: 'Which day of the week needs more staff?',
  },
  'sales-by-staff': {
    title: 'Who billed how much',
    question: 'What did each person sell, discount and take back?',
  },
  'sales-settlement': {
    title: 'Cash, UPI or udhaar',
    question: 'How were these bills paid?',
  },
  'sales-returns-register': {
    title: 'Returns and credit notes',
    question: 'What did I credit back, against which bill?',
  },
  'discounts-given': {
    title: 'Discounts I gave',
    question: 'Which bills were discounted, and by how much?',
  },
  'extra-charges': {
    title: 'Delivery and packing',
    question: 'What did I bill besides items?',
  },
  'quotation-outcomes': {
    title: 'Quotes won and waiting',
    question: 'Which quotations, estimates and proformas became business?',
  },
  'pending-sales-orders': {
    title: 'Orders still to deliver',
    question: 'What have I promised and not sent?',
  },
  'unbilled-challans': {
    title: 'Sent but not billed',
    question: 'Which deliveries have no invoice?',
  },
  'cancelled-documents': {
    title: 'Cancelled bills',
    question: 'What was cancelled, and who had made it?',
  },
  'purchase-register': {
    title: 'All purchase bills',
    question: 'Which supplier bills did I enter?',
  },
  'purchases-by-supplier': {
    title: 'Whom I buy from',
    question: 'Which suppliers get my business?',
  },
  'purchases-by-item': {
    title: 'What I bought',
    question: 'Which goods took my money?',
  },
  'purchase-returns-register': {
    title: 'Sent back to suppliers',
    question: 'What did I return or claim?',
  },
  'pending-purchase-orders': {
    title: 'Goods still to come',
    question: 'What have I ordered and not received?',
  },
  'supplier-price-comparison': {
    title: 'Who sells it cheapest',
    question: 'Where should I buy this item?',
  },
  'party-statement': {
    title: 'Party khata',
    question: 'How did this balance come about?',
  },
  'party-balances': {
    title: 'You will get, you will give',
    question: 'Where do I stand with everyone?',
  },
  'receivables-ageing': {
    title: 'How old is my udhaar',
    question: 'How much is at risk?',
  },
  'overdue-invoices': {
    title: 'Whom to remind today',
    question: 'Which bills are late, and when did I last ask?',
  },
  'supplier-bills-due': {
    title: 'What I must pay',
    question: 'How much money do I need this week?',
  },
  'unallocated-credits': {
    title: 'Advances not adjusted',
    question: 'Which money or credit is not set against a bill?',
  },
  'sales-by-customer': {
    title: 'My best customers',
    question: 'Who buys most and earns me most?',
  },
  'party-group-summary': {
    title: 'Business by group',
    question: 'Which route or group buys, and which pays?',
  },
  'inactive-customers': {
    title: 'Who stopped coming',
    question: 'Whom should I call back?',
  },
  'customer-payment-speed': {
    title: 'Who pays on time',
    question: 'Who deserves more credit?',
  },
  'stock-valuation': {
    title: 'What my stock is worth',
    question: 'How much money is on the shelves?',
  },
  'stock-by-store': {
    title: 'Which shop has it',
    question: 'Where is each item?',
  },
  'stock-movement-summary': {
    title: 'Stock in and out',
    question: 'How did opening stock become closing stock?',
  },
  'low-stock': {
    title: 'What to reorder',
    question: 'What is running out?',
  },
  'negative-stock': {
    title: 'Stock below zero',
    question: 'Where is a purchase or transfer missing?',
  },
  'unsold-stock': {
    title: 'Not selling',
    question: 'What has not sold for 30, 60 or 90 days?',
  },
  'stock-ageing': {
    title: 'How old is my stock',
    question: 'How much is from last season, even if the item still sells?',
  },
  'stock-adjustments': {
    title: 'Damage and corrections',
    question: 'What changed without a bill?',
  },
  'stock-transfers': {
    title: 'Moved between shops',
    question: 'What went where?',
  },
  'item-ledger': {
    title: 'One item’s history',
    question: 'Why is its stock this figure?',
  },
  'sales-by-item': {
    title: 'What sells most',
    question: 'Which items sell most, and which are returned?',
  },
  'customer-item-rates': {
    title: 'Each customer’s rate',
    question: 'What did this customer pay for this item?',
  },
  'purchase-price-changes': {
    title: 'Costs that changed',
    question: 'Which selling prices need a review?',
  },
  'price-list': {
    title: 'Rate list',
    question: 'My prices to share, with no costs',
  },
  'item-data-errors': {
    title: 'Items to complete',
    question: 'Which items lack a price, cost or HSN, or share a barcode?',
  },
  'profit-and-loss': {
    title: 'Profit and loss',
    question: 'What did I earn, month by month?',
  },
  'profit-by-invoice': {
    title: 'Profit on each bill',
    question: 'Which bills lost money?',
  },
  'profit-by-item': {
    title: 'Profit on each item',
    question: 'Which items earn, and which only sell?',
  },
  'store-comparison': {
    title: 'Shop against shop',
    question: 'Which shop pays its way?',
  },
  'expense-register': {
    title: 'All expenses',
    question: 'What did I spend on, entry by entry?',
  },
  'expenses-by-category': {
    title: 'Where the money goes',
    question: 'Which costs are growing?',
  },
  'day-book': {
    title: 'Everything that happened',
    question: 'What was entered on this day?',
  },
  'cash-book': {
    title: 'Cash in the drawer',
    question: 'How should cash have changed each day?',
  },
  'cash-flow-by-payment-mode': {
    title: 'Money in and out',
    question: 'What moved by cash, UPI, card, bank and cheque, by payment date?',
  },
  'payment-register': {
    title: 'All payments',
    question: 'Can I find this UPI or cheque entry?',
  },

  'gstr1-summary': {
    title: 'GSTR-1 at a glance',
    question: 'What goes in each section?',
  },
  'gstr1-b2b': {
    title: 'Bills to GST customers',
    question: 'Which invoices will buyers claim credit on?',
  },
  'gstr1-b2c-large': {
    title: 'Big bills to other states',
    question: 'Which inter-state bills without a GSTIN exceed ₹1 lakh?',
  },
  'gstr1-b2c-small': {
    title: 'Counter sales for GST',
    question: 'What are my other retail sales, after returns?',
  },
  'gstr1-credit-notes': {
    title: 'Credit notes to declare',
    question: 'Which returns go into GSTR-1 one by one?',
  },
  'untaxed-sales': {
    title: 'Sales with no GST',
    question: 'What did I sell at 0% or on non-GST bills?',
  },
  'hsn-summary': {
    title: 'Sales by HSN',
    question: 'What goes in the HSN table?',
  },
  'documents-issued': {
    title: 'Bill numbers used',
    question: 'Which numbers were issued or cancelled?',
  },
  'gstr3b-summary': {
    title: 'GST to pay',
    question: 'GSTR-3B: what do my books say I owe?',
  },
  'input-tax-register': {
    title: 'GST I paid on purchases',
    question: 'What should my accountant match with GSTR-2B?',
  },
  'gst-by-rate': {
    title: 'GST by rate',
    question: 'What did I collect and pay at each rate?',
  },
  'gst-data-errors': {
    title: 'Fix before filing',
    question: 'Which bills have a mistake, or changed after the lock?',
  },
}
