/** Maps a topic to texts that are read in full, each followed by the summary of every part. */
export const EXAMPLES = {
  'For Time': [
    [
      "*WOD martes*\n3 rondas por tiempo (TC 15')\n400 mts run\n21 KB swings 24/16 kg\n12 pull ups",
      'forTime rounds=3 timeCapSec=900: 400 m run; 21 kettlebell-swing 24/16 kg; 12 pull-up',
    ],
    [
      'LUNES 3/8\n5 RDS\n10 WB 20/14\n10 BJ 24/20\n200 RUN\nCAP 15',
      'forTime rounds=5 timeCapSec=900: 10 wall-ball 20/14 lb; 10 box-jump; 200 m run',
    ],
    [
      '6 RFT: 50 doubles, 30 su, 9 T2B\nMáximo 20 min',
      'forTime rounds=6 timeCapSec=1200: 50 double-under; 30 single-under; 9 toes-to-bar',
    ],
    ['2 rds time\n8 dips\n8 pistols', 'forTime rounds=2: 8 dip; 8 pistol'],
    ['10 burpees\n30 sit ups\nx5 rounds', 'forTime rounds=5: 10 burpee; 30 sit-up'],
    ['3x\n400m run\n10 c2b', 'forTime rounds=3: 400 m run; 10 chest-to-bar-pull-up'],
    ['(200m run + 10 pull ups) x 4', 'forTime rounds=4: 200 m run; 10 pull-up'],
    ['4 x (200m run + 10 pull ups)', 'forTime rounds=4: 200 m run; 10 pull-up'],
    [
      'Cuatro rondas por tiempo de veinte sentadillas y diez burpees',
      'forTime rounds=4: 20 air-squat; 10 burpee',
    ],
    [
      '5 rounds, rest 1 min after each round\n10 dips\n10 burpees',
      'forTime restSec=60 rounds=5: 10 dip; 10 burpee',
    ],
    ['For time\n30 burpees\nrest 1:00\n30 dips', 'forTime: 30 burpee; rest 1:00; 30 dip'],
    ['Corran 5 km a ritmo cómodo', 'forTime: 5000 m run'],
    [
      '3 rondaz por tienpo\n15 sentadiyas\n9 dedlifts 100kg',
      'forTime rounds=3: 15 air-squat; 9 deadlift 100 kg',
    ],
    [
      'For Time21 Deadlifts 185/135 lb400m RunTime cap 12 min',
      'forTime timeCapSec=720: 21 deadlift 185/135 lb; 400 m run',
    ],
  ],
  'rep schemes': [
    [
      '9-7-5\nMU\nSQ SNATCH 135/95\n12 MIN CAP',
      'forTime repScheme=9,7,5 timeCapSec=720: muscle-up; squat-snatch 135/95 lb',
    ],
    ['18, 12, 6 de thrusters (40/30 kg) y burpees', 'forTime repScheme=18,12,6: thruster 40/30 kg; burpee'],
    ['Escalera del 5 al 1\nDominadas\nBurpees', 'forTime repScheme=5,4,3,2,1: pull-up; burpee'],
    ['2-4-6...12\nDips\nThrusters 95', 'forTime repScheme=2,4,6,8,10,12: dip; thruster 95 lb'],
    ['Burpees\nSit ups\n24 / 18 / 12', 'forTime repScheme=24,18,12: burpee; sit-up'],
    ['21-15-9 thrusters\n9-15-21 pull ups', 'forTime: 21-15-9 thruster; 9-15-21 pull-up'],
    [
      'AMRAP 10\n3-6-9…\nthrusters\nC2B',
      'amrap repIncrement=3 repScheme=3,6,9 timeCapSec=600: thruster; chest-to-bar-pull-up',
    ],
    [
      'AMRAP 7\n2 dips\n2 burpees\n+2 reps cada ronda',
      'amrap repIncrement=2 timeCapSec=420: 2 dip; 2 burpee',
    ],
  ],
  'buy-ins and inner rounds': [
    [
      'Por tiempo\nEntrada: 50 cal bici\n40 pull ups\nSalida: 50 cal remo',
      'forTime: buyIn 50 cal bike; 40 pull-up; cashOut 50 cal row',
    ],
    [
      'For time\nBuy in:\n1k row\nthen\n3 rounds\n10 dips\nthen\n600m run\nCap 20',
      'forTime rounds=3 timeCapSec=1200: buyIn 1000 m row; 10 dip; cashOut 600 m run',
    ],
    [
      'For time\n400m run\n2 rounds: 10 dips, 10 push ups\n400m run',
      'forTime rounds=2: buyIn 400 m run; 10 dip; 10 push-up; cashOut 400 m run',
    ],
    [
      'For time\n3 rounds\n8 cleans\n2 rounds\n6 jerks\nbarra: 60/40 kg',
      'forTime: 3x 8 clean 60/40 kg; 2x 6 jerk 60/40 kg',
    ],
    [
      'For time\n9-6-3\nDips\nBurpees\ninto\n4-2\nPistols\n100m run',
      'forTime: 9 dip; 9 burpee; 6 dip; 6 burpee; 3 dip; 3 burpee; 4 pistol; 100 m run; 2 pistol; 100 m run',
    ],
    [
      'AMRAP 6\n2 rounds of\n8 dips\n8 pistols\nmax burpees',
      'amrap timeCapSec=360: 2x 8 dip; 2x 8 pistol; Max burpee',
    ],
  ],
  AMRAP: [
    ['AMRAP 12: 10 wall balls, 10 box jumps', 'amrap timeCapSec=720: 10 wall-ball; 10 box-jump'],
    [
      'En 15 minutos hagan todas las rondas que puedan de 5 dominadas y 15 sentadillas 💪',
      'amrap timeCapSec=900: 5 pull-up; 15 air-squat',
    ],
    [
      "amarp de 7' 👉 7 thrusters (35/25) 👉 7 burpees",
      'amrap timeCapSec=420: 7 thruster 35/25 kg; 7 burpee',
    ],
    [
      'AMRAP 9m\n12/9 cal bike/ski\n10 pull ups o 15 ring rows, 8 dips',
      'amrap timeCapSec=540: 12/9 cal bike; 10 pull-up; 8 dip',
    ],
    ['10:00-18:00 AMRAP\n10 - burpees\n* 10 sit ups', 'amrap timeCapSec=480: 10 burpee; 10 sit-up'],
    ['7 min max burpees', 'amrap timeCapSec=420: Max burpee'],
    [
      '3 x AMRAP 4 min, 2 min rest\n10 burpees\n10 cal row',
      'amrap repeatCount=3 repeatRestSec=120 timeCapSec=240: 10 burpee; 10 cal row',
    ],
    ['AMRAP 3\n10 burpees\n10 dips\nRepeat 4 times', 'amrap repeatCount=4 timeCapSec=180: 10 burpee; 10 dip'],
    ['~AMRAP 15~ AMRAP 12\n10 dips 10 burpees', 'amrap timeCapSec=720: 10 dip; 10 burpee'],
  ],
  EMOM: [
    [
      "EMOM 14'\nNones: 12 cal remo\nPares: 10 thrusters 30 kg",
      'emom rounds=14 workSec=60: #1 12 cal row; #2 10 thruster 30 kg',
    ],
    [
      'emom 12 min 1: 10 burpees min 2: 15 wall balls min 3: rest',
      'emom rounds=12 workSec=60: #1 10 burpee; #2 15 wall-ball; #3 rest',
    ],
    ['EMOM x 5 rondas\n1️⃣ 40" plancha\n2️⃣ 8 fondos', 'emom rounds=10 workSec=60: #1 40 s plank; #2 8 dip'],
    ['Alt EMOM x 10\nO: 10 T2B\nE: 10 dips', 'emom rounds=10 workSec=60: #1 10 toes-to-bar; #2 10 dip'],
    ['EMOM 12 (6 vueltas)\n5 dips\n5 burpees', 'emom rounds=12 workSec=60: #1 5 dip; #2 5 burpee'],
    ['EMOM 12\n5 dips\n5 burpees', 'emom rounds=12 workSec=60: 5 dip; 5 burpee'],
    [
      'EMOM 12\n12 burpees\n15 wall balls\n14 cal row',
      'emom rounds=12 workSec=60: #1 12 burpee; #2 15 wall-ball; #3 14 cal row',
    ],
    [
      'Every minute for 9 minutes, alternating: 4 dips, 4 pistols, rest',
      'emom rounds=9 workSec=60: #1 4 dip; #2 4 pistol; #3 rest',
    ],
    ['EMOM 10, 40s on / 20s off\nburpees', 'emom rounds=10 workSec=60: burpee'],
    [
      'E2MOM 20: 200m run + 5 squat cleans 70/50kg',
      'emom rounds=10 workSec=120: 200 m run; 5 squat-clean 70/50 kg',
    ],
    ['E90 x 10\n1 snatch @ 80%', 'emom rounds=10 workSec=90: 1 snatch 80%'],
    ['3 cleans al 70%\nCada minuto y medio durante 12 min', 'emom rounds=8 workSec=90: 3 clean 70%'],
    ['Death by burpees\nMin 1: 1 burpee, min 2: 2 burpees y así', 'emom repIncrement=1 workSec=60: burpee'],
  ],
  'Tabata and intervals': [
    ['Tabata thrusters @ 65/45 lb', 'tabata restSec=10 rounds=8 workSec=20: thruster 65/45 lb'],
    [
      'TABATA 45/15 x 12\nplank / jump squats',
      'tabata restSec=15 rounds=12 workSec=45: #1 plank; #2 jump-squat',
    ],
    [
      'TABATAS\n1. Burpees\n2. Fondos\n1 min de descanso entre tabatas',
      'tabata restSec=10 rounds=8 workSec=20: burpee',
      'tabata restSec=10 rounds=8 workSec=20: dip',
    ],
    [
      'Intervalos 40x20, 12 rondas\nRemo\nBurpees',
      'intervals restSec=20 rounds=12 workSec=40: #1 row; #2 burpee',
    ],
    ['Ski erg: 30 on 30 off for 10 minutes', 'intervals restSec=30 rounds=10 workSec=30: ski-erg'],
    ['Remo 8 x 45"/15"', 'intervals restSec=15 rounds=8 workSec=45: row'],
    ['Bici 30/30 x 10', 'intervals restSec=30 rounds=10 workSec=30: bike'],
    ['Bike intervals\n6 sets\n:40 hard / :80 easy', 'intervals restSec=80 rounds=6 workSec=40: bike'],
    ['5 x 3 min bike, 1 min easy between', 'intervals restSec=60 rounds=5 workSec=180: bike'],
    ['Remo 5x500m @ 1:55/500m descansando 2\'30" entre series', 'intervals restSec=150 rounds=5: 500 m row'],
    ["1000 m en remo x 3, con 3' de descanso", 'intervals restSec=180 rounds=3: 1000 m row'],
    [
      'Trabajo 45 seg · Descanso 15 seg · Rondas 16\nEstación 1: ski\nEstación 2: wall balls 6kg',
      'intervals restSec=15 rounds=16 workSec=45: #1 ski-erg; #2 wall-ball 6 kg',
    ],
  ],
  strength: [
    [
      'Press de banca: 4 series de 10 repeticiones con 52,5 kg, descanso de minuto y medio',
      'strength restSec=90 rounds=4: 10 bench-press 52.5 kg',
    ],
    ['Squats 5x5 at 100kg (15 min)', 'strength rounds=5: 5 back-squat 100 kg'],
    ['5 X 5 @ 75%\nFRONT SQUAT', 'strength rounds=5: 5 front-squat 75%'],
    ['OHS 4 X 5 80K', 'strength rounds=4: 5 overhead-squat 80 kg'],
    ['Bench: 5 sets of 5 @ 185', 'strength rounds=5: 5 bench-press 185 lb'],
    ['Peso muerto 4x8, tempo 30X1, pausa de 2 seg, RPE 8', 'strength rounds=4: 8 deadlift'],
    ['Sumo deadlift\n10, 8, 6\nsubiendo peso', 'strength repScheme=10,8,6: sumo-deadlift'],
    ['En 12 minutos encuentra tu 3RM de press estricto', 'strength timeCapSec=720: 3 strict-press'],
    ['Hoy sacamos RM de peso muerto, 25 minutos', 'strength timeCapSec=1500: 1 deadlift'],
    ['split jerk 9min\nbuild to a heavy double', 'strength timeCapSec=540: 2 split-jerk'],
    ['Back squat\nSet 1: 5 @ 70%\nSet 2: 3 @ 80%', 'strength repScheme=5,3: back-squat 70%, 80%'],
    ['Back squat 3x5 @ 70%, 75%, 80%', 'strength rounds=3: 5 back-squat 70%, 75%, 80%'],
    ['Deadlift 5-3-1\n100-120-140 kg', 'strength repScheme=5,3,1: deadlift 100 kg, 120 kg, 140 kg'],
    ['Bench 60kg x 10, 70kg x 8', 'strength repScheme=10,8: bench-press 60 kg, 70 kg'],
    ['## Jerk\n62%/3\n(77%/2)2', 'strength repScheme=3,2,2: jerk 62%, 77%, 77%'],
    ['Clean 2 triples at 70%\nClean 1x1 at 80%', 'strength repScheme=3,3,1: clean 70%, 70%, 80%'],
    ['Haltero (Hang clean)\n4 rounds de 3 reps al 80% de tu clean', 'strength rounds=4: 3 hang-clean 80%'],
    [
      '5 sets:\n1 power clean + 2 front squats @ 70%',
      'strength rounds=5: 1 power-clean 70%; 2 front-squat 70%',
    ],
    [
      'A1. Bench press 4x8 @ 60kg\nA2. Ring rows 4x12\nRest 90s',
      'strength restSec=90 rounds=4: 8 bench-press 60 kg; 12 ring-row',
    ],
    [
      '3 rounds not for time\n10 GHD\n:30 side plank each side',
      'strength rounds=3: 10 ghd-sit-up; 30 s side-plank',
    ],
  ],
  Hyrox: [
    [
      'Hyrox engine x3: 600m run, 30 wall balls 6kg. 2 min rest between rounds',
      'hyrox restSec=120 rounds=3: 600 m run; 30 wall-ball 6 kg',
    ],
    [
      'HYROX SIM\nRun 1km → Farmers carry 200m (2x24kg / 2x16kg)',
      'hyrox: 1000 m run; 200 m farmers-carry 2 × 24/16 kg',
    ],
    ['HYROX class\nAMRAP 30\n400m run\n20 cal ski', 'amrap timeCapSec=1800: 400 m run; 20 cal ski-erg'],
  ],
  'units and loads': [
    [
      '4 rounds\n6 front squats\n12 DB snatches\n35 lb mujeres, 50 lb hombres',
      'forTime rounds=4: 6 front-squat; 12 dumbbell-snatch 50/35 lb',
    ],
    [
      '4 sets (1 set every 3:00)\n14/11 Ski Calories\n8 L/8 R pistols',
      'emom rounds=4 workSec=180: 14/11 cal ski-erg; 8 pistol',
    ],
    [
      "For time\nRow 1,000 m\n½ mile run\n50' walking lunge\n100 yd sled drag\n30 s sprint on the bike",
      'forTime: 1000 m row; 805 m run; 15 m walking-lunge; 91 m sled-pull; 30 s bike',
    ],
    [
      'AMRAP 8\n9 swings (2 pood)\n9 wall balls 20/14\n9 DB snatch 22.5/15\n9 DB thrusters 35s',
      'amrap timeCapSec=480: 9 kettlebell-swing 32 kg; 9 wall-ball 20/14 lb; 9 dumbbell-snatch 22.5/15 kg; 9 dumbbell-thruster 35 lb',
    ],
    [
      '5 vueltas\n10 thrusters con dos mancuernas de 15 kg\n15 wall balls (hombres 20 lb, mujeres 14 lb)',
      'forTime rounds=5: 10 dumbbell-thruster 2 × 15 kg; 15 wall-ball 20/14 lb',
    ],
    [
      '3 rounds\n10 DB snatches\n15 wall balls\n♀ 35-lb dumbbell, 14-lb ball to 9-foot target\n♂ 50-lb dumbbell, 20-lb ball to 10-foot target',
      'forTime rounds=3: 10 dumbbell-snatch 50/35 lb; 15 wall-ball 20/14 lb',
    ],
    [
      'AMRAP 12\n8 hang cleans\n8 box jumps\nAvanzados 60/40kg, 24/20\nIntermedios 45/30kg',
      'amrap timeCapSec=720: 8 hang-clean 60/40 kg; 8 box-jump',
    ],
    [
      'AMRAP 12\n8 swings\n8 jerks\nRx: 95/65, 24/16 kg',
      'amrap timeCapSec=720: 8 kettlebell-swing 24/16 kg; 8 jerk 95/65 lb',
    ],
    ['AMRAP 12\n8 deadlifts\n8 jerks\nJerks: 40 kg', 'amrap timeCapSec=720: 8 deadlift; 8 jerk 40 kg'],
  ],
  'several parts': [
    [
      'Hoy toca pierna 🦵 sentadilla frontal 5 series de 3 al 85% y después un emom de 10 min con 12 wall balls',
      'strength rounds=5: 3 front-squat 85%',
      'emom rounds=10 workSec=60: 12 wall-ball',
    ],
    [
      'A) Push press 4x6\nB) For time: 1k row, 50 burpees (cap 12)',
      'strength rounds=4: 6 push-press',
      'forTime timeCapSec=720: 1000 m row; 50 burpee',
    ],
    [
      'Fuerza\nFront squat 5x4\n\n3 rondas\n400 m run\n20 fondos',
      'strength rounds=5: 4 front-squat',
      'forTime rounds=3: 400 m run; 20 dip',
    ],
    [
      'Back squat\n5 x 5\nrest 3 min\n\nBench press\n3 x 8\n2k row for time',
      'strength restSec=180 rounds=5: 5 back-squat',
      'strength rounds=3: 8 bench-press',
      'forTime: 2000 m row',
    ],
    [
      'Bloque 1\nAMRAP 3\nmax dips\n(rest 3:00)\nBloque 2\nAMRAP 3\nmax pull ups',
      'amrap timeCapSec=180: Max dip',
      'amrap timeCapSec=180: Max pull-up',
    ],
    [
      'Fuerza: back squat 3x5 80%\nWOD: Grace',
      'strength rounds=3: 5 back-squat 80%',
      'forTime: 30 clean-and-jerk 135/95 lb',
    ],
  ],
  conversation: [
    [
      '[7:02 a. m., 14/4/2026] Coach: Buen día 🔥\n[7:03 a. m., 14/4/2026] Coach: hoy son 5 vueltas de 200 mts corriendo y 10 lagartijas, tienen 18 min',
      'forTime rounds=5 timeCapSec=1080: 200 m run; 10 push-up',
    ],
    [
      '4 rounds\n15 cal de remo\n12 cleans\nTienen 16 minutos para acabarlo, el que llegue tarde paga 20 burpees 😂',
      'forTime rounds=4 timeCapSec=960: 15 cal row; 12 clean',
    ],
    [
      'AMRAP 9\n10 cleans\n6 burpees\nLos 10 cleans van seguidos, sin soltar.\nLleguen 10 min antes\nhttps://example.com/1',
      'amrap timeCapSec=540: 10 clean; 6 burpee',
    ],
    [
      '4/15/26\n21-15-9\nDL 225/155\nDips\n\nAna 6:12\n7+12',
      'forTime repScheme=21,15,9: deadlift 225/155 lb; dip',
    ],
    [
      'WOD principiantes: 3 rondas de 10 sentadillas y 10 lagartijas',
      'forTime rounds=3: 10 air-squat; 10 push-up',
    ],
    ['Deben hacer 5 rondas de 10 burpees y 20 sentadillas', 'forTime rounds=5: 10 burpee; 20 air-squat'],
    [
      'RX\n21-15-9\nthrusters 95/65\npull ups\n\nSCALED\n15-12-9\nthrusters 65/45\nring rows',
      'forTime repScheme=21,15,9: thruster 95/65 lb; pull-up',
    ],
    [
      "Today we're doing Fran! 10 min cap",
      'forTime repScheme=21,15,9 timeCapSec=600: thruster 95/65 lb; pull-up',
    ],
  ],

  levels: [
    [
      'Nivel 1:\nEMOM 6\n5 ring rows\nNivel 3:\nEMOM 8\n3 muscle ups\nNivel 2:\nEMOM 6\n5 pull ups\n\nWOD\nAMRAP 7\n9 burpees',
      'emom rounds=8 workSec=60: 3 muscle-up',
      'amrap timeCapSec=420: 9 burpee',
    ],
    [
      'Gimnasia (Dips)\nEMOM 6\nNivel 1: 4 lagartijas\nNivel 2: 7 ring dips',
      'emom rounds=6 workSec=60: 7 ring-dip',
    ],
    ['AMRAP 9\n6 pistols\nNivel 2:\n8 lunges\nNivel 1:\n8 air squats', 'amrap timeCapSec=540: 6 pistol'],
    ['Rx:\nAMRAP 9\n6 pistols\n\nLevel 1:\nAMRAP 7\n8 air squats', 'amrap timeCapSec=540: 6 pistol'],
    [
      'EMOM 5\nConejos (principiante) - 6 ring rows\nJaguares (avanzado) - 4 muscle ups',
      'emom rounds=5 workSec=60: 4 muscle-up',
    ],
  ],
  'text that repeats or explains the prescription': [
    [
      'Notas:\nTraigan cuerda\nAMRAP 6\n9 burpees\n\n5x5 deadlift',
      'amrap timeCapSec=360: 9 burpee',
      'strength rounds=5: 5 deadlift',
    ],
    ['Front squat 1x2\nWork up to a solid 2-rep front squat', 'strength rounds=1: 2 front-squat'],
    [
      'Hang clean + jerk 6x3\nEvery 2:00 x 6\n2 hang cleans\n1 jerk',
      'emom rounds=6 workSec=120: 2 hang-clean; 1 jerk',
    ],
    ['Tabata dips\n8 sets\n20 s max dips\n10 s rest', 'tabata restSec=10 rounds=8 workSec=20: Max 20 s dip'],
    ['3 rondas\n400 m remo\n9 dips\nNotas:\n1. Remo 1:40 o menos', 'forTime rounds=3: 400 m row; 9 dip'],
    ['12-9-6\ndips\nburpees\nmuscular endurance\nring dip', 'forTime repScheme=12,9,6: dip; burpee'],
    ['Row 2000 m\n\nSubmit your 2K row time.', 'forTime: 2000 m row'],
    ['3 rounds\n9 dips\n4. March 2027, 18:05', 'forTime rounds=3: 9 dip'],
  ],
  'numbers that describe a line': [
    ['3 rounds\n50 m farmers carry\nDumbbells: 20/15 kg', 'forTime rounds=3: 50 m farmers-carry 20/15 kg'],

    ['AMRAP 5\n12 KB box step ups, 24/16, 20 in', 'amrap timeCapSec=300: 12 box-step-up 24/16 kg'],
    ['3 rounds\n9 dips\nRest 2-2:30 between rounds', 'forTime restSec=120 rounds=3: 9 dip'],
    [
      'EMOM x 4 rounds\nMin 1: box jumps (24)\nMin 2: row\n(Score: reps. Station 2 is easy)',
      'emom rounds=8 workSec=60: #1 box-jump; #2 row',
    ],
    ['EMOM 6\n2 back squats 60%\n4 seg de bajada', 'emom rounds=6 workSec=60: 2 back-squat 60%'],
    ['9-6-3\nring rows (7 RPE)\ndips @ RPE 6-7/10', 'forTime repScheme=9,6,3: ring-row; dip'],
    [
      'EMOM 8\nMin 1: AMRAP HSPU to 3” riser\nMin 2: 9 dips (40 s cap)',
      'emom rounds=8 workSec=60: #1 Max handstand-push-up; #2 9 dip',
    ],
    ['AMRAP 6\n8 lunges (alternate, or do\nonly 4 per leg)\n5 dips', 'amrap timeCapSec=360: 8 lunge; 5 dip'],
    ['For time\n20 snatches* (65/40)', 'forTime: 20 snatch 65/40 kg'],
    [
      'AMRAP 5\n6 cleans\n6 burpees over the barbell\nBarbell: 50 kg',
      'amrap timeCapSec=300: 6 clean 50 kg; 6 burpee-over-bar',
    ],
  ],
  'work that shares a clock': [
    ['AMRAP 3\n200 m run into max dips', 'amrap timeCapSec=180: 200 m run; Max dip'],
    ['3 rondas\n2 min remo\n1 min burpees', 'intervals rounds=3: 2:00 row; 1:00 burpee'],
    [
      'AMRAP 18\n200 m run\n3 rounds\n4 dips\n8 lunges',
      'amrap timeCapSec=1080: 200 m run; 3x 4 dip; 3x 8 lunge',
    ],
    ['3 rounds\n400 m run\n12-9-6\ndips', 'forTime rounds=3: 400 m run; 12-9-6 dip'],
    ['Snatch + overhead squat\n4x2 @ 70%', 'strength rounds=4: 2 snatch 70%; 2 overhead-squat 70%'],
    ['Power clean + front squat\n(70%/1+3)4', 'strength rounds=4: 1 power-clean 70%; 3 front-squat 70%'],
    [
      'En 14 min\n800 m run\nLuego AMRAP\n4 dips\n8 lunges',
      'amrap timeCapSec=840: buyIn 800 m run; 4 dip; 8 lunge',
    ],
    [
      'Every 3:00 x 6\n1. 12 cal ski into max dips\n2. 200 m run\nrow in remaining time',
      'emom rounds=6 workSec=180: #1 12 cal ski-erg; #1 Max dip; #2 200 m run; #2 Max row',
    ],
    [
      '4 rounds, 3 min each:\n20 lunges\n*Usa el tiempo restante para un max de burpees\nRest 1 min',
      'intervals restSec=60 rounds=4 workSec=180: 20 lunge; Max burpee',
    ],
    ['3 4-minute rounds of:\n400 m run\nMax dips', 'intervals rounds=3 workSec=240: 400 m run; Max dip'],
    [
      'Every 8:00 x 3\n1. 1000 m row\n2. 1000 m ski\n3. 800 m run',
      'emom rounds=3 workSec=480: #1 1000 m row; #2 1000 m ski-erg; #3 800 m run',
    ],
    [
      'For time\n60-40-20\ndouble unders\n6-4-2\nwall walks',
      'forTime repScheme=60,40,20: double-under; 6-4-2 wall-walk',
    ],
    [
      'For time\n2 rounds\n9 dips\nRest 2 min\n3 rounds\n7 burpees',
      'forTime: 2x 9 dip; rest 2:00; 3x 7 burpee',
    ],
    ['For time\n30 dips\n8x10 m shuttle runs', 'forTime: 30 dip; 8x 10 m shuttle-run'],
  ],
  'headings with a time budget': [
    [
      'A) Back squat (12 min)\n4x6\nB) Snatch (8 min)\nEMOM\n2 snatches',
      'strength rounds=4: 6 back-squat',
      'emom rounds=8 workSec=60: 2 snatch',
    ],
    ['push press 12min\nfind a heavy set of\n6 push presses', 'strength timeCapSec=720: 6 push-press'],
    [
      'hombros y espalda 6min\n40 s on / 20 s off x 6\nring rows',
      'intervals restSec=20 rounds=6 workSec=40: ring-row',
    ],
    ['snatch prep 5min\n10 muscle snatches\n\nAMRAP 7\n5 snatches', 'amrap timeCapSec=420: 5 snatch'],
  ],
};
