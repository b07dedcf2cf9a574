import { defineMessages } from './messages';

export const settings = defineMessages({
  en: {
    title: 'Settings',
    wordsAndPlace: 'Words and place',
    language: 'Language',
    country: 'Country',
    noCountry: 'Not chosen',
    countryHint: 'The country only decides which crisis lines you see.',
    word: {
      title: 'Your word',
      question: 'What do you call the people in your system?',
      custom: 'Another word',
      singular: 'For one',
      plural: 'For several',
    },
    reading: 'Reading',
    dyslexicFont: 'Dyslexia-friendly font',
    highContrast: 'High contrast',
    readingHint: 'Text size follows your device.',
    data: 'Your data',
    about: {
      title: 'About Porch',
      version: 'Version {{version}}',
      privacy:
        'Porch is free. It has no account, server, analytics or AI, and nothing is sent to its developers.',
      modelWritten:
        'The translations and the list of crisis lines were prepared by a language model, the lines from public sources. The numbers have not been dialled to check them.',
      credits: 'Credits',
      fontCredit:
        'The dyslexia-friendly font is OpenDyslexic by Abelardo Gonzalez (CC BY 3.0), based on Bitstream Vera. Icons are Ionicons (MIT). Country names are from Unicode CLDR.',
      fontLicence: 'Font licences',
    },
    appearance: 'Light or dark',
    appearances: {
      device: 'Match device',
      light: 'Light',
      dark: 'Dark',
    },
  },
  es: {
    title: 'Ajustes',
    wordsAndPlace: 'Idioma y lugar',
    language: 'Idioma',
    country: 'País',
    noCountry: 'Sin elegir',
    countryHint: 'El país solo decide qué líneas de crisis ves.',
    word: {
      title: 'Tu palabra',
      question: '¿Cómo llamas a las personas de tu sistema?',
      custom: 'Otra palabra',
      singular: 'En singular',
      plural: 'En plural',
    },
    reading: 'Lectura',
    dyslexicFont: 'Fuente para dislexia',
    highContrast: 'Alto contraste',
    readingHint: 'El tamaño del texto sigue al del dispositivo.',
    data: 'Tus datos',
    about: {
      title: 'Acerca de Porch',
      version: 'Versión {{version}}',
      privacy:
        'Porch es gratis. No tiene cuenta, servidor, analítica ni IA, y no envía nada a quienes lo desarrollan.',
      modelWritten:
        'Las traducciones y la lista de líneas de crisis las preparó un modelo de lenguaje; las líneas, a partir de fuentes públicas. No se ha llamado a los números para comprobarlos.',
      credits: 'Créditos',
      fontCredit:
        'La fuente para dislexia es OpenDyslexic, de Abelardo Gonzalez (CC BY 3.0), basada en Bitstream Vera. Los iconos son Ionicons (MIT). Los nombres de países vienen de Unicode CLDR.',
      fontLicence: 'Licencias de la fuente',
    },
    appearance: 'Claro u oscuro',
    appearances: {
      device: 'Según el dispositivo',
      light: 'Claro',
      dark: 'Oscuro',
    },
  },
  de: {
    title: 'Einstellungen',
    wordsAndPlace: 'Sprache und Ort',
    language: 'Sprache',
    country: 'Land',
    noCountry: 'Nicht gewählt',
    countryHint: 'Das Land bestimmt nur, welche Krisentelefone du siehst.',
    word: {
      title: 'Dein Wort',
      question: 'Wie nennst du die Personen in deinem System?',
      custom: 'Ein anderes Wort',
      singular: 'Einzahl',
      plural: 'Mehrzahl',
    },
    reading: 'Lesbarkeit',
    dyslexicFont: 'Schrift bei Legasthenie',
    highContrast: 'Hoher Kontrast',
    readingHint: 'Die Textgröße richtet sich nach deinem Gerät.',
    data: 'Deine Daten',
    about: {
      title: 'Über Porch',
      version: 'Version {{version}}',
      privacy:
        'Porch ist kostenlos. Es gibt kein Konto, keinen Server, keine Analyse und keine KI, und nichts geht an das Entwicklungsteam.',
      modelWritten:
        'Die Übersetzungen und die Liste der Krisentelefone hat ein Sprachmodell erstellt, die Liste aus öffentlichen Quellen. Die Nummern wurden nicht durch Anrufe geprüft.',
      credits: 'Quellen und Dank',
      fontCredit:
        'Die Schrift bei Legasthenie ist OpenDyslexic von Abelardo Gonzalez (CC BY 3.0), auf Grundlage von Bitstream Vera. Die Symbole sind Ionicons (MIT). Die Ländernamen stammen aus Unicode CLDR.',
      fontLicence: 'Schriftlizenzen',
    },
    appearance: 'Hell oder dunkel',
    appearances: {
      device: 'Wie das Gerät',
      light: 'Hell',
      dark: 'Dunkel',
    },
  },
  fr: {
    title: 'Réglages',
    wordsAndPlace: 'Langue et lieu',
    language: 'Langue',
    country: 'Pays',
    noCountry: 'Non choisi',
    countryHint: 'Le pays sert seulement à choisir les lignes d’écoute affichées.',
    word: {
      title: 'Ton mot',
      question: 'Comment appelles-tu les personnes de ton système ?',
      custom: 'Un autre mot',
      singular: 'Au singulier',
      plural: 'Au pluriel',
    },
    reading: 'Lecture',
    dyslexicFont: 'Police adaptée à la dyslexie',
    highContrast: 'Contraste élevé',
    readingHint: 'La taille du texte suit celle de l’appareil.',
    data: 'Tes données',
    about: {
      title: 'À propos de Porch',
      version: 'Version {{version}}',
      privacy:
        'Porch est gratuit. Il n’a ni compte, ni serveur, ni mesure d’audience, ni IA, et rien n’est envoyé à l’équipe qui le développe.',
      modelWritten:
        'Les traductions et la liste des lignes d’écoute ont été préparées par un modèle de langage, la liste à partir de sources publiques. Les numéros n’ont pas été appelés pour vérification.',
      credits: 'Crédits',
      fontCredit:
        'La police adaptée à la dyslexie est OpenDyslexic d’Abelardo Gonzalez (CC BY 3.0), fondée sur Bitstream Vera. Les icônes sont des Ionicons (MIT). Les noms de pays viennent d’Unicode CLDR.',
      fontLicence: 'Licences de la police',
    },
    appearance: 'Clair ou sombre',
    appearances: {
      device: 'Comme l’appareil',
      light: 'Clair',
      dark: 'Sombre',
    },
  },
  'pt-BR': {
    title: 'Configurações',
    wordsAndPlace: 'Idioma e lugar',
    language: 'Idioma',
    country: 'País',
    noCountry: 'Não escolhido',
    countryHint: 'O país só define quais linhas de apoio você vê.',
    word: {
      title: 'Sua palavra',
      question: 'Como você chama as pessoas do seu sistema?',
      custom: 'Outra palavra',
      singular: 'No singular',
      plural: 'No plural',
    },
    reading: 'Leitura',
    dyslexicFont: 'Fonte para dislexia',
    highContrast: 'Alto contraste',
    readingHint: 'O tamanho do texto segue o do aparelho.',
    data: 'Seus dados',
    about: {
      title: 'Sobre o Porch',
      version: 'Versão {{version}}',
      privacy:
        'O Porch é gratuito. Não tem conta, servidor, análise de uso nem IA, e nada é enviado a quem o desenvolve.',
      modelWritten:
        'As traduções e a lista de linhas de apoio foram preparadas por um modelo de linguagem, a lista a partir de fontes públicas. Os números não foram testados por ligação.',
      credits: 'Créditos',
      fontCredit:
        'A fonte para dislexia é a OpenDyslexic, de Abelardo Gonzalez (CC BY 3.0), baseada na Bitstream Vera. Os ícones são Ionicons (MIT). Os nomes de países vêm do Unicode CLDR.',
      fontLicence: 'Licenças da fonte',
    },
    appearance: 'Claro ou escuro',
    appearances: {
      device: 'Como o aparelho',
      light: 'Claro',
      dark: 'Escuro',
    },
  },
});
