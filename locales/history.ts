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
  },
  es: {
    errors: {
      startInFuture: 'El inicio no puede estar en el futuro.',
      startAfterEnd: 'El inicio debe ser anterior al final.',
      endInFuture: 'El final no puede estar en el futuro.',
      endBeforeStart: 'El final debe ser posterior al inicio.',
      overlapsEnded:
        '{{name}} ya tiene un registro de {{start}} a {{end}}. Elige horas fuera de él o cámbialo primero.',
      overlapsOpen:
        '{{name}} está al frente desde {{start}}. Elige horas anteriores o cambia primero ese registro.',
      secondPrimary:
        '{{name}} es principal ahora mismo. Marca este como cofrente, o primero termina o cambia ese registro.',
      memberGone: 'Ese perfil ya no está. Elige a otra persona.',
    },
  },
  de: {
    errors: {
      startInFuture: 'Der Beginn darf nicht in der Zukunft liegen.',
      startAfterEnd: 'Der Beginn muss vor dem Ende liegen.',
      endInFuture: 'Das Ende darf nicht in der Zukunft liegen.',
      endBeforeStart: 'Das Ende muss nach dem Beginn liegen.',
      overlapsEnded:
        '{{name}} hat schon einen Eintrag von {{start}} bis {{end}}. Wähle Zeiten außerhalb oder ändere erst diesen Eintrag.',
      overlapsOpen:
        '{{name}} ist seit {{start}} vorne. Wähle frühere Zeiten oder ändere erst diesen Eintrag.',
      secondPrimary:
        '{{name}} ist gerade Hauptfront. Mach hieraus eine Co-Front oder beende oder ändere erst jenen Eintrag.',
      memberGone: 'Dieses Profil gibt es nicht mehr. Wähle jemand anderen.',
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
      memberGone: 'Ce profil n’existe plus. Choisis quelqu’un d’autre.',
    },
  },
  'pt-BR': {
    errors: {
      startInFuture: 'O início não pode estar no futuro.',
      startAfterEnd: 'O início precisa vir antes do fim.',
      endInFuture: 'O fim não pode estar no futuro.',
      endBeforeStart: 'O fim precisa vir depois do início.',
      overlapsEnded:
        '{{name}} já tem um registro de {{start}} a {{end}}. Escolha horários fora dele ou altere-o primeiro.',
      overlapsOpen:
        '{{name}} está no front desde {{start}}. Escolha horários anteriores ou altere esse registro primeiro.',
      secondPrimary:
        '{{name}} é principal agora. Marque este como co-front, ou antes encerre ou altere aquele registro.',
      memberGone: 'Esse perfil não existe mais. Escolha outra pessoa.',
    },
  },
});
