export const review = {
  title: 'Revisa tu WOD',
  line: {
    showMovement: 'Cómo se hace: {{name}}',
    scaledLoad: 'Escalado {{load}}',
    ownLoad: 'Tu peso {{load}}',
    unknown: 'No está en el diccionario',
  },
};
