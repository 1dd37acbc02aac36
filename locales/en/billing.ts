import type { billing as source } from '../es/billing';

export const billing: typeof source = {
  title: 'Pizarrón Pro',
  headline: 'Unlimited readings',
  description:
    'Scan every board, paste every message from your coach and build as many sessions as you like.',
  readingsLeft_zero: '0 free readings left',
  readingsLeft_one: '{{count}} free reading left',
  readingsLeft_other: '{{count}} free readings left',
  plans: 'Subscription plans',
  yearly: {
    name: 'Yearly',
    period: 'per year',
  },
  monthly: {
    name: 'Monthly',
    period: 'per month',
  },
  saving: 'Save {{percent}}%',
  trial: '{{days}}-day free trial',
  cancelAnytime: 'Cancel any time',
  trialSummary: '{{days}} days free, then {{price}} {{period}}. Renews automatically.',
  priceSummary: '{{price}} {{period}}. Renews automatically.',
  startTrial: 'Start free trial',
  subscribe: 'Subscribe',
  alwaysFree: {
    title: 'Always free',
    description:
      'Timers, the workout of the day, manual entry, shared links, your history, movements, plans and meals all work without a subscription.',
  },
  renewalTerms:
    "Your App Store or Google Play account is charged when you confirm, or when the trial ends. To stop the renewal, cancel in your store's subscriptions at least 24 hours before the period ends.",
  unavailable:
    'Purchases are unavailable here. Subscribe in the app installed from the App Store or Google Play.',
  productsError: "We couldn't get the prices from the store. Check your connection.",
  storeError: "The store couldn't complete the request. Try again.",
  purchased: 'You now have Pizarrón Pro.',
  pending: 'Your payment is pending. Pro starts as soon as the store confirms it.',
  restore: 'Restore purchases',
  restoring: 'Restoring…',
  restored: 'Your subscription is restored.',
  nothingToRestore: 'We found no active subscription on your store account.',
  upgrade: 'Upgrade to Pro',
  proActive: 'Pro active',
  trialEndsAt: 'Trial ends {{date}}',
  expiresAt: 'Current period ends {{date}}',
  manage: 'Manage or cancel',
};
