import type { GuidesByMovementId } from '@/lib/movements/guide-types';

export const ENDURANCE_GUIDES: GuidesByMovementId = {
  run: {
    steps: [
      {
        es: 'Corre erguido, con la vista al frente y los hombros sueltos.',
        en: 'Run tall with your eyes ahead and your shoulders loose.',
      },
      {
        es: 'Pisa debajo de la cadera con pasos cortos y ligeros.',
        en: 'Land under your hips with short, light steps.',
      },
      {
        es: 'Mueve los brazos de atrás hacia adelante y respira con ritmo.',
        en: 'Swing your arms back to front and breathe in rhythm.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Alargas la zancada y frenas con el talón.',
          en: 'You overstride and brake with your heel.',
        },
        correction: {
          es: 'Da más pasos por minuto sin cambiar la velocidad.',
          en: 'Take more steps per minute at the same speed.',
        },
      },
      {
        fault: {
          es: 'Sales demasiado rápido en la primera vuelta.',
          en: 'You go out too fast on the first lap.',
        },
        correction: {
          es: 'Arranca al paso que crees poder sostener en la última.',
          en: 'Start at the pace that you expect to hold on the last one.',
        },
      },
    ],
    scaling: [
      {
        es: 'Alterna un minuto de trote con medio minuto de caminata.',
        en: 'Alternate a minute of jogging with half a minute of walking.',
      },
      {
        movementId: 'row',
        es: 'Sin impacto: rema 500 metros por cada 400 de carrera.',
        en: 'No impact: row 500 meters for every 400 of running.',
      },
    ],
  },
  row: {
    steps: [
      {
        es: 'Ajusta las correas y empieza con las espinillas verticales y los brazos largos.',
        en: 'Tighten the straps and start with vertical shins and long arms.',
      },
      {
        es: 'Empuja con las piernas y luego inclina un poco el torso atrás.',
        en: 'Push with your legs and then lean your torso back a little.',
      },
      {
        es: 'Termina jalando el mango a las costillas bajas.',
        en: 'Finish by pulling the handle to your lower ribs.',
      },
      {
        es: 'Regresa más lento y al revés: brazos, torso y piernas.',
        en: 'Return more slowly and in reverse: arms, torso, legs.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Doblas las rodillas antes de que pase el mango.',
          en: 'You bend your knees before the handle passes them.',
        },
        correction: {
          es: 'Saca primero las manos para que la cadena viaje recta.',
          en: 'Send your hands away first so that the chain travels straight.',
        },
      },
      {
        fault: { es: 'Das muchas remadas con poca fuerza.', en: 'You take many strokes with little power.' },
        correction: {
          es: 'Quédate entre 24 y 30 por minuto y empuja más en cada una.',
          en: 'Stay between 24 and 30 a minute and push harder on each.',
        },
      },
    ],
    scaling: [
      {
        es: 'Recorta metros o calorías para acabar a la par del grupo.',
        en: 'Trim the meters or calories to finish with the group.',
      },
      {
        movementId: 'bike',
        es: 'Pedalea el mismo tiempo si remar te carga la espalda.',
        en: 'Pedal for the same time if rowing strains your back.',
      },
    ],
  },
  bike: {
    steps: [
      {
        es: 'Ajusta el asiento para que la rodilla quede apenas doblada abajo.',
        en: 'Set the seat so that your knee is barely bent at the bottom.',
      },
      {
        es: 'Arranca fuerte unos segundos para echar a andar el ventilador.',
        en: 'Start hard for a few seconds to get the fan going.',
      },
      {
        es: 'Mantén una cadencia pareja y, si tiene manubrios móviles, empújalos y jálalos.',
        en: 'Hold an even cadence and, if it has moving handles, push and pull them.',
      },
    ],
    faults: [
      {
        fault: { es: 'Pedaleas con el asiento muy bajo.', en: 'You pedal with the seat too low.' },
        correction: {
          es: 'Súbelo a la altura de tu cadera estando de pie.',
          en: 'Raise it to the height of your hip when standing.',
        },
      },
      {
        fault: {
          es: 'Te vacías en los primeros veinte segundos.',
          en: 'You empty the tank in the first twenty seconds.',
        },
        correction: {
          es: 'Escoge unas revoluciones en la pantalla y no te salgas de ahí.',
          en: 'Pick an RPM on the screen and stay on it.',
        },
      },
    ],
    scaling: [
      {
        es: 'Haz dos tercios de las calorías o pon un tope de tiempo.',
        en: 'Do two thirds of the calories or set a time limit.',
      },
      {
        movementId: 'row',
        es: 'Cambia caloría por caloría si no hay bici.',
        en: 'Swap calorie for calorie if there is no bike.',
      },
    ],
  },
  'ski-erg': {
    steps: [
      {
        es: 'Toma las agarraderas arriba de la frente, con los codos algo doblados.',
        en: 'Hold the handles above your forehead with slightly bent elbows.',
      },
      {
        es: 'Deja caer tu peso sobre ellas cerrando abdomen y cadera.',
        en: 'Drop your weight onto them by closing your abs and hips.',
      },
      { es: 'Termina con las manos junto a los muslos.', en: 'Finish with your hands beside your thighs.' },
      {
        es: 'Vuelve a crecer subiendo los brazos relajados.',
        en: 'Grow tall again, bringing your arms up relaxed.',
      },
    ],
    faults: [
      {
        fault: { es: 'Jalas solo con los tríceps.', en: 'You pull with your triceps alone.' },
        correction: {
          es: 'Inicia con el tronco y deja los brazos para el final.',
          en: 'Start with your trunk and save your arms for the end.',
        },
      },
      {
        fault: { es: 'Haces una sentadilla en cada jalón.', en: 'You squat on every pull.' },
        correction: {
          es: 'Manda la cadera atrás con poca flexión de rodillas.',
          en: 'Send your hips back with little knee bend.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'row',
        es: 'Cubre los mismos metros si no tienes la máquina.',
        en: 'Cover the same meters if you do not have the machine.',
      },
      {
        movementId: 'ball-slam',
        es: 'Repite el gesto de arriba abajo con un balón ligero.',
        en: 'Repeats the top-to-bottom action with a light ball.',
      },
    ],
  },
  'shuttle-run': {
    steps: [
      {
        es: 'Marca dos líneas a la distancia que diga el pizarrón.',
        en: 'Mark two lines at the distance on the board.',
      },
      {
        es: 'Corre a la primera y acorta los pasos para frenar.',
        en: 'Run to the first and shorten your steps to slow down.',
      },
      {
        es: 'Cruza con los pies, toca el piso y sal hacia la otra.',
        en: 'Get your feet across, touch the floor and take off for the other.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Tocas el suelo con las piernas estiradas.',
          en: 'You touch the ground with straight legs.',
        },
        correction: {
          es: 'Baja la cadera para salir ya empujando.',
          en: 'Drop your hips so that you leave already pushing.',
        },
      },
      {
        fault: { es: 'Frenas siempre con la misma pierna.', en: 'You always brake on the same leg.' },
        correction: {
          es: 'Alterna el lado del giro en cada línea.',
          en: 'Alternate the side that you turn to at each line.',
        },
      },
    ],
    scaling: [
      {
        movementId: 'run',
        es: 'Haz la distancia total de corrido, sin cambios de dirección.',
        en: 'Do the total distance in one go, with no changes of direction.',
      },
      {
        es: 'Rodea un cono trotando en vez de tocar el piso.',
        en: 'Jog around a cone instead of touching the floor.',
      },
    ],
  },
  swim: {
    steps: [
      {
        es: 'Nada donde haya salvavidas, con el cuerpo horizontal y la vista al fondo.',
        en: 'Swim where there is a lifeguard, with your body flat and your eyes on the bottom.',
      },
      {
        es: 'Estira un brazo al frente y jala el agua hasta el muslo.',
        en: 'Reach one arm forward and pull the water to your thigh.',
      },
      {
        es: 'Patea corto desde la cadera y gira la cabeza de lado para respirar.',
        en: 'Kick small from the hips and turn your head sideways to breathe.',
      },
    ],
    faults: [
      {
        fault: {
          es: 'Sacas la cabeza al frente y se hunden las piernas.',
          en: 'You lift your head forward and your legs sink.',
        },
        correction: {
          es: 'Rota el cuerpo y deja una oreja dentro del agua.',
          en: 'Roll your body and leave one ear in the water.',
        },
      },
      {
        fault: { es: 'Aguantas el aire bajo el agua.', en: 'You hold your breath underwater.' },
        correction: {
          es: 'Suéltalo en burbujas para solo inhalar al girar.',
          en: 'Let it out in bubbles so that you only inhale when you turn.',
        },
      },
    ],
    scaling: [
      {
        es: 'Usa una tabla y descansa en la orilla después de cada largo.',
        en: 'Use a kickboard and rest at the wall after each length.',
      },
      {
        movementId: 'row',
        es: 'Si no nadas con soltura, rema durante el mismo tiempo.',
        en: 'If you are not a confident swimmer, row for the same time.',
      },
    ],
  },
  ruck: {
    steps: [
      {
        es: 'Acomoda el peso alto en la mochila y pegado a la espalda.',
        en: 'Pack the weight high and close to your back.',
      },
      { es: 'Aprieta los tirantes hasta que no rebote.', en: 'Tighten the straps until it does not bounce.' },
      {
        es: 'Camina a paso vivo, siempre con un pie en el suelo.',
        en: 'Walk briskly, always with one foot on the ground.',
      },
    ],
    faults: [
      {
        fault: { es: 'Vas doblado bajo la mochila.', en: 'You walk bent under the pack.' },
        correction: {
          es: 'Quítale peso hasta poder mirar al horizonte.',
          en: 'Take weight out until you can look at the horizon.',
        },
      },
      {
        fault: {
          es: 'Aumentas carga y distancia a la vez.',
          en: 'You increase the load and the distance together.',
        },
        correction: {
          es: 'Sube solo una de las dos por semana.',
          en: 'Raise only one of the two each week.',
        },
      },
    ],
    scaling: [
      { es: 'Empieza con cinco kilos en terreno plano.', en: 'Start with five kilos on flat ground.' },
      { es: 'Haz la misma ruta sin mochila.', en: 'Walk the same route with no pack.' },
    ],
  },
};
