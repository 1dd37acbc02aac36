// Comma-separated lists in the form that `normalizeText` returns.

export const WEEKDAY_WORDS = `lunes, martes, miercoles, jueves, viernes, sabado, domingo, lun, mie, jue, vie, sab,
  dom, monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thu, thurs, fri, sat, sun`;

export const MONTH_WORDS = `enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, octubre,
  noviembre, diciembre, january, february, march, april, may, june, july, august, september, october, november,
  december, ene, jan, feb, mar, abr, apr, jun, jul, ago, aug, sep, sept, oct, nov, dic, dec`;
