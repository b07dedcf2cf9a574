import { defineMessages } from './messages';

export const history = defineMessages({
  en: {
    errors: {
      startInFuture: 'The start can’t be in the future.',
      startAfterEnd: 'The start must come before the end.',
      endInFuture: 'The end can’t be in the future.',
      endBeforeStart: 'The end must come after the start.',
      overlapsEnded:
        '{{name}} already has an entry from {{start}} to {{end}}. Pick times outside it, or change that entry first.',
      overlapsOpen:
        '{{name}} has been fronting since {{start}}. Pick times before that, or change that entry first.',
      secondPrimary:
        '{{name}} is primary right now. Make this a co-front, or first end or change that entry.',
      memberGone: 'That profile is no longer here. Choose someone else.',
    },
    view: 'View',
    timeline: 'Timeline',
    statistics: 'Statistics',
    search: 'Search status and notes',
    show: 'Show',
    everyone: 'Everyone',
    now: 'now',
    span: '{{from}} – {{to}}',
    unchanged_one: 'No change for {{count, number}} day',
    unchanged_other: 'No change for {{count, number}} days',
    empty: 'Each switch shows up here. Tap a name on Home, or add a time that you remember.',
    noMatches: 'No entries match.',
    clearFilters: 'Show all entries',
    jump: {
      title: 'Jump to a date',
      date: 'Date',
      go: 'Show this day',
      until: 'Up to {{date}}',
      nothingThatDay: 'Nothing shows for {{date}}. These are the days before it.',
    },
    at: {
      title: 'Who was fronting?',
      when: 'When',
      nobody: 'Nobody is recorded at this time.',
      future: 'That time has not come yet.',
    },
    member: {
      empty: 'No fronting is recorded here yet.',
    },
  },
  es: {
    errors: {
      startInFuture: 'El inicio no puede estar en el futuro.',
      startAfterEnd: 'El inicio debe ser anterior al final.',
      endInFuture: 'El final no puede estar en el futuro.',
      endBeforeStart: 'El final debe ser posterior al inicio.',
      overlapsEnded:
        '{{name}} ya tiene un registro del {{start}} al {{end}}. Elige otras horas o modifica primero ese registro.',
      overlapsOpen:
        '{{name}} está al frente desde el {{start}}. Elige horas anteriores o modifica primero ese registro.',
      secondPrimary:
        '{{name}} está en el frente principal ahora. Elige cofrente aquí, o primero termina o modifica su registro.',
      memberGone: 'Ese perfil ya no está. Elige a otra persona.',
    },
    view: 'Vista',
    timeline: 'Cronología',
    statistics: 'Estadísticas',
    search: 'Buscar estados y notas',
    show: 'Mostrar',
    everyone: 'Todo el sistema',
    now: 'ahora',
    span: '{{from}} – {{to}}',
    unchanged_one: 'Sin cambios durante {{count, number}} día',
    unchanged_other: 'Sin cambios durante {{count, number}} días',
    empty: 'Cada cambio aparece aquí. Toca un nombre en Inicio o añade un momento que recuerdes.',
    noMatches: 'Ningún registro coincide.',
    clearFilters: 'Mostrar todos los registros',
    jump: {
      title: 'Ir a una fecha',
      date: 'Fecha',
      go: 'Mostrar este día',
      until: 'Hasta el {{date}}',
      nothingThatDay: 'No hay nada el {{date}}. Estos son los días anteriores.',
    },
    at: {
      title: '¿Quién estaba al frente?',
      when: 'Cuándo',
      nobody: 'No hay ningún frente registrado a esta hora.',
      future: 'Ese momento aún no ha llegado.',
    },
    member: {
      empty: 'Aún no hay ningún frente registrado aquí.',
    },
  },
  de: {
    errors: {
      startInFuture: 'Der Beginn darf nicht in der Zukunft liegen.',
      startAfterEnd: 'Der Beginn muss vor dem Ende liegen.',
      endInFuture: 'Das Ende darf nicht in der Zukunft liegen.',
      endBeforeStart: 'Das Ende muss nach dem Beginn liegen.',
      overlapsEnded:
        '{{name}} hat schon einen Eintrag vom {{start}} bis zum {{end}}. Wähle andere Zeiten oder ändere erst diesen Eintrag.',
      overlapsOpen:
        '{{name}} ist seit dem {{start}} vorne. Wähle frühere Zeiten oder ändere erst diesen Eintrag.',
      secondPrimary:
        '{{name}} ist gerade in der Hauptfront. Wähle hier Co-Front, oder beende oder ändere erst den anderen Eintrag.',
      memberGone: 'Dieses Profil gibt es nicht mehr. Wähle eine andere Person.',
    },
    view: 'Ansicht',
    timeline: 'Zeitleiste',
    statistics: 'Statistik',
    search: 'Status, Notizen suchen',
    show: 'Anzeigen',
    everyone: 'Alle',
    now: 'jetzt',
    span: '{{from}} – {{to}}',
    unchanged_one: '{{count, number}} Tag ohne Änderung',
    unchanged_other: '{{count, number}} Tage ohne Änderung',
    empty:
      'Jeder Wechsel erscheint hier. Tippe auf der Startseite auf einen Namen oder trag eine Zeit nach.',
    noMatches: 'Keine Einträge passen dazu.',
    clearFilters: 'Alle Einträge anzeigen',
    jump: {
      title: 'Zu einem Datum springen',
      date: 'Datum',
      go: 'Diesen Tag anzeigen',
      until: 'Bis {{date}}',
      nothingThatDay: 'Für den {{date}} gibt es nichts. Das sind die Tage davor.',
    },
    at: {
      title: 'Wer war vorne?',
      when: 'Wann',
      nobody: 'Zu dieser Zeit ist niemand eingetragen.',
      future: 'Diese Zeit ist noch nicht gekommen.',
    },
    member: {
      empty: 'Hier ist noch keine Front eingetragen.',
    },
  },
  fr: {
    errors: {
      startInFuture: 'Le début ne peut pas être dans le futur.',
      startAfterEnd: 'Le début doit précéder la fin.',
      endInFuture: 'La fin ne peut pas être dans le futur.',
      endBeforeStart: 'La fin doit suivre le début.',
      overlapsEnded:
        '{{name}} a déjà une entrée du {{start}} au {{end}}. Choisis d’autres heures, ou modifie d’abord cette entrée.',
      overlapsOpen:
        '{{name}} est au front depuis le {{start}}. Choisis des heures antérieures, ou modifie d’abord cette entrée.',
      secondPrimary:
        '{{name}} est au front principal en ce moment. Choisis co-front ici, ou termine ou modifie d’abord son entrée.',
      memberGone: 'Ce profil n’existe plus. Choisis une autre personne.',
    },
    view: 'Vue',
    timeline: 'Chronologie',
    statistics: 'Statistiques',
    search: 'Chercher statuts et notes',
    show: 'Afficher',
    everyone: 'Tout le monde',
    now: 'maintenant',
    span: '{{from}} – {{to}}',
    unchanged_one: 'Aucun changement pendant {{count, number}} jour',
    unchanged_other: 'Aucun changement pendant {{count, number}} jours',
    empty:
      'Chaque switch apparaît ici. Touche un nom sur l’accueil, ou ajoute un moment dont tu te souviens.',
    noMatches: 'Aucune entrée ne correspond.',
    clearFilters: 'Afficher toutes les entrées',
    jump: {
      title: 'Aller à une date',
      date: 'Date',
      go: 'Afficher ce jour',
      until: 'Jusqu’au {{date}}',
      nothingThatDay: 'Rien pour le {{date}}. Voici les jours précédents.',
    },
    at: {
      title: 'Qui était au front ?',
      when: 'Quand',
      nobody: 'Aucun front n’est noté à ce moment-là.',
      future: 'Ce moment n’est pas encore arrivé.',
    },
    member: {
      empty: 'Aucun front n’est encore noté ici.',
    },
  },
  'pt-BR': {
    errors: {
      startInFuture: 'O início não pode estar no futuro.',
      startAfterEnd: 'O início precisa vir antes do fim.',
      endInFuture: 'O fim não pode estar no futuro.',
      endBeforeStart: 'O fim precisa vir depois do início.',
      overlapsEnded:
        '{{name}} já tem um registro de {{start}} a {{end}}. Escolha outros horários ou altere esse registro primeiro.',
      overlapsOpen:
        '{{name}} está no front desde {{start}}. Escolha horários anteriores ou altere esse registro primeiro.',
      secondPrimary:
        '{{name}} está no front principal agora. Escolha co-front aqui, ou antes encerre ou altere o outro registro.',
      memberGone: 'Esse perfil não existe mais. Escolha outra pessoa.',
    },
    view: 'Visualização',
    timeline: 'Linha do tempo',
    statistics: 'Estatísticas',
    search: 'Buscar status e notas',
    show: 'Mostrar',
    everyone: 'Todo mundo',
    now: 'agora',
    span: '{{from}} – {{to}}',
    unchanged_one: 'Sem mudanças por {{count, number}} dia',
    unchanged_other: 'Sem mudanças por {{count, number}} dias',
    empty:
      'Cada troca aparece aqui. Toque em um nome no Início ou adicione um momento de que você se lembra.',
    noMatches: 'Nenhum registro corresponde.',
    clearFilters: 'Mostrar todos os registros',
    jump: {
      title: 'Ir para uma data',
      date: 'Data',
      go: 'Mostrar este dia',
      until: 'Até {{date}}',
      nothingThatDay: 'Não há nada em {{date}}. Estes são os dias anteriores.',
    },
    at: {
      title: 'Quem estava no front?',
      when: 'Quando',
      nobody: 'Não há nenhum front registrado nesse horário.',
      future: 'Esse momento ainda não chegou.',
    },
    member: {
      empty: 'Ainda não há nenhum front registrado aqui.',
    },
  },
});
