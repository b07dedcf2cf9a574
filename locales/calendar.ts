import { defineMessages } from './messages';

export const calendar = defineMessages({
  en: {
    title: 'Calendar',
    toggleDetail: 'Shows your next three events. They are only read, and stay on this phone.',
    which: 'Calendars to show',
    all: 'All',
    chosen: '{{chosen, number}} of {{total, number}}',
    noCalendars: 'This phone has no calendars.',
    next: 'Next 24 hours',
    nothing: 'No events in the next 24 hours.',
    untitled: 'Untitled event',
    when: {
      allDay: 'Today, all day',
      allDayTomorrow: 'Tomorrow, all day',
      today: 'Today, {{time}}',
      tomorrow: 'Tomorrow, {{time}}',
      running: 'Now, until {{time}}',
    },
    denied: 'Calendar was turned off because the phone doesn’t let Porch read your calendars.',
    systemPrompt:
      'Porch reads your calendars to show your next events. It never changes or sends them.',
  },
  es: {
    title: 'Calendario',
    toggleDetail: 'Muestra tus tres próximos eventos. Solo se leen y no salen de este teléfono.',
    which: 'Calendarios que se muestran',
    all: 'Todos',
    chosen: '{{chosen, number}} de {{total, number}}',
    noCalendars: 'Este teléfono no tiene calendarios.',
    next: 'Próximas 24 horas',
    nothing: 'No hay eventos en las próximas 24 horas.',
    untitled: 'Evento sin título',
    when: {
      allDay: 'Hoy, todo el día',
      allDayTomorrow: 'Mañana, todo el día',
      today: 'Hoy, {{time}}',
      tomorrow: 'Mañana, {{time}}',
      running: 'Ahora, hasta: {{time}}',
    },
    denied: 'El calendario se desactivó porque el teléfono no deja que Porch lea tus calendarios.',
    systemPrompt:
      'Porch lee tus calendarios para mostrar tus próximos eventos. Nunca los cambia ni los envía.',
  },
  de: {
    title: 'Kalender',
    toggleDetail:
      'Zeigt deine nächsten drei Termine. Sie werden nur gelesen und bleiben auf diesem Handy.',
    which: 'Angezeigte Kalender',
    all: 'Alle',
    chosen: '{{chosen, number}} von {{total, number}}',
    noCalendars: 'Auf diesem Handy gibt es keine Kalender.',
    next: 'Nächste 24 Stunden',
    nothing: 'Keine Termine in den nächsten 24 Stunden.',
    untitled: 'Termin ohne Titel',
    when: {
      allDay: 'Heute, ganztägig',
      allDayTomorrow: 'Morgen, ganztägig',
      today: 'Heute, {{time}}',
      tomorrow: 'Morgen, {{time}}',
      running: 'Jetzt, bis {{time}}',
    },
    denied:
      'Der Kalender wurde ausgeschaltet, weil das Handy Porch deine Kalender nicht lesen lässt.',
    systemPrompt:
      'Porch liest deine Kalender, um deine nächsten Termine zu zeigen. Es ändert oder sendet sie nie.',
  },
  fr: {
    title: 'Calendrier',
    toggleDetail:
      'Affiche tes trois prochains événements. Ils sont seulement lus et restent sur ce téléphone.',
    which: 'Calendriers à afficher',
    all: 'Tous',
    chosen: '{{chosen, number}} sur {{total, number}}',
    noCalendars: 'Ce téléphone n’a aucun calendrier.',
    next: 'Prochaines 24 heures',
    nothing: 'Aucun événement dans les prochaines 24 heures.',
    untitled: 'Événement sans titre',
    when: {
      allDay: 'Aujourd’hui, toute la journée',
      allDayTomorrow: 'Demain, toute la journée',
      today: 'Aujourd’hui, {{time}}',
      tomorrow: 'Demain, {{time}}',
      running: 'En cours, fin : {{time}}',
    },
    denied:
      'Le calendrier a été désactivé, car le téléphone n’autorise pas Porch à lire tes calendriers.',
    systemPrompt:
      'Porch lit tes calendriers pour afficher tes prochains événements. Il ne les modifie et ne les envoie jamais.',
  },
  'pt-BR': {
    title: 'Agenda',
    toggleDetail: 'Mostra seus três próximos eventos. Eles são apenas lidos e ficam neste celular.',
    which: 'Agendas exibidas',
    all: 'Todas',
    chosen: '{{chosen, number}} de {{total, number}}',
    noCalendars: 'Este celular não tem agendas.',
    next: 'Próximas 24 horas',
    nothing: 'Nenhum evento nas próximas 24 horas.',
    untitled: 'Evento sem título',
    when: {
      allDay: 'Hoje, o dia todo',
      allDayTomorrow: 'Amanhã, o dia todo',
      today: 'Hoje, {{time}}',
      tomorrow: 'Amanhã, {{time}}',
      running: 'Agora, até {{time}}',
    },
    denied: 'A agenda foi desativada porque o celular não deixa o Porch ler suas agendas.',
    systemPrompt:
      'O Porch lê suas agendas para mostrar seus próximos eventos. Ele nunca os altera nem envia.',
  },
});
