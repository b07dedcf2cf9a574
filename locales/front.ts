import { defineMessages } from './messages';

export const front = defineMessages({
  en: {
    errors: {
      undoOutdated: 'The history has changed since, so that can no longer be undone.',
    },
  },
  es: {
    errors: {
      undoOutdated: 'El historial cambió desde entonces, así que ya no se puede deshacer.',
    },
  },
  de: {
    errors: {
      undoOutdated:
        'Der Verlauf hat sich seitdem geändert, daher lässt sich das nicht mehr rückgängig machen.',
    },
  },
  fr: {
    errors: {
      undoOutdated: 'L’historique a changé depuis, ce n’est donc plus annulable.',
    },
  },
  'pt-BR': {
    errors: {
      undoOutdated: 'O histórico mudou desde então, por isso não dá mais para desfazer.',
    },
  },
});
