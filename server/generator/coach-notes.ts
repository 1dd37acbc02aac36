import type { LocalizedText } from '@/lib/text/language';

export const COACH_NOTES = {
  amrap: {
    es: 'Ritmo parejo: que la última ronda salga como la primera.',
    en: 'Even pace: your last round should match your first.',
  },
  repeatedAmrap: {
    es: 'Empieza de cero en cada bloque e intenta igualar el primero.',
    en: 'Start over in each block and try to match the first.',
  },
  rounds: {
    es: 'Sal con calma y aprieta en la última ronda.',
    en: 'Start calmly and push in the last round.',
  },
  repScheme: {
    es: 'Parte las series grandes antes de llegar al fallo.',
    en: 'Break the big sets before you reach failure.',
  },
  emom: {
    es: 'Si no te sobran 15 segundos por minuto, baja la cantidad.',
    en: 'If you have under 15 seconds left each minute, do less.',
  },
  intervals: {
    es: 'Busca un número que puedas repetir en cada vuelta.',
    en: 'Find a number that you can repeat on every lap.',
  },
  race: {
    es: 'Corre todos los tramos al mismo ritmo y entra directo a la estación.',
    en: 'Hold one pace on every run and go straight into the station.',
  },
  lift: {
    es: 'Llega a la carga con series ligeras y ajústala para que te sobren 2 reps.',
    en: 'Build up with light sets, and adjust the load to leave 2 reps in reserve.',
  },
  superset: {
    es: 'Haz los ejercicios seguidos, con control, y descansa al final de cada serie.',
    en: 'Do the exercises back to back, under control, and rest after each set.',
  },
  skill: {
    es: 'Calidad antes que cantidad: aquí no vienes a cansarte.',
    en: 'Quality over quantity: this should not tire you.',
  },
  easyCardio: { es: 'A un ritmo que te deje platicar.', en: 'At a pace that lets you talk.' },
  hardCardio: {
    es: 'Fuerte, 8 de 10, con la misma distancia en cada intervalo.',
    en: 'Hard, 8 out of 10, covering the same distance in each interval.',
  },
  cooldown: {
    es: 'Muévete despacio y respira por la nariz.',
    en: 'Move slowly and breathe through your nose.',
  },
} satisfies Record<string, LocalizedText>;
