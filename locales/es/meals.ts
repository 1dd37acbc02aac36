export const meals = {
  title: 'Comidas',
  slots: {
    breakfast: 'Desayuno',
    preWorkout: 'Antes de entrenar',
    postWorkout: 'Después de entrenar',
    lunch: 'Comida',
    dinner: 'Cena',
  },
  kcal: '{{kcal}} kcal',
  grams: '{{grams}} g',
  nutrients: '{{kcal}} kcal · {{proteinG}} g de proteína',
  states: { raw: 'en crudo', cooked: 'ya cocido', dry: 'en seco', drained: 'drenado', peeled: 'sin cáscara' },
  next: 'Sigue',
  summary: {
    title: 'Comidas de hoy',
    nextMeal: '{{time}} · {{slot}}',
    finished: 'Ya pasaron las comidas de hoy',
    totals: 'Hoy: {{kcal}} kcal · {{proteinG}} g de proteína',
  },
  totals: {
    target: 'de {{kcal}} kcal',
    protein: 'de proteína',
    otherNutrients: '{{carbohydrateG}} g de carbohidratos · {{fatG}} g de grasa',
  },
  training: { title: 'Entrenamiento', description: 'Hasta las {{time}}. Lleva agua.' },
  swap: {
    action: 'Cambiar platillo',
    label: 'Cambiar platillo: {{slot}}',
    description: 'En lugar de {{dishName}}. Ajustamos las porciones a tu meta del día.',
  },
  notices: {
    assumedWeight: 'Calculamos las porciones para {{weightKg}} kg porque tu perfil no tiene peso.',
    addWeight: 'Agregar mi peso',
    minimumApplied:
      'Con tu peso y tu objetivo saldrían muy pocas calorías, así que usamos el mínimo de {{kcal}} kcal.',
    highTarget:
      'Tu meta sale solo de tu peso y tu objetivo, y {{kcal}} kcal puede ser más de lo que necesitas. Revísala con un nutriólogo.',
  },
  credit:
    'Valores aproximados, calculados con la base de datos de nutrientes del Departamento de Agricultura de Estados Unidos (USDA).',
};
