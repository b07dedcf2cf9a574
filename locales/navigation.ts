import { defineMessages } from './messages';

export const navigation = defineMessages({
  en: {
    home: 'Home',
    history: 'History',
    together: 'Together',
    more: 'More',
    members: '{{Members}}',
    sections: 'Sections',
    forHardMoments: 'For hard moments',
    thisApp: 'This app',
    otherTab: {
      title: 'Open in another tab',
      message: 'Porch is open in another tab. Close that one, and this one carries on.',
    },
    crash: {
      title: 'Something went wrong',
      message: 'This screen could not be shown. What you saved is safe.',
    },
  },
  es: {
    home: 'Inicio',
    history: 'Historial',
    together: 'En común',
    more: 'Más',
    members: '{{Members}}',
    sections: 'Secciones',
    forHardMoments: 'Para momentos difíciles',
    thisApp: 'Esta app',
    otherTab: {
      title: 'Abierto en otra pestaña',
      message: 'Porch está abierto en otra pestaña. Ciérrala y esta continuará.',
    },
    crash: {
      title: 'Algo salió mal',
      message: 'No se pudo mostrar esta pantalla. Lo que guardaste está a salvo.',
    },
  },
  de: {
    home: 'Startseite',
    history: 'Verlauf',
    together: 'Zusammen',
    more: 'Mehr',
    members: '{{Members}}',
    sections: 'Bereiche',
    forHardMoments: 'Für schwere Momente',
    thisApp: 'Diese App',
    otherTab: {
      title: 'In einem anderen Tab geöffnet',
      message: 'Porch ist in einem anderen Tab geöffnet. Schließe ihn, dann geht es hier weiter.',
    },
    crash: {
      title: 'Etwas ist schiefgegangen',
      message: 'Diese Ansicht konnte nicht angezeigt werden. Was du gespeichert hast, ist sicher.',
    },
  },
  fr: {
    home: 'Accueil',
    history: 'Historique',
    together: 'Ensemble',
    more: 'Plus',
    members: '{{Members}}',
    sections: 'Rubriques',
    forHardMoments: 'Pour les moments difficiles',
    thisApp: 'Cette appli',
    otherTab: {
      title: 'Ouvert dans un autre onglet',
      message: 'Porch est ouvert dans un autre onglet. Ferme-le, et celui-ci prendra le relais.',
    },
    crash: {
      title: 'Un problème est survenu',
      message: 'Cet écran n’a pas pu s’afficher. Ce que tu as enregistré est intact.',
    },
  },
  'pt-BR': {
    home: 'Início',
    history: 'Histórico',
    together: 'Em comum',
    more: 'Mais',
    members: '{{Members}}',
    sections: 'Seções',
    forHardMoments: 'Para momentos difíceis',
    thisApp: 'Este app',
    otherTab: {
      title: 'Aberto em outra aba',
      message: 'O Porch está aberto em outra aba. Feche-a e esta continua.',
    },
    crash: {
      title: 'Algo deu errado',
      message: 'Não foi possível mostrar esta tela. O que você salvou está seguro.',
    },
  },
});
