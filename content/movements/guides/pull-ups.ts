import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const PULL_UPS_GUIDES: GuidesByMovementId = {
  'pull-up': {
    steps: [
      {
        es: 'Cuélgate con las manos un poco más abiertas que los hombros y los brazos estirados.',
        en: 'Hang with your hands a little wider than your shoulders and your arms straight.',
      },
      {
        es: 'Balancéate desde los hombros, pasando de arco a hollow.',
        en: 'Swing from your shoulders, moving from arch to hollow.',
      },
      {
        es: 'Cuando estés atrás, sube la cadera y jala hasta pasar la barbilla sobre la barra.',
        en: 'At the back of the swing, pop your hips and pull until your chin clears the bar.',
      },
      {
        es: 'Empújate lejos de la barra para caer en el siguiente balanceo.',
        en: 'Push away from the bar to fall into the next swing.',
      },
    ],
    faults: [
      {
        fault: { es: 'Pataleas y pierdes el ritmo.', en: 'You kick around and lose the rhythm.' },
        correction: {
          es: 'Junta los pies, estira las piernas y haz más chico el balanceo.',
          en: 'Put your feet together, straighten your legs and make the swing smaller.',
        },
      },
      {
        fault: { es: 'Caes de golpe sobre los hombros sueltos.', en: 'You drop hard onto slack shoulders.' },
        correction: {
          es: 'Frena la bajada y logra unas estrictas antes de usar kipping.',
          en: 'Slow the descent, and earn a few strict reps before kipping.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'banded-pull-up',
        es: 'La liga te quita peso y conservas todo el recorrido.',
        en: 'The band takes weight off and you keep the full range.',
      },
      {
        movementId: 'jumping-pull-up',
        es: 'Mantiene el ritmo del WOD con ayuda de las piernas.',
        en: 'Keeps the pace of the workout with help from your legs.',
      },
      {
        movementId: 'ring-row',
        es: 'El punto de partida si aún no aguantas colgado.',
        en: 'The place to start if you cannot hang yet.',
      },
    ],
  },
  'strict-pull-up': {
    steps: [
      {
        es: 'Cuélgate quieto, con las palmas al frente y los pies un poco adelante.',
        en: 'Hang still with your palms forward and your feet slightly in front.',
      },
      {
        es: 'Baja los hombros y lleva los codos hacia las costillas.',
        en: 'Pull your shoulders down and drive your elbows toward your ribs.',
      },
      {
        es: 'Pasa la barbilla sin impulso y desciende hasta estirar los brazos.',
        en: 'Clear the bar with no momentum and descend to straight arms.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Estiras el cuello para alcanzar la barra.',
          en: 'You crane your neck to reach the bar.',
        },
        correction: {
          es: 'Mira al frente y sigue jalando con la espalda.',
          en: 'Look ahead and keep pulling with your back.',
        },
      },
      {
        fault: { es: 'Te quedas a media bajada.', en: 'You stop halfway down.' },
        correction: {
          es: 'Haz menos repeticiones, pero abre los codos por completo en todas.',
          en: 'Do fewer reps, but open your elbows fully on all of them.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'negative-pull-up',
        es: 'Bajar lento construye la fuerza para subir.',
        en: 'Lowering slowly builds the strength to go up.',
      },
      {
        movementId: 'banded-pull-up',
        es: 'Escoge una liga que te deje hacer cinco limpias.',
        en: 'Pick a band that allows five clean reps.',
      },
    ],
  },
  'chest-to-bar-pull-up': {
    steps: [
      {
        es: 'Toma la barra un poco más abierto que en tu pull-up.',
        en: 'Grip the bar a little wider than for your pull-up.',
      },
      {
        es: 'Haz un kip amplio y lanza la cadera hacia arriba.',
        en: 'Make a big kip and throw your hips upward.',
      },
      {
        es: 'Lleva los codos atrás hasta tocar la barra debajo de las clavículas.',
        en: 'Drive your elbows back until you touch the bar below your collarbones.',
      },
      { es: 'Aléjate al bajar para volver al arco.', en: 'Push away as you descend to return to the arch.' },
    ],
    faults: [
      {
        fault: { es: 'Llegas a la altura, pero no tocas.', en: 'You get the height but make no contact.' },
        correction: {
          es: 'Inclínate atrás y saca el pecho al final del jalón.',
          en: 'Lean back and lift your chest at the end of the pull.',
        },
      },
      {
        fault: { es: 'Jalas antes de que la cadera empuje.', en: 'You pull before your hips drive.' },
        correction: {
          es: 'Espera el instante en que te sientes ligero.',
          en: 'Wait for the instant when you feel weightless.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'pull-up',
        es: 'Basta con que la barbilla pase la barra.',
        en: 'Your chin only has to clear the bar.',
      },
      {
        movementId: 'jumping-pull-up',
        es: 'Salta desde un cajón hasta tocar con el pecho.',
        en: 'Jump from a box until your chest touches.',
      },
    ],
  },
  'chin-up': {
    steps: [
      {
        es: 'Agarra la barra con las palmas hacia ti, al ancho de los hombros.',
        en: 'Grab the bar with your palms toward you, shoulder-width apart.',
      },
      {
        es: 'Jala con los codos por delante hasta librarla con la barbilla.',
        en: 'Pull with your elbows in front until your chin is over it.',
      },
      { es: 'Baja en dos segundos hasta quedar colgado.', en: 'Take two seconds to lower to a hang.' },
    ],
    faults: [
      {
        fault: { es: 'Los hombros se cierran al llegar arriba.', en: 'Your shoulders curl in at the top.' },
        correction: {
          es: 'Dirige las clavículas a la barra, con el pecho abierto.',
          en: 'Aim your collarbones at the bar with an open chest.',
        },
      },
      {
        fault: { es: 'Subes las rodillas para ayudarte.', en: 'You hike your knees to help.' },
        correction: {
          es: 'Aprieta una toalla entre los pies con las piernas rectas.',
          en: 'Squeeze a towel between your feet with straight legs.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'banded-pull-up',
        es: 'Usa la liga con las palmas hacia ti.',
        en: 'Use the band with your palms facing you.',
      },
      {
        movementId: 'chin-over-bar-hold',
        es: 'Hazte fuerte primero en la posición final.',
        en: 'Get strong in the finish position first.',
      },
    ],
  },
  'weighted-pull-up': {
    steps: [
      {
        es: 'Cuelga el peso de un cinturón o aprieta una mancuerna entre los muslos.',
        en: 'Hang the weight from a belt or squeeze a dumbbell between your thighs.',
      },
      {
        es: 'Espera a que deje de moverse y jala estricto hasta pasar la barbilla.',
        en: 'Wait for it to stop moving and pull strictly until your chin clears.',
      },
      {
        es: 'Desciende con control y bájate a un cajón al terminar.',
        en: 'Descend under control and step onto a box when you finish.',
      },
    ],
    faults: [
      {
        fault: { es: 'El lastre se columpia entre repeticiones.', en: 'The load swings between reps.' },
        correction: {
          es: 'Acorta la cadena y haz una pausa abajo.',
          en: 'Shorten the chain and pause at the bottom.',
        },
      },
      {
        fault: { es: 'Agregas kilos y pierdes recorrido.', en: 'You add weight and lose range.' },
        correction: {
          es: 'Sube de uno o dos kilos a la vez, solo si llegas hasta arriba.',
          en: 'Add a kilo or two at a time, only if you reach the top.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'strict-pull-up',
        es: 'Llega a ocho seguidas antes de ponerte lastre.',
        en: 'Reach eight in a row before adding load.',
      },
      {
        movementId: 'negative-pull-up',
        es: 'Una bajada de cinco segundos da intensidad sin peso extra.',
        en: 'A five-second descent adds intensity with no extra weight.',
      },
    ],
  },
  'l-pull-up': {
    steps: [
      {
        es: 'Colgado, sube las piernas rectas hasta formar una L.',
        en: 'From a hang, raise your straight legs to form an L.',
      },
      {
        es: 'Jala hasta pasar la barbilla sin que bajen los talones.',
        en: 'Pull until your chin clears without letting your heels drop.',
      },
      { es: 'Estira los brazos conservando la escuadra.', en: 'Straighten your arms while holding the L.' },
    ],
    faults: [
      {
        fault: { es: 'Las piernas caen al empezar el jalón.', en: 'Your legs fall as the pull starts.' },
        correction: {
          es: 'Aprieta los muslos y haz series más cortas.',
          en: 'Tighten your quads and do shorter sets.',
        },
      },
      {
        fault: { es: 'Dejas los codos doblados abajo.', en: 'You keep your elbows bent at the bottom.' },
        correction: {
          es: 'Baja hasta que los brazos queden junto a las orejas.',
          en: 'Lower until your arms are beside your ears.',
        },
      },
    ],
    scaling: [
      { es: 'Encoge las rodillas o estira una sola pierna.', en: 'Tuck your knees or extend just one leg.' },
      {
        movementId: 'strict-pull-up',
        es: 'Haz el jalón con las piernas abajo y trabaja el abdomen aparte.',
        en: 'Pull with your legs down and train your abs separately.',
      },
    ],
  },
  'jumping-pull-up': {
    steps: [
      {
        es: 'Párate en un cajón de modo que la barra te llegue a medio antebrazo.',
        en: 'Stand on a box so that the bar is level with your mid-forearm.',
      },
      {
        es: 'Tómala y dobla las rodillas hasta estirar los brazos.',
        en: 'Grip it and bend your knees until your arms are straight.',
      },
      {
        es: 'Salta y jala a la vez para pasar la barbilla, y cae sobre los pies.',
        en: 'Jump and pull together to get your chin over, then land on your feet.',
      },
    ],
    faults: [
      {
        fault: { es: 'Frenas cada bajada en series largas.', en: 'You resist every descent in long sets.' },
        correction: {
          es: 'Deja que las piernas reciban el peso para no sobrecargar los brazos.',
          en: 'Let your legs take the weight so that you do not overload your arms.',
        },
      },
      {
        fault: { es: 'Empiezas con los codos flexionados.', en: 'You start with bent elbows.' },
        correction: {
          es: 'Agáchate hasta colgar antes de cada salto.',
          en: 'Sink to a hang before each jump.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'ring-row',
        es: 'Sin saltos y con los pies siempre en el piso.',
        en: 'No jumping, and your feet stay on the floor.',
      },
      {
        es: 'Sube la altura del cajón para tener la barra más cerca.',
        en: 'Raise the box to bring the bar closer.',
      },
    ],
  },
  'burpee-pull-up': {
    steps: [
      { es: 'Haz un burpee justo debajo de la barra.', en: 'Do a burpee right underneath the bar.' },
      {
        es: 'Al levantarte, mírala y salta a agarrarla.',
        en: 'As you get up, look at it and jump to grab it.',
      },
      {
        es: 'Aprovecha el salto para jalar hasta pasar la barbilla.',
        en: 'Use the jump to pull until your chin is over.',
      },
    ],
    faults: [
      {
        fault: { es: 'Te quedas colgado y pierdes el impulso.', en: 'You hang and lose the momentum.' },
        correction: {
          es: 'Empieza a jalar en cuanto las manos toquen.',
          en: 'Start pulling the moment that your hands touch.',
        },
      },
      {
        fault: { es: 'Te levantas lejos de la barra.', en: 'You stand up far from the bar.' },
        correction: {
          es: 'Marca el piso bajo ella y lleva ahí los pies.',
          en: 'Mark the floor beneath it and bring your feet there.',
        },
      },
    ],
    scaling: [
      {
        es: 'Usa una barra más baja para que el salto haga casi todo.',
        en: 'Use a lower bar so that the jump does most of the work.',
      },
      {
        movementId: 'burpee',
        es: 'Termina tocando la barra con las dos manos.',
        en: 'Finish by touching the bar with both hands.',
      },
    ],
  },
  'ring-row': {
    steps: [
      {
        es: 'Toma las anillas y recuéstate con los brazos estirados y el cuerpo recto.',
        en: 'Hold the rings and lean back with straight arms and a straight body.',
      },
      {
        es: 'Jala hasta que toquen los lados del pecho.',
        en: 'Pull until they touch the sides of your chest.',
      },
      {
        es: 'Regresa despacio, firme de la cabeza a los talones.',
        en: 'Return slowly, rigid from head to heels.',
      },
    ],
    faults: [
      {
        fault: { es: 'La cadera se cuelga o da un empujón.', en: 'Your hips sag or thrust.' },
        correction: {
          es: 'Aprieta los glúteos y sube en una sola pieza.',
          en: 'Squeeze your glutes and rise in one piece.',
        },
      },
      {
        fault: { es: 'Las anillas no llegan al pecho.', en: 'The rings do not reach your chest.' },
        correction: {
          es: 'Ponte más vertical hasta completar el jalón.',
          en: 'Stand more upright until you can finish the pull.',
        },
      },
    ],
    scaling: [
      {
        es: 'Dobla las rodillas y apoya toda la planta para ayudarte.',
        en: 'Bend your knees and plant your feet to help yourself.',
      },
      {
        movementId: 'dumbbell-row',
        es: 'Te deja escoger el peso exacto que jalas.',
        en: 'Lets you choose exactly how much you pull.',
      },
    ],
  },
};
