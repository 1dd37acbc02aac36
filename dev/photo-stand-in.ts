import type { LocalizedText } from '@/lib/text/language';
import type { ModelClient } from '@/server/model/model-client';

const TITLES: LocalizedText = {
  es: 'Ejemplo: foto no leída (no hay modelo)',
  en: 'Stand-in: photo not read (no model)',
};

/** Answers every photo with the same workout, whose title says that the photo was not read. */
export const readPhotoWithStandIn: ModelClient = async ({ language }) => ({
  title: TITLES[language],
  parts: [
    {
      format: 'forTime',
      repScheme: [21, 15, 9],
      timeCapSec: 600,
      lines: [
        { sourceText: 'Thrusters 95/65 lb', name: 'Thrusters', loads: [95, 65], loadUnit: 'lb' },
        { sourceText: 'Pull-ups', name: 'Pull-ups' },
      ],
    },
  ],
});
