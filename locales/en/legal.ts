import type { legal as source } from '../es/legal';

export const legal: typeof source = {
  unnamedProvider: 'an outside provider',
  privacy: {
    title: 'Privacy',
    sections: {
      device: {
        heading: 'What stays on your phone',
        body: 'Pizarrón has no accounts, advertising or analytics. Your profile, workouts, photos, results, plans and meals are stored on your phone, and may be included in its system backup.',
      },
      readings: {
        heading: 'What a reading sends',
        body: 'When you tap Read or Generate, our server receives the photo, the text or your time and equipment, along with your sport, level, goal, language and a random install identifier. Your body weight and results are never sent.',
      },
      model: {
        heading: 'Artificial intelligence',
        body: 'To read or build the workout, the server may pass that content, without the identifier, to the AI model of {{provider}}, which handles it under its own terms. Crop out names and faces before you send a photo.',
      },
      server: {
        heading: 'What the server keeps',
        body: 'It keeps no photos, texts or workouts. It holds the identifier and your IP address in memory for a few minutes to limit abuse. Its logs have only technical data, such as the outcome and duration of each request.',
      },
      sharing: {
        heading: 'Links and purchases',
        body: 'A shared link contains only the workout, and anyone who has it can read it. The App Store or Google Play processes payments: we never see your payment details.',
      },
      control: {
        heading: 'You decide',
        body: 'In Settings you can export your data or delete all of it. The camera is used only when you scan, and notifications only if you turn them on.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    sections: {
      guidance: {
        heading: 'General guidance',
        body: 'Pizarrón gives no medical advice and does not replace a coach or a health professional. Train within your ability, stop if you feel pain, and ask a professional if you are injured, allergic, ill or pregnant.',
      },
      accuracy: {
        heading: 'Check each reading',
        body: 'Readings are automatic and can be wrong. Check movements, reps and loads before you start. Send only photos and texts that you have permission to use.',
      },
      quota: {
        heading: 'Free and Pro',
        body: 'You get {{readingLimit}} free readings across photos, texts and built sessions; only successful ones count. Pro removes that limit. Readings need a connection, and the service may pause them when there are too many requests. Everything else is free.',
      },
      renewal: {
        heading: 'Renewal and cancellation',
        body: 'Pro is a monthly or yearly subscription that renews at the price the store shows until you cancel it there. The free trial becomes a paid subscription unless you cancel at least 24 hours before it ends. Deleting the app does not cancel it. The store handles refunds.',
      },
      data: {
        heading: 'Your data is yours',
        body: 'If Pro ends, you keep your whole history. We hold no copy of your data, so export a backup before you change phones.',
      },
    },
  },
};
