import { defineMessages } from './messages';

export const markdown = defineMessages({
  en: {
    spoiler: 'Spoiler',
    showSpoiler: 'Show spoiler',
    picture: 'Picture',
    more: 'Show more',
    less: 'Show less',
    which: 'Which {{name}}?',
    link: {
      title: 'Open this address?',
      detail: 'It opens in your browser, outside Porch.',
      open: 'Open',
      failed: 'The address could not be opened.',
    },
  },
  es: {
    spoiler: 'Spoiler',
    showSpoiler: 'Mostrar spoiler',
    picture: 'Imagen',
    more: 'Mostrar más',
    less: 'Mostrar menos',
    which: '¿Qué {{name}}?',
    link: {
      title: '¿Abrir esta dirección?',
      detail: 'Se abre en tu navegador, fuera de Porch.',
      open: 'Abrir',
      failed: 'No se pudo abrir la dirección.',
    },
  },
  de: {
    spoiler: 'Spoiler',
    showSpoiler: 'Spoiler zeigen',
    picture: 'Bild',
    more: 'Mehr zeigen',
    less: 'Weniger zeigen',
    which: 'Wer ist mit {{name}} gemeint?',
    link: {
      title: 'Diese Adresse öffnen?',
      detail: 'Sie öffnet sich in deinem Browser, außerhalb von Porch.',
      open: 'Öffnen',
      failed: 'Die Adresse ließ sich nicht öffnen.',
    },
  },
  fr: {
    spoiler: 'Spoiler',
    showSpoiler: 'Afficher le spoiler',
    picture: 'Image',
    more: 'Afficher plus',
    less: 'Afficher moins',
    which: 'Quel profil {{name}} ?',
    link: {
      title: 'Ouvrir cette adresse ?',
      detail: 'Elle s’ouvre dans le navigateur, hors de Porch.',
      open: 'Ouvrir',
      failed: 'L’adresse n’a pas pu être ouverte.',
    },
  },
  'pt-BR': {
    spoiler: 'Spoiler',
    showSpoiler: 'Mostrar spoiler',
    picture: 'Imagem',
    more: 'Mostrar mais',
    less: 'Mostrar menos',
    which: 'Qual {{name}}?',
    link: {
      title: 'Abrir este endereço?',
      detail: 'Ele abre no seu navegador, fora do Porch.',
      open: 'Abrir',
      failed: 'Não foi possível abrir o endereço.',
    },
  },
});
