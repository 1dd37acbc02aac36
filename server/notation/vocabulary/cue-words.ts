// Words that keep their own tag, and also give their clause or line a meaning.

/** A benchmark's name after one of these means the workout. */
export const ANNOUNCEMENT_WORDS = `toca, hoy, manana, hacemos, hacer, haremos, hay, va, vamos, es, sera, viene, tenemos,
  repetimos, doing, do, is, it's, got, have, today, tomorrow, benchmark, hero, test, testing, retest, retesting,
  hitting, tackling`;

/** A load after one of these belongs to the whole part rather than to the last movement. */
export const WHOLE_PART_WORDS =
  'todo, toda, todos, todas, ambos, all, both, whole, peso, weight, carga, load, rx';

/** Rounds beside one of these repeat the lines above. */
export const REPETITION_WORDS =
  'repeat, repite, repiten, repitan, repitelo, repitanlo, repetir, haganlo, hazlo';

/** A Tabata beside one of these is done once per movement. */
export const DISTRIBUTIVE_WORDS = 'tabatas, each, cada uno, cada una, c / u';

/** A movement after one of these only says when the line is done. */
export const RECURRENCE_WORDS =
  'after each, after every, despues de cada, al final de cada, al terminar cada, tras cada';

/** Initials for men's and women's loads that have another tag. */
export const GENDER_INITIALS = 'm, w';

/** The second of two durations is a rest when one of these describes it. */
export const RECOVERY_WORDS = 'easy, slow, light, suave, lento, ligero, tranqui';

/** A line with one of these takes the time that the lines above it leave. */
export const REMAINDER_WORDS = 'remaining, restante';

/** One of these after "1 round of" and a name starts the definition of that name. */
export const DEFINITION_WORDS = 'is, es, son, =';

/** A few seconds before one of these are the tempo of a lift. */
export const LIFT_PHASE_WORDS =
  'descent, negative, lowering, eccentric, down, bajada, bajando, negativa, excentrica';

/** A duration beside one of these is the time for a drill, which is outside the part above or below it. */
export const PRACTICE_WORDS = 'practice, practica';
